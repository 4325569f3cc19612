import { useTranslation } from 'react-i18next';
import { Column, Hint, Panel, ProgressBar, Tag, Tags, Text } from '../ui';

export function Completion({ percent, missing, children }) {
  const { t } = useTranslation();
  const title = t('profile:completion.percent', { percent });
  return (
    <Panel>
      <Column gap="sm">
        <Text variant="strong">{title}</Text>
        <ProgressBar label={title} percent={percent} />
      </Column>
      {missing.length === 0 ? (
        <Hint>{t('profile:completion.whole')}</Hint>
      ) : (
        <Tags>
          <Hint>{t('profile:completion.missing')}</Hint>
          {missing.map((check) => (
            <Tag key={check} label={t(`profile:completion.item.${check}`)} />
          ))}
        </Tags>
      )}
      {children}
    </Panel>
  );
}
