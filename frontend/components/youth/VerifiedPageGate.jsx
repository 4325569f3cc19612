import { useTranslation } from 'react-i18next';
import { useAccount, useActor } from '../../store/session';
import { Body, Screen } from '../layout';
import { Button, EmptyState } from '../ui';
import { SwitchActorButton } from '../account/SwitchActorButton';

const isVerifiedPage = ({ kind, verified }) => kind === 'page' && verified;

function RecoveryButton() {
  const { t } = useTranslation();
  const actor = useActor();
  const verifiedPage = useAccount().actors.find(isVerifiedPage);
  if (verifiedPage) return <SwitchActorButton actor={verifiedPage} />;
  if (actor.kind === 'page')
    return <Button label={t('pages:verification.get')} href={`/pages/${actor.id}/verification`} />;
  return <Button label={t('account:onboarding.guardian.title')} href="/my-youth" />;
}

/** Renders `children`, a whole screen, only while the acting actor is a verified page. */
export function VerifiedPageGate({ children }) {
  const { t } = useTranslation();
  if (isVerifiedPage(useActor())) return children;
  return (
    <Screen title={t('youth:space')}>
      <Body>
        <EmptyState
          icon="shield-half"
          title={t('youth:gate.title')}
          message={t('youth:gate.message')}
        >
          <RecoveryButton />
        </EmptyState>
      </Body>
    </Screen>
  );
}
