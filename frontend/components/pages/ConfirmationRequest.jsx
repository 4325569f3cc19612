import { StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { STATUS_TONES } from '../../constants/tones';
import { useAnswerConfirmation } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../hooks/useI18n';
import { usePeriodLabel } from '../profile/ExperienceEntry';
import {
  Button,
  Column,
  Divider,
  Icon,
  LevelMeter,
  Panel,
  PartyLine,
  Row,
  Status,
  Text,
} from '../ui';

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

const ClaimRow = ({ mark, text }) => (
  <Row gap="md">
    <Column centered style={styles.mark}>
      {mark}
    </Column>
    <Text>{text}</Text>
  </Row>
);

export function ConfirmationRequest({ pageId, request }) {
  const { t, getLabel, formatTimeAgo } = useI18n();
  const { checkedName, entry, status, createdAt } = request;
  // Only a verified profile can ask. The club receives its checked name and never the profile.
  const person = { kind: 'profile', name: checkedName, verified: true };
  return (
    <Panel>
      <PartyLine party={person} caption={formatTimeAgo(createdAt)} />
      <Divider />
      <Column gap="sm">
        <ClaimRow mark={<Icon name="briefcase-outline" tone="brand" />} text={entry.title} />
        <ClaimRow mark={<Icon name="shield-outline" tone="brand" />} text={entry.organization} />
        <ClaimRow mark={<LevelMeter level={entry.level} />} text={getLabel('level', entry.level)} />
        <ClaimRow
          mark={<Icon name="calendar-outline" tone="brand" />}
          text={usePeriodLabel(entry)}
        />
      </Column>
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

const styles = StyleSheet.create({ mark: { width: size.avatar.md } });
