import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import { useAction } from '../../hooks/useAction';
import { useIdentityCheck, useStartIdentityCheck } from '../../hooks/verification';
import { useAccount } from '../../store/session';
import { Button, Column, Hint, OptionRow, Panel, RowGroup, Section, Status, Text } from '../ui';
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
        <Section
          title={t('account:identity.before.title')}
          hint={t('account:identity.before.hint')}
        >
          <RowGroup>
            {CHOICES.map((name) => (
              <OptionRow key={name} selected={name === choice} onPress={() => setChoice(name)}>
                <Text>{t(`account:identity.before.${name}`)}</Text>
              </OptionRow>
            ))}
          </RowGroup>
        </Section>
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

export function IdentityCheck() {
  const { t } = useTranslation();
  const { emailVerified, checkedName } = useAccount();
  const { status, refetch } = useIdentityCheck();
  const [url, setUrl] = useState(null);

  function handleEnd() {
    setUrl(null);
    refetch();
  }
  return (
    <Section title={t('account:identity.title')}>
      <Panel>
        <Status tone={STATUS_TONES[status]} label={t(`account:identity.status.${status}`)} />
        <Text>{t(`account:identity.about.${status}`, { name: checkedName ?? '' })}</Text>
        <Hint>{t(emailVerified ? 'account:identity.kept' : 'account:identity.afterEmail')}</Hint>
      </Panel>
      {emailVerified && status !== 'verified' && (
        <StartForm isRetry={status !== 'none'} onStarted={setUrl} />
      )}
      {url && <ProviderFlow url={url} onEnd={handleEnd} />}
    </Section>
  );
}
