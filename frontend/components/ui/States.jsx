import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { Column } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `children` are the actions offered. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <Column gap="lg" style={styles.empty}>
      <Column gap="sm" centered>
        <View style={styles.iconCircle}>
          <Icon name={icon} size="xl" tone="brand" />
        </View>
        <Text variant="heading" centered>
          {title}
        </Text>
        <Text tone="soft" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const message = useErrorFormatter()(error);

  if (error.code === 'email_unconfirmed') {
    return (
      <EmptyState
        icon="mail-unread-outline"
        title={t('account:email.confirmFirst')}
        message={message}
      >
        <Button label={t('account:email.enterCode')} href="/verification" />
      </EmptyState>
    );
  }
  if (error.code === 'not_found') {
    return (
      <EmptyState icon="flag-outline" title={t('common:notFound')} message={message}>
        <Button label={t('common:browseOpenings')} href="/openings" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={error.status ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t('common:failed')}
      message={message}
    >
      <Button outlined label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders `children(data)` once `query` has data, and otherwise its error or `skeleton`. */
export function QueryResult({ query, skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

const styles = StyleSheet.create({
  empty: { width: '100%', maxWidth: width.filters, alignSelf: 'center', paddingVertical: space.xl },
  iconCircle: {
    width: size.avatar.lg,
    height: size.avatar.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
});
