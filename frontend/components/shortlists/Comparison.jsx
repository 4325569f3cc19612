import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { useComparison } from '../../hooks/shortlists';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Body, navigateBack, QueryBody } from '../layout';
import { Readiness } from '../profile/PersonCard';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Hint,
  LevelTag,
  PartyName,
  Row,
  Tags,
  Text,
  Touchable,
} from '../ui';

// On a phone, the edge of a third column shows that the table scrolls.
const MIN_COLUMN_WIDTH = 152;
const EMPTY_CELL = '–';

/** Returns `[label, getText(profile, note)]` for each row of the table. */
function useComparisonRows() {
  const { t, getLabel, formatList, formatMoney } = useI18n();
  const formatSalary = ({ salaryMin, currency }) =>
    salaryMin && t('profile:salaryFrom', { amount: formatMoney(salaryMin, currency) });
  const formatSpell = ({ title, organization, level }) =>
    joinDetails(title, organization, getLabel('level', level));
  const formatHighlight = ({ title }) => title ?? t('profile:clip');
  return [
    [t('shortlists:privateNote'), (_profile, note) => note],
    [t('finding:filter.role'), ({ role }) => getLabel('role', role)],
    [t('profile:positions'), ({ positions }) => formatList('position', positions)],
    [
      t('finding:filter.country'),
      ({ area, country }) => joinDetails(area, getLabel('country', country)),
    ],
    [t('finding:filter.ageBand'), ({ ageBand }) => getLabel('ageBand', ageBand)],
    [t('finding:filter.foot'), ({ foot }) => getLabel('foot', foot)],
    [t('profile:field.licences'), ({ licences }) => formatList('licence', licences)],
    [
      t('finding:filter.contractType'),
      ({ expectations }) => formatList('contractType', expectations.contractTypes),
    ],
    [
      t('finding:filter.movesTo'),
      ({ expectations }) => formatList('movesTo', expectations.regions),
    ],
    [t('openings:pay.title'), ({ expectations }) => formatSalary(expectations)],
    [t('profile:field.experience'), ({ experience }) => experience.map(formatSpell).join('\n')],
    [t('profile:field.highlights'), ({ highlights }) => highlights.map(formatHighlight).join('\n')],
  ];
}

function ColumnHeader({ shortlistId, profile }) {
  const { t } = useI18n();
  return (
    <Touchable href={`/shortlists/${shortlistId}/${profile.id}`} style={styles.header}>
      <Avatar party={profile} />
      <PartyName party={profile} />
      <Tags>
        <LevelTag level={profile.level} />
      </Tags>
      <Readiness value={profile.readiness} />
      {profile.confirmed && <Hint tone="good">{t('vocabulary:confirmed.true')}</Hint>}
    </Touchable>
  );
}

/** Renders nothing if every one of `texts` is empty. */
function ComparisonRow({ label, texts }) {
  if (!texts.some(Boolean)) return null;
  return (
    <Row top gap="md" style={styles.row}>
      {texts.map((text, index) => (
        <Column key={index} gap="xxs" style={[styles.column, styles.cell]}>
          <Text variant="overline" tone="soft">
            {label}
          </Text>
          <Text variant="small" tone={text ? 'ink' : 'soft'}>
            {text || EMPTY_CELL}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function ComparisonTable({ shortlistId, entries }) {
  const { t } = useI18n();
  const rows = useComparisonRows();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title={t('applications:none.status')}
        message={t('errors:not_found')}
      >
        <Button outlined label={t('common:back')} onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <Row gap="md" style={styles.headers}>
        {entries.map(({ profile }) => (
          <Column key={profile.id} style={styles.column}>
            <ColumnHeader shortlistId={shortlistId} profile={profile} />
          </Column>
        ))}
      </Row>
      {rows.map(([label, getText]) => (
        <ComparisonRow
          key={label}
          label={label}
          texts={entries.map(({ profile, note }) => getText(profile, note))}
        />
      ))}
    </ScrollView>
  );
}

export const Comparison = ({ shortlistId, profileIds }) => (
  <QueryBody query={useComparison(shortlistId, profileIds)}>
    {(entries) => (
      <Body>
        <ComparisonTable shortlistId={shortlistId} entries={entries} />
      </Body>
    )}
  </QueryBody>
);

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column' },
  column: { width: MIN_COLUMN_WIDTH, flexGrow: 1 },
  headers: { alignItems: 'stretch' },
  header: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderWidth: size.border,
    borderRadius: radius.card,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  row: { paddingVertical: space.md, borderBottomWidth: size.border, borderColor: colors.line },
  cell: { paddingHorizontal: space.md },
});
