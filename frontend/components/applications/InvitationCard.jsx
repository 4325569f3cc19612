import { useTranslation } from 'react-i18next';
import { useDismissInvitation } from '../../hooks/applications';
import { useAction } from '../../hooks/useAction';
import { ActorContext, useAccount } from '../../store/session';
import { Card, TextButton } from '../ui';
import { OpeningSummary } from './ApplicationCard';

export function InvitationCard({ invitation: { id, opening, profileId } }) {
  const { t } = useTranslation();
  const profile = useAccount().actors.find((actor) => actor.id === profileId);
  const dismissAction = useAction(useDismissInvitation(id));
  const href = `/openings/${opening.id}`;
  const footer = (
    <>
      <TextButton
        tone="soft"
        label={t('applications:invitations.dismiss')}
        onPress={dismissAction.run}
        busy={dismissAction.isBusy}
      />
      <TextButton
        icon="paper-plane-outline"
        label={t('applications:apply.title')}
        href={`${href}?apply=true`}
      />
    </>
  );
  return (
    <ActorContext value={profileId}>
      <Card highlighted href={href} footer={footer}>
        <OpeningSummary
          opening={opening}
          caption={t('applications:invitations.caption', { name: profile?.name })}
        />
      </Card>
    </ActorContext>
  );
}
