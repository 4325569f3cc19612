import { useTranslation } from 'react-i18next';
import { useActorId, useInactiveActor } from '../../store/session';
import { Banner } from './Banner';

/** Names the screen's actor if that is not the active one. */
export function ActorBanner() {
  const { t } = useTranslation();
  const actor = useInactiveActor(useActorId());
  if (!actor) return null;
  return (
    <Banner icon="swap-horizontal" message={t('account:switcher.actingAs', { name: actor.name })} />
  );
}
