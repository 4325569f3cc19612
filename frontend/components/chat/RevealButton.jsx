import { useTranslation } from 'react-i18next';
import { Status, TextButton } from '../ui';
import { useReveal } from './useReveal';

export function RevealButton({ conversation }) {
  const { t } = useTranslation();
  const { run, isBusy, isRevealed } = useReveal(conversation);
  if (isRevealed) return <Status tone="good" label={t('chat:reveal.done')} />;
  return (
    <TextButton icon="eye-outline" label={t('chat:reveal.action')} onPress={run} busy={isBusy} />
  );
}
