import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useMemberInvitations,
} from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { navigateBack } from '../layout';
import { Button, CardsSkeleton, EmptyState, Hint, Panel, PartyLine, QueryResult, Row } from '../ui';

function InvitationPanel({ invitation: { id, page, role } }) {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation(id);
  const acceptAction = useAction(() =>
    acceptInvitation().then(() => router.dismissTo(`/pages/${page.id}/manage`)),
  );
  const declineAction = useAction(useDeclineInvitation(id));
  return (
    <Panel>
      <PartyLine party={page} caption={t(`members:role.${role}.title`)} />
      <Hint>{t(`members:role.${role}.hint`)}</Hint>
      <Hint>{t('members:hint')}</Hint>
      <Row wrap>
        <Button
          grow
          outlined
          label={t('pages:confirmations.declined.action')}
          onPress={declineAction.run}
          busy={declineAction.isBusy}
        />
        <Button
          grow
          label={t('members:join.action')}
          onPress={acceptAction.run}
          busy={acceptAction.isBusy}
        />
      </Row>
    </Panel>
  );
}

/** The invitations to join a page that were sent to `email`, the account's confirmed address. */
export function ReceivedInvitations({ email }) {
  const { t } = useTranslation();
  return (
    <QueryResult query={useMemberInvitations()} skeleton={<CardsSkeleton count={1} />}>
      {(invitations) =>
        invitations.length === 0 ? (
          <EmptyState
            icon="mail-open-outline"
            title={t('common:notFound')}
            message={t('members:join.none', { email })}
          >
            <Button label={t('common:done')} onPress={navigateBack} />
          </EmptyState>
        ) : (
          invitations.map((invitation) => (
            <InvitationPanel key={invitation.id} invitation={invitation} />
          ))
        )
      }
    </QueryResult>
  );
}
