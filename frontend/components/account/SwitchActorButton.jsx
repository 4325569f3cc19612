import { useTranslation } from 'react-i18next';
import { useSwitchActor } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { Button, TextButton } from '../ui';

/** `compact` is for a notice. */
export function SwitchActorButton({ actor, compact }) {
  const { t } = useTranslation();
  const switchAction = useAction(useSwitchActor());
  const Control = compact ? TextButton : Button;
  return (
    <Control
      icon="swap-horizontal"
      label={t('account:switcher.switchTo', { name: actor.name })}
      onPress={() => switchAction.run(actor.id)}
      busy={switchAction.isBusy}
    />
  );
}
