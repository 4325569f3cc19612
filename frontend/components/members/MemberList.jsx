import { useTranslation } from 'react-i18next';
import { useMembers, useRemoveMember, useRevokeInvitation } from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../hooks/useI18n';
import { useToggle } from '../../hooks/useToggle';
import { Body, Footer, navigateTo, QueryBody } from '../layout';
import {
  Button,
  Hint,
  IconButton,
  InfoRow,
  LinkRow,
  RowGroup,
  RowGroupSkeleton,
  Section,
} from '../ui';
import { InviteMemberSheet } from './InviteMemberSheet';
import { MemberSheet } from './MemberSheet';

function MemberRow({ page, member, isEditable }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const rowProps = {
    icon: member.role === 'admin' ? 'key-outline' : 'person-outline',
    title: member.email,
    hint: joinDetails(t(`members:role.${member.role}.title`), member.isSelf && t('members:you')),
  };
  if (!isEditable) return <InfoRow {...rowProps} />;
  return (
    <>
      <LinkRow onPress={sheet.open} {...rowProps} />
      {sheet.isOpen && <MemberSheet page={page} member={member} onClose={sheet.close} />}
    </>
  );
}

function InvitationRow({ pageId, invitation: { id, email, role }, isEditable }) {
  const { t } = useTranslation();
  const revokeAction = useAction(useRevokeInvitation(pageId, id), {
    confirmDialog: {
      title: t('members:revoke.question'),
      message: email,
      confirmLabel: t('common:remove'),
      destructive: true,
    },
  });
  return (
    <InfoRow icon="mail-outline" title={email} hint={t(`members:role.${role}.title`)}>
      {isEditable && (
        <IconButton
          icon="close"
          tone="soft"
          label={t('members:revoke.label', { email })}
          onPress={revokeAction.run}
        />
      )}
    </InfoRow>
  );
}

function LeaveRow({ page, membership }) {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(page.id, membership.id);
  const mayEndVerification = page.verified && membership.role === 'admin';
  const leaveAction = useAction(() => removeMember().then(() => navigateTo('/me')), {
    confirmDialog: {
      title: t('members:leave.question', { name: page.name }),
      message: t(mayEndVerification ? 'members:badgeWarning' : 'members:leave.message'),
      confirmLabel: t('members:leave.action'),
      destructive: true,
    },
  });
  return (
    <LinkRow
      icon="exit-outline"
      iconTone="danger"
      tone="danger"
      endIcon={null}
      title={t('members:leave.action')}
      onPress={leaveAction.run}
    />
  );
}

function MembersView({ page, members, invitations }) {
  const { t } = useTranslation();
  const inviteSheet = useToggle();
  const membership = members.find(({ isSelf }) => isSelf);
  const isAdmin = membership.role === 'admin';
  return (
    <>
      <Body>
        <Hint>{t('members:hint')}</Hint>
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} page={page} member={member} isEditable={isAdmin} />
          ))}
        </RowGroup>
        {invitations.length > 0 && (
          <Section title={t('applications:invitations.title')}>
            <RowGroup>
              {invitations.map((invitation) => (
                <InvitationRow
                  key={invitation.id}
                  pageId={page.id}
                  invitation={invitation}
                  isEditable={isAdmin}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <RowGroup>
          <LeaveRow page={page} membership={membership} />
        </RowGroup>
      </Body>
      {isAdmin && (
        <Footer>
          <Button
            icon="person-add-outline"
            label={t('members:invite')}
            onPress={inviteSheet.open}
          />
        </Footer>
      )}
      {inviteSheet.isOpen && <InviteMemberSheet pageId={page.id} onClose={inviteSheet.close} />}
    </>
  );
}

export const MemberList = ({ page }) => (
  <QueryBody query={useMembers(page.id)} skeleton={<RowGroupSkeleton />}>
    {({ members, invitations }) => (
      <MembersView page={page} members={members} invitations={invitations} />
    )}
  </QueryBody>
);
