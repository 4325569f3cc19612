import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Hint, Panel, Text } from '../ui';

export function Completion({ percent, missing, children }) {
  const { t } = useTranslation();
  const title = t('profile:completion.percent', { percent });
  const items = missing
    .map((check) => t(`profile:completion.item.${check}`))
    .join(t('common:listSeparator'));
  return (
    <Panel gap="sm">
      <Text variant="strong">{title}</Text>
      <View role="progressbar" aria-label={title} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
      <Hint>
        {items ? t('profile:completion.missing', { items }) : t('profile:completion.whole')}
      </Hint>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.line },
  progress: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.brand },
});
