import { getDeliveryModes } from '@levelpitch/domain/notificationSettings.js';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_TOPIC_ICONS } from '../../constants/icons';
import { useUpdateNotificationSettings } from '../../hooks/notifications';
import { useAction } from '../../hooks/useAction';
import { Icon, Row, RowBody, SegmentedControl, Text } from '../ui';

export function TopicSetting({ topic, mode }) {
  const { t } = useTranslation();
  const save = useAction(useUpdateNotificationSettings());
  const title = t(`notifications:topic.${topic}`);
  const options = getDeliveryModes(topic).map((value) => ({
    value,
    label: t(`notifications:mode.${value}`),
  }));
  return (
    <RowBody gap="sm">
      <Row gap="md">
        <Icon name={NOTIFICATION_TOPIC_ICONS[topic]} tone="soft" />
        <Text>{title}</Text>
      </Row>
      <SegmentedControl
        label={title}
        options={options}
        value={mode}
        onChange={(value) => save.run({ [topic]: value })}
      />
    </RowBody>
  );
}
