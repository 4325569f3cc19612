import { useTranslation } from 'react-i18next';
import { useInvitationOptions, useSendInvitation } from '../../hooks/applications';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { navigateTo } from '../../services/navigation';
import { useActor } from '../../store/session';
import {
  Button,
  EmptyState,
  InfoRow,
  InlineList,
  PartyLine,
  RowGroup,
  Sheet,
  Status,
  TextButton,
} from '../ui';

function InvitationControl({ option: { id, applied, invited }, profileId }) {
  const { t } = useTranslation();
  const inviteAction = useAction(useSendInvitation(id, profileId));
  if (applied) return <Status tone="good" label={t('errors:already_applied')} />;
  if (invited) return <Status tone="good" label={t('shortlists:invite.sent')} />;
  return (
    <TextButton
      label={t('shortlists:invite.short')}
      onPress={inviteAction.run}
      busy={inviteAction.isBusy}
    />
  );
}

function InviteSheet({ pageId, profile, onClose }) {
  const { t } = useTranslation();

  function openEditor() {
    onClose();
    navigateTo(`/pages/${pageId}/new-opening`);
  }
  return (
    <Sheet title={t('shortlists:invite.action')} onClose={onClose}>
      <PartyLine party={profile} caption={t('shortlists:invite.hint')} />
      <InlineList
        list={useInvitationOptions(pageId, profile.id)}
        Container={RowGroup}
        renderItem={(option) => (
          <InfoRow title={option.title}>
            <InvitationControl option={option} profileId={profile.id} />
          </InfoRow>
        )}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t('common:notFound')}
            message={t('pages:openings.open.none')}
          >
            <Button label={t('openings:new')} onPress={openEditor} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}

/** Invites `profile` to one of the acting page's openings. Renders nothing while a profile is acting. */
export function InviteButton({ profile, prominent }) {
  const { t } = useTranslation();
  const actor = useActor();
  const sheet = useToggle();
  if (actor.kind !== 'page') return null;
  return (
    <>
      {prominent ? (
        <Button
          outlined
          icon="paper-plane-outline"
          label={t('shortlists:invite.action')}
          onPress={sheet.open}
        />
      ) : (
        <TextButton
          icon="paper-plane-outline"
          label={t('shortlists:invite.short')}
          description={t('shortlists:invite.action')}
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <InviteSheet pageId={actor.id} profile={profile} onClose={sheet.close} />}
    </>
  );
}
