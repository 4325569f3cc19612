import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Body } from '../layout';
import { OpeningCard } from '../openings/OpeningCard';
import { OpeningDetail } from '../openings/OpeningDetail';
import { ClubCard } from '../pages/ClubCard';
import { PageDetail } from '../pages/PageDetail';
import { PersonCard } from '../profile/PersonCard';
import { ProfileDetail } from '../profile/ProfileDetail';
import { EmptyState } from '../ui';
import { YouthCard } from '../youth/YouthCard';
import { YouthDetail } from '../youth/YouthDetail';

// Memoized, because the previous results stay on screen while a changed filter loads.
export const ResultCard = memo(function ResultCard({ item, selected, onSelect }) {
  const link = onSelect && { selected, onPress: () => onSelect(item) };
  if (item.kind === 'profile') return <PersonCard person={item} {...link} />;
  if (item.kind === 'youth') return <YouthCard youth={item} {...link} />;
  return item.kind === 'club' ? (
    <ClubCard club={item} {...link} />
  ) : (
    <OpeningCard opening={item} {...link} />
  );
});

/** The detail pane of the wide layout. */
export function ResultDetail({ kind, id }) {
  const { t } = useTranslation();
  if (kind === 'profile') return <ProfileDetail inPane id={id} />;
  if (kind === 'opening') return <OpeningDetail inPane id={id} />;
  if (kind === 'youth') return <YouthDetail id={id} />;
  if (kind === 'club') return <PageDetail inPane id={id} />;
  return (
    <Body style={styles.centered}>
      <EmptyState
        icon="reader-outline"
        title={t('finding:pick.title')}
        message={t('finding:pick.keys')}
      />
    </Body>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
