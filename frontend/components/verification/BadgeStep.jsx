import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../store/session';
import { ActorLine } from '../account/Switcher';
import { Button, Column, Hint, TaskStep } from '../ui';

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

function BadgeAction({ actor }) {
  const { t } = useTranslation();
  if (actor.kind === 'profile') return <CheckedNamePrompt profile={actor} />;
  return (
    <Button outlined label={t('pages:verification.get')} href={`/pages/${actor.id}/verification`} />
  );
}

/** After the identity check, lists the account's actors and what each needs for its badge. */
export function BadgeStep() {
  const { t } = useTranslation();
  const { actors, kycStatus } = useAccount();
  const isIdentityChecked = kycStatus === 'verified';
  return (
    <TaskStep
      isLast
      icon="shield-checkmark-outline"
      title={t('account:badges.title')}
      isDone={isIdentityChecked && actors.every(({ verified }) => verified)}
      isCurrent={isIdentityChecked}
    >
      <Column gap="md">
        <Hint>{t('account:badges.about')}</Hint>
        {isIdentityChecked &&
          actors.map((actor) => (
            <Column key={actor.id} gap="sm">
              <ActorLine actor={actor} />
              {!actor.verified && <BadgeAction actor={actor} />}
            </Column>
          ))}
      </Column>
    </TaskStep>
  );
}
