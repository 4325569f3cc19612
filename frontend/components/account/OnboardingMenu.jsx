import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { navigateTo } from '../layout';
import { IconButton, LinkRow, RowGroup, Sheet } from '../ui';
import { useSignOutAction } from './useSignOutAction';

/** An account with no profile cannot open Settings, so onboarding offers these two actions. */
export function OnboardingMenu() {
  const { t } = useTranslation();
  const sheet = useToggle();
  const signOutAction = useSignOutAction();

  function openDeletion() {
    sheet.close();
    navigateTo('/delete-account');
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t('settings:sections.account')} onClose={sheet.close}>
          <RowGroup>
            <LinkRow
              icon="log-out-outline"
              endIcon={null}
              title={t('account:signOut.action')}
              onPress={signOutAction.run}
            />
            <LinkRow
              icon="trash-outline"
              iconTone="danger"
              tone="danger"
              title={t('settings:deletion.title')}
              onPress={openDeletion}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
