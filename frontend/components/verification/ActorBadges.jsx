import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../store/session';
import { ActorLine } from '../account/Switcher';
import { Button, Hint, Panel, Section } from '../ui';

function CheckedNamePrompt({ profile }) {
  const { t } = useTranslation();
  const name = useAccount().checkedName;
  const update = useUpdateProfile(profile.id);
  const updateAction = useAction(() => update({ realName: name }));
  return (
    <>
      <Hint>
        {t(profile.anonymous ? 'account:badges.nameDiffers' : 'account:badges.nameDiffersInPublic')}
      </Hint>
      <Button
        outlined
        label={t('account:badges.useName', { name })}
        onPress={updateAction.run}
        busy={updateAction.isBusy}
      />
    </>
  );
}

function BadgeStatus({ actor }) {
  const { t } = useTranslation();
  if (actor.verified) return <Hint tone="good">{t('account:badges.has')}</Hint>;
  if (actor.kind === 'profile') return <CheckedNamePrompt profile={actor} />;
  return (
    <Button outlined label={t('pages:verification.get')} href={`/pages/${actor.id}/verification`} />
  );
}

/** Lists the account's profiles and pages with their badge status and next step. */
export function ActorBadges() {
  const { t } = useTranslation();
  return (
    <Section title={t('account:badges.title')}>
      {useAccount().actors.map((actor) => (
        <Panel key={actor.id}>
          <ActorLine actor={actor} />
          <BadgeStatus actor={actor} />
        </Panel>
      ))}
    </Section>
  );
}
