import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { space, width } from '../../constants/theme';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useMemberInvitations,
} from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { navigateBack } from '../layout';
import {
  Avatar,
  Button,
  Column,
  DetailSkeleton,
  EmptyState,
  Hint,
  InfoRow,
  PartyName,
  PITCH_RATIO,
  PitchMarkings,
  QueryResult,
  Row,
  RowGroup,
  Text,
} from '../ui';

const PITCH_WIDTH = 224;

function InvitationHeader({ page }) {
  const { t, getLabel } = useI18n();
  return (
    <Column centered gap="sm">
      <Column centered style={styles.pitch}>
        <PitchMarkings strokeWidth={2} />
        <Avatar party={page} size="lg" ringed />
      </Column>
      <Column centered>
        <PartyName party={page} variant="heading" />
        <Hint centered>
          {joinDetails(
            getLabel('pageType', page.type),
            getLabel('level', page.level),
            getLabel('country', page.country),
          )}
        </Hint>
        {!page.verified && <Hint tone="warning">{t('pages:unverified')}</Hint>}
      </Column>
      <Text centered>{t('members:join.lead')}</Text>
    </Column>
  );
}

function Invitation({ invitation: { id, page, role } }) {
  const { t } = useI18n();
  const declineLabel = t('pages:confirmations.declined.action');
  const acceptInvitation = useAcceptInvitation(id);
  const acceptAction = useAction(() =>
    acceptInvitation().then(() => router.dismissTo(`/pages/${page.id}/manage`)),
  );
  const declineAction = useAction(useDeclineInvitation(id), {
    confirmDialog: {
      title: page.name,
      message: t('members:join.declineMessage'),
      confirmLabel: declineLabel,
      destructive: true,
    },
  });
  return (
    <Column gap="lg" style={styles.invitation}>
      <InvitationHeader page={page} />
      <RowGroup>
        <InfoRow
          icon="key-outline"
          iconTone="brand"
          title={t(`members:role.${role}.title`)}
          hint={t(`members:role.${role}.hint`)}
        />
        <InfoRow
          icon="eye-off-outline"
          iconTone="brand"
          title={t('privacy:title')}
          hint={t('members:hint')}
        />
      </RowGroup>
      <Row wrap>
        <Button
          grow
          outlined
          label={declineLabel}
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
    </Column>
  );
}

/** The invitations to join a page that were sent to `email`, the account's confirmed address. */
export function ReceivedInvitations({ email }) {
  const { t } = useI18n();
  return (
    <QueryResult query={useMemberInvitations()} skeleton={<DetailSkeleton />}>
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
            <Invitation key={invitation.id} invitation={invitation} />
          ))
        )
      }
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  invitation: { width: '100%', maxWidth: width.form, alignSelf: 'center', paddingBottom: space.xl },
  pitch: { width: PITCH_WIDTH, aspectRatio: PITCH_RATIO, justifyContent: 'center' },
});
