import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import { useAction } from '../../hooks/useAction';
import { useIdentityCheck, useStartIdentityCheck } from '../../hooks/verification';
import { useAccount } from '../../store/session';
import { Button, Column, Divider, Hint, OptionRow, Status, TaskStep, Text } from '../ui';
import { ProviderFlow } from './ProviderFlow';

const CHOICES = ['unlocked', 'hidden'];

/** A passed check makes profiles unlockable, so anonymous users first choose their visibility. */
function StartForm({ isRetry, onStarted }) {
  const { t } = useTranslation();
  const anonymous = useAccount().actors.filter((actor) => actor.anonymous);
  const [choice, setChoice] = useState(null);
  const startCheck = useStartIdentityCheck();
  const startAction = useAction(async () =>
    onStarted((await startCheck(choice === 'hidden' ? anonymous : [])).url),
  );
  const mustChoose = anonymous.length > 0;

  return (
    <Column gap="md">
      {mustChoose && (
        <>
          <Divider />
          <Column gap="xs">
            <Text variant="strong">{t('account:identity.before.title')}</Text>
            <Hint>{t('account:identity.before.hint')}</Hint>
            <Column role="radiogroup" aria-label={t('account:identity.before.title')}>
              {CHOICES.map((name) => (
                <OptionRow key={name} selected={name === choice} onPress={() => setChoice(name)}>
                  <Text variant="label">{t(`account:identity.before.${name}`)}</Text>
                </OptionRow>
              ))}
            </Column>
          </Column>
        </>
      )}
      <Button
        icon="finger-print"
        label={t(isRetry ? 'account:identity.retry' : 'account:identity.start')}
        disabled={mustChoose && !choice}
        onPress={startAction.run}
        busy={startAction.isBusy}
      />
    </Column>
  );
}

export function IdentityCheckStep({ isLast }) {
  const { t } = useTranslation();
  const { emailVerified, checkedName } = useAccount();
  const { status, refetch } = useIdentityCheck();
  const [url, setUrl] = useState(null);

  function handleEnd() {
    setUrl(null);
    refetch();
  }
  const canStart = emailVerified && status !== 'verified';
  return (
    <TaskStep
      icon="finger-print"
      title={t('account:identity.title')}
      aside={<Status tone={STATUS_TONES[status]} label={t(`account:identity.status.${status}`)} />}
      isDone={status === 'verified'}
      isCurrent={canStart}
      isLast={isLast}
    >
      <Column gap="md">
        <Column gap="xs">
          <Hint tone={canStart ? 'ink' : 'soft'}>
            {t(`account:identity.about.${status}`, { name: checkedName ?? '' })}
          </Hint>
          <Hint>{t(emailVerified ? 'account:identity.kept' : 'account:identity.afterEmail')}</Hint>
        </Column>
        {canStart && <StartForm isRetry={status !== 'none'} onStarted={setUrl} />}
      </Column>
      {url && <ProviderFlow url={url} onEnd={handleEnd} />}
    </TaskStep>
  );
}
