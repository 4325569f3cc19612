import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { SignOutAndDeleteRows } from '../settings/SignOutAndDeleteRows';
import { IconButton, Sheet } from '../ui';

/** An account with no profile cannot open Settings, so onboarding offers these two actions. */
export function OnboardingMenu() {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t('settings:sections.account')} onClose={sheet.close}>
          <SignOutAndDeleteRows onNavigate={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
