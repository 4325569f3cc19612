import { CONTACT_COOLDOWN_DAYS } from '@levelpitch/domain/youth.js';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useAnswerRequest } from '../../hooks/youth';
import { getPartyHref, navigateTo } from '../../services/navigation';
import { ActorContext, useActor } from '../../store/session';
import { useStopHidingAction } from '../chat/useStopHidingAction';
import { SafetyMenu } from '../privacy/SafetyMenu';
import {
  Button,
  Column,
  Divider,
  Hint,
  Notice,
  Panel,
  PartyLine,
  Row,
  Text,
  Touchable,
} from '../ui';
import { ConversationLink, RequestStatus } from './RequestStatus';

function AnswerButtons({ request }) {
  const { t } = useI18n();
  const answerRequest = useAnswerRequest(request.id);
  const values = { name: request.page.name, own: useActor().name, days: CONTACT_COOLDOWN_DAYS };
  const createDialog = (answer) => ({
    title: t(`youth:${answer}.question`, values),
    message: t(`youth:${answer}.message`, values),
    confirmLabel: t(`youth:${answer}.action`),
  });

  async function acceptAndOpenChat() {
    const { conversationId } = await answerRequest('accepted');
    navigateTo(`/conversations/${conversationId}`);
  }
  const stopHiding = useStopHidingAction(
    request.representativeProfileId,
    request.page,
    acceptAndOpenChat,
  );
  const acceptAction = useAction(acceptAndOpenChat, {
    confirmDialog: createDialog('accept'),
    onError: stopHiding.handleError,
  });
  const declineAction = useAction(() => answerRequest('declined'), {
    confirmDialog: { ...createDialog('decline'), destructive: true },
  });

  return (
    <Row wrap>
      <Button
        outlined
        grow
        label={t('youth:decline.action')}
        onPress={declineAction.run}
        busy={declineAction.isBusy}
      />
      <Button
        grow
        label={t('youth:accept.action')}
        onPress={acceptAction.run}
        busy={acceptAction.isBusy}
      />
    </Row>
  );
}

function SenderLink({ request: { page, createdAt } }) {
  const { getLabel, formatTimeAgo } = useI18n();
  return (
    <Touchable href={getPartyHref(page)}>
      <PartyLine
        party={page}
        caption={joinDetails(
          getLabel('pageType', page.type),
          getLabel('country', page.country),
          formatTimeAgo(createdAt),
        )}
      />
    </Touchable>
  );
}

export function ReceivedRequest({ request }) {
  const { t, getLabel } = useI18n();
  const { id, page, youth, message, flags, status, representativeProfileId } = request;
  return (
    <ActorContext value={representativeProfileId}>
      <Panel>
        <Row>
          <Column fill>
            <SenderLink request={request} />
          </Column>
          <SafetyMenu target={{ kind: 'contact_request', id }} party={page} />
        </Row>
        <Column gap="xs">
          <Text variant="label" tone="youth">
            {joinDetails(
              youth.alias,
              getLabel('position', youth.positions[0]),
              t('youth:born', { year: youth.birthYear }),
            )}
          </Text>
          {message && <Text>{message}</Text>}
        </Column>
        <Divider />
        {status === 'pending' ? (
          <>
            {flags.map((flag) => (
              <Notice
                key={flag}
                icon="warning-outline"
                tone="warning"
                message={t(`youth:flags.${flag}`)}
              />
            ))}
            <Hint>{t('youth:request.advice')}</Hint>
            <AnswerButtons key={id} request={request} />
          </>
        ) : (
          <RequestStatus request={request} />
        )}
        <ConversationLink request={request} outlined />
      </Panel>
    </ActorContext>
  );
}
