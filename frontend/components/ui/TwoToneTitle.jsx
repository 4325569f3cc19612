import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from './Text';

/** Colours the `<accent>` part of the translation `textKey`. It interpolates no user input. */
export const TwoToneTitle = memo(function TwoToneTitle({ textKey, variant = 'title', ...props }) {
  const { t } = useTranslation();
  return (
    <Text variant={variant} role="heading" {...props}>
      <Trans
        t={t}
        i18nKey={textKey}
        components={{ accent: <Text variant={variant} tone="brand" /> }}
      />
    </Text>
  );
});

export const Wordmark = () => <TwoToneTitle textKey="common:wordmark" role={undefined} />;
