import { useTranslation } from 'react-i18next';
import { useSwitchActor } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui';

export function SwitchActorButton({ actor }) {
  const { t } = useTranslation();
  const switchAction = useAction(useSwitchActor());
  return (
    <Button
      icon="swap-horizontal"
      label={t('youth:switchTo', { name: actor.name })}
      onPress={() => switchAction.run(actor.id)}
      busy={switchAction.isBusy}
    />
  );
}
