import { useTranslation } from 'react-i18next';
import { useAccount, useActor } from '../../store/session';
import { Footer } from '../layout';
import { Button, Hint } from '../ui';
import { SwitchActorButton } from '../account/SwitchActorButton';

/** The footer that adds a player, or leads to whichever requirement is still missing. */
export function NextStep() {
  const { t } = useTranslation();
  const { kycStatus, actors } = useAccount();
  const isPageActive = useActor().kind === 'page';
  const profile = actors.find(({ kind }) => kind === 'profile');

  if (isPageActive) {
    return (
      <Footer>
        <Hint>{t('errors:representative_needed')}</Hint>
        {profile ? (
          <SwitchActorButton actor={profile} />
        ) : (
          <Button label={t('profile:create')} href="/new?type=guardian" />
        )}
      </Footer>
    );
  }
  if (kycStatus !== 'verified') {
    return (
      <Footer>
        <Hint>{t('youth:own.checkFirst')}</Hint>
        <Button icon="finger-print" label={t('account:identity.verify')} href="/verification" />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button icon="add" label={t('youth:own.add')} href="/my-youth/new" />
    </Footer>
  );
}
