import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../components/layout';
import { Button, EmptyState } from '../components/ui';
import { useUnsubscribe } from '../hooks/finding';
import { useAction } from '../hooks/useAction';

export default function Unsubscribe() {
  const { t } = useTranslation();
  const unsubscribe = useUnsubscribe(useLocalSearchParams().token);
  const [step, setStep] = useState('ask');
  const stop = useAction(() => unsubscribe().then(() => setStep('done')));
  return (
    <Screen title={t('finding:save.dailyEmail')}>
      <Body>
        <EmptyState
          icon="mail-outline"
          title={t(`finding:unsubscribe.${step}`)}
          message={t('finding:unsubscribe.hint')}
        >
          {step === 'ask' ? (
            <Button label={t('finding:unsubscribe.action')} onPress={stop.run} busy={stop.isBusy} />
          ) : (
            <Button label={t('finding:saved.searches.title')} href="/saved?show=searches" />
          )}
        </EmptyState>
      </Body>
    </Screen>
  );
}
