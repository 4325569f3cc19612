import { useTranslation } from 'react-i18next';
import { Hint, Panel, Text, ProgressBar } from '../ui';

export function Completion({ percent, missing, children }) {
  const { t } = useTranslation();
  const title = t('profile:completion.percent', { percent });
  const items = missing
    .map((check) => t(`profile:completion.item.${check}`))
    .join(t('common:listSeparator'));
  return (
    <Panel gap="sm">
      <Text variant="strong">{title}</Text>
      <ProgressBar label={title} percent={percent} />
      <Hint>
        {items ? t('profile:completion.missing', { items }) : t('profile:completion.whole')}
      </Hint>
      {children}
    </Panel>
  );
}
