import { useTranslation } from 'react-i18next';
import { useUnlock } from '../../hooks/privacy';
import { useAction } from '../../hooks/useAction';
import { showDialog } from '../../store/overlays';
import { useActor } from '../../store/session';
import { confirmAndNavigate } from '../layout';
import { Button, Hint, TextButton } from '../ui';

/** Unlocks `profile` for the active page, or explains why that is not possible. */
export function UnlockButton({ profile, prominent }) {
  const { t } = useTranslation();
  const page = useActor();
  const unlock = useAction(useUnlock(profile.id), {
    confirmDialog: {
      title: t('privacy:unlock.question', { name: profile.name }),
      message: t('privacy:unlock.told', { name: profile.name }),
      confirmLabel: t('privacy:unlock.short'),
    },
    successMessage: t('privacy:unlock.done'),
  });
  if (page.kind !== 'page') return null;
  if (profile.unlocked) return <Hint>{t('privacy:unlock.unlocked')}</Hint>;

  function handlePress() {
    const title = t('privacy:unlock.notYet');
    if (!page.verified)
      return confirmAndNavigate(
        {
          title,
          message: t('privacy:unlock.verifyPage'),
          confirmLabel: t('pages:verification.get'),
        },
        `/pages/${page.id}/verification`,
      );
    return profile.verified
      ? unlock.run()
      : showDialog({ title, message: t('privacy:unlock.unverifiedPerson') });
  }
  if (prominent)
    return (
      <Button
        grow
        icon="lock-open"
        label={t('privacy:unlock.action')}
        onPress={handlePress}
        busy={unlock.isBusy}
      />
    );
  return (
    <TextButton
      icon="lock-open-outline"
      tone={profile.verified ? 'brand' : 'soft'}
      label={t('privacy:unlock.short')}
      onPress={handlePress}
      busy={unlock.isBusy}
    />
  );
}
