import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import { useRequestConfirmation } from '../../hooks/profiles';
import { useActorHref } from '../../hooks/useActorHref';
import { useToggle } from '../../hooks/useToggle';
import { showDialog, showToast } from '../../store/overlays';
import { confirmAndNavigate } from '../layout';
import { PagePicker } from '../pages/PagePicker';
import { Hint, Status, TextButton } from '../ui';

const VERIFIED_CLUBS = { verified: true, type: 'club' };

/** Shows an entry's confirmation status and lets the owner request one from a club. */
export function ConfirmationControl({ profile, entry: { id, level, confirmation } }) {
  const { t } = useTranslation();
  const picker = useToggle();
  const requestConfirmation = useRequestConfirmation(profile.id, id);
  const verificationHref = useActorHref('/verification');
  if (!level) return <Hint>{t('profile:confirm.needsLevel')}</Hint>;

  const explainVerification = () =>
    confirmAndNavigate(
      {
        title: t('profile:confirm.ask'),
        message: t('errors:own_profile_unverified'),
        confirmLabel: t('account:verification.title'),
      },
      verificationHref,
    );

  async function sendRequest(club) {
    const warning = {
      title: t('profile:confirm.question', { name: club.name }),
      message: t('profile:confirm.warning'),
      confirmLabel: t('profile:confirm.send'),
    };
    if (!(await showDialog(warning))) return;
    await requestConfirmation(club);
    picker.close();
    showToast(t('profile:confirm.sent'));
  }

  return (
    <>
      {confirmation && (
        <Status
          tone={STATUS_TONES[confirmation]}
          label={t(`profile:confirm.status.${confirmation}`)}
        />
      )}
      {[null, 'declined'].includes(confirmation) && (
        <TextButton
          icon="ribbon-outline"
          label={t('profile:confirm.ask')}
          onPress={profile.verified ? picker.open : explainVerification}
        />
      )}
      {picker.isOpen && (
        <PagePicker
          title={t('profile:confirm.ask')}
          filters={VERIFIED_CLUBS}
          onPick={sendRequest}
          onClose={picker.close}
        />
      )}
    </>
  );
}
