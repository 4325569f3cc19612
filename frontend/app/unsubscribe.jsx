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
  const unsubscribeAction = useAction(() => unsubscribe().then(() => setStep('done')), {
    onError: ({ code }) => {
      const isTokenInvalid = code === 'invalid_input';
      if (isTokenInvalid) setStep('invalid');
      return isTokenInvalid;
    },
  });
  const isInvalid = step === 'invalid';
  return (
    <Screen title={t('finding:save.dailyEmail')}>
      <Body>
        <EmptyState
          icon="mail-outline"
          title={t(isInvalid ? 'common:notFound' : `finding:unsubscribe.${step}`)}
          message={t(isInvalid ? 'errors:not_found' : 'finding:unsubscribe.hint')}
        >
          {step === 'ask' ? (
            <Button
              label={t('finding:unsubscribe.action')}
              onPress={unsubscribeAction.run}
              busy={unsubscribeAction.isBusy}
            />
          ) : (
            <Button label={t('finding:saved.searches.title')} href="/saved?show=searches" />
          )}
        </EmptyState>
      </Body>
    </Screen>
  );
}
