import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../ui';

const ICON_BY_STATUS = {
  failed: { name: 'alert-circle', tone: 'danger' },
  sending: { name: 'time-outline', tone: 'soft' },
  sent: { name: 'checkmark', tone: 'soft' },
  read: { name: 'checkmark-done', tone: 'good' },
};

/** A queued message has no `id` yet. */
export function getDeliveryStatus({ id, error, readAt }) {
  if (!id) return error ? 'failed' : 'sending';
  return readAt ? 'read' : 'sent';
}

export function DeliveryIcon({ message }) {
  const { t } = useTranslation();
  const status = getDeliveryStatus(message);
  return <Icon {...ICON_BY_STATUS[status]} size="sm" label={t(`chat:status.${status}`)} />;
}

export function DeliveryStatus({ message }) {
  const { t } = useTranslation();
  const status = getDeliveryStatus(message);
  return (
    <Row gap="xxs">
      <Icon {...ICON_BY_STATUS[status]} size="sm" />
      <Text variant="micro" tone={status === 'failed' ? 'danger' : 'soft'}>
        {t(`chat:status.${status}`)}
      </Text>
    </Row>
  );
}
