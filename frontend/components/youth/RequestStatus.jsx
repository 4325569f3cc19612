import { useTranslation } from 'react-i18next';
import { Button, Status } from '../ui';

const TONES = { pending: 'warning', accepted: 'good', declined: 'soft', stopped: 'danger' };

export function RequestStatus({ request }) {
  const { t } = useTranslation();
  const status = request.stopped ? 'stopped' : request.status;
  return <Status tone={TONES[status]} label={t(`youth:request.status.${status}`)} />;
}

/** Renders nothing until `request` is accepted. */
export function ConversationLink({ request, ...props }) {
  const { t } = useTranslation();
  if (request.status !== 'accepted') return null;
  return (
    <Button
      icon="chatbubble-outline"
      label={t('youth:request.openChat')}
      href={`/conversations/${request.conversationId}`}
      {...props}
    />
  );
}
