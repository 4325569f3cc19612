import { STATUS_TONES } from '../../constants/tones';
import { useAnswerConfirmation } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../hooks/useI18n';
import { ExperienceEntry } from '../profile/ExperienceEntry';
import { Button, Divider, Hint, Panel, Row, Status, Text } from '../ui';

function AnswerButton({ pageId, request, status }) {
  const { t } = useI18n();
  const sendAnswer = useAnswerConfirmation(pageId, request.id);
  const isDecline = status === 'declined';
  const label = t(`pages:confirmations.${status}.action`);
  const answerAction = useAction(() => sendAnswer(status), {
    confirmDialog: {
      title: request.checkedName,
      message: t(`pages:confirmations.${status}.message`),
      confirmLabel: label,
      destructive: isDecline,
    },
  });
  return (
    <Button
      grow
      outlined={isDecline}
      label={label}
      onPress={answerAction.run}
      busy={answerAction.isBusy}
    />
  );
}

export function ConfirmationRequest({ pageId, request }) {
  const { t, formatTimeAgo } = useI18n();
  const { checkedName, entry, status, createdAt } = request;
  return (
    <Panel>
      <Row spread wrap>
        <Text variant="heading">{checkedName}</Text>
        <Hint>{formatTimeAgo(createdAt)}</Hint>
      </Row>
      <ExperienceEntry entry={entry} />
      <Divider />
      {status === 'pending' ? (
        <Row wrap>
          <AnswerButton pageId={pageId} request={request} status="declined" />
          <AnswerButton pageId={pageId} request={request} status="confirmed" />
        </Row>
      ) : (
        <Status tone={STATUS_TONES[status]} label={t(`profile:confirm.status.${status}`)} />
      )}
    </Panel>
  );
}
