import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { useComparison } from '../../hooks/shortlists';
import { useLayout } from '../../hooks/useLayout';
import { Body, navigateBack, QueryBody } from '../layout';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Hint,
  PartyName,
  Row,
  RowBody,
  RowGroup,
  Text,
  Touchable,
} from '../ui';
import { InviteButton } from './InviteButton';
import { useComparisonRows } from './useComparisonRows';

// Two columns fit in a 320 px window, and the edge of a third shows that the table scrolls.
const MIN_COLUMN_WIDTH = 160;
const MAX_COLUMN_WIDTH = 400;
const LABEL_COLUMN_WIDTH = 160;
const EMPTY_CELL = '–';

function HeaderRow({ shortlistId, entries }) {
  const { isWide } = useLayout();
  return (
    <Row top gap="md" style={styles.headerRow}>
      {isWide && <Column style={styles.labelColumn} />}
      {entries.map(({ profile }) => (
        <Touchable
          key={profile.id}
          href={`/shortlists/${shortlistId}/${profile.id}`}
          style={styles.header}
        >
          <Avatar party={profile} />
          <PartyName party={profile} numberOfLines={2} />
        </Touchable>
      ))}
    </Row>
  );
}

/** On a phone each cell repeats `label`, because a label column would scroll out of view. */
function ComparisonRow({ label, cells }) {
  const { isWide } = useLayout();
  const labelText = (
    <Text variant="caption" tone="soft">
      {label}
    </Text>
  );
  return (
    <RowBody>
      <Row top gap="md">
        {isWide && <Column style={styles.labelColumn}>{labelText}</Column>}
        {cells.map((cell, index) => (
          <Column key={index} fill gap="xs">
            {!isWide && labelText}
            {cell ?? <Hint>{EMPTY_CELL}</Hint>}
          </Column>
        ))}
      </Row>
    </RowBody>
  );
}

/** The names stay in view while the rows scroll. */
function ComparisonTable({ shortlistId, entries }) {
  const { t } = useTranslation();
  const rows = useComparisonRows()
    .map(([label, renderCell]) => ({
      label,
      cells: entries.map(({ profile, note }) => renderCell(profile, note)),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  const inviteButtons = entries.map(({ profile }) => (
    <Row key={profile.id}>
      <InviteButton profile={profile} />
    </Row>
  ));
  const tableSize = {
    width: entries.length * MIN_COLUMN_WIDTH,
    maxWidth: entries.length * MAX_COLUMN_WIDTH,
  };
  return (
    <ScrollView horizontal contentContainerStyle={styles.grow}>
      <Column style={[styles.grow, tableSize]}>
        <HeaderRow shortlistId={shortlistId} entries={entries} />
        <Body>
          <RowGroup>
            {rows.map((row) => (
              <ComparisonRow key={row.label} {...row} />
            ))}
            <ComparisonRow label={t('common:nav.openings')} cells={inviteButtons} />
          </RowGroup>
        </Body>
      </Column>
    </ScrollView>
  );
}

function EmptyComparison() {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState
        icon="git-compare-outline"
        title={t('applications:none.status')}
        message={t('errors:not_found')}
      >
        <Button outlined label={t('common:back')} onPress={navigateBack} />
      </EmptyState>
    </Body>
  );
}

export const Comparison = ({ shortlistId, profileIds, skeleton }) => (
  <QueryBody query={useComparison(shortlistId, profileIds)} skeleton={skeleton}>
    {(entries) =>
      entries.length === 0 ? (
        <EmptyComparison />
      ) : (
        <ComparisonTable shortlistId={shortlistId} entries={entries} />
      )
    }
  </QueryBody>
);

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  // Aligns with the cells, which are inside the padding of both `Body` and `RowGroup`.
  headerRow: { paddingHorizontal: 2 * space.lg - size.border, paddingBottom: space.sm },
  header: { flex: 1, gap: space.xs },
  labelColumn: { width: LABEL_COLUMN_WIDTH },
});
