import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useApplicants } from '../../hooks/applications';
import { useI18n } from '../../hooks/useI18n';
import { getStatusLabel, getStatusTone } from '../applications/ApplicationStatus';
import { Column, Hint, IconButton, PagedList, Row, Text } from '../ui';
import { CompactApplicantCard } from './ApplicantCard';
import { ApplicantDetail } from './ApplicantDetail';
import { getListedStatuses } from './Funnel';
import { SelectionCheckbox } from './SelectionCheckbox';
import { SortControl, useApplicantSort } from './SortControl';

// Six columns fit beside the sidebar in a 1,440 px window.
const MIN_COLUMN_WIDTH = 184;

function StatusColumn({ opening, status, selection }) {
  const { t, formatNumber } = useI18n();
  const { selected: openedId } = useLocalSearchParams();
  const applicants = useApplicants(opening.id, { status, sort: useApplicantSort() });
  const label = getStatusLabel(t, status);
  return (
    <Column fill gap="md" role="group" aria-label={label} style={styles.column}>
      <Row spread style={[styles.columnHeader, { borderColor: colors[getStatusTone(status)] }]}>
        <Row>
          <Text variant="overline">{label}</Text>
          <Hint>{formatNumber(opening.funnel[status])}</Hint>
        </Row>
        {status !== 'withdrawn' && (
          <SelectionCheckbox
            ids={applicants.data?.map(({ id }) => id) ?? []}
            selection={selection}
          />
        )}
      </Row>
      <PagedList
        list={applicants}
        extraData={[openedId, selection.ids]}
        contentContainerStyle={styles.cards}
        renderItem={(application) => (
          <CompactApplicantCard
            application={application}
            selection={selection}
            selected={application.id === openedId}
            onPress={() => router.setParams({ selected: application.id })}
          />
        )}
        empty={<Hint>{t('applications:none.status')}</Hint>}
      />
    </Column>
  );
}

/** The wide layout: a column per status, and the applicant in the `selected` URL param beside them. */
export function ApplicantBoard({ opening, selection }) {
  const { t } = useI18n();
  const { selected: openedId } = useLocalSearchParams();
  return (
    <Column fill style={styles.panes}>
      <Column fill>
        <Row spread gap="lg" style={styles.toolbar}>
          <Text variant="heading" numberOfLines={2}>
            {opening.title}
          </Text>
          <SortControl />
        </Row>
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {getListedStatuses(opening.funnel).map((status) => (
            <StatusColumn key={status} opening={opening} status={status} selection={selection} />
          ))}
        </ScrollView>
      </Column>
      {Boolean(openedId) && (
        <Column key={openedId} style={styles.detail}>
          <Row style={styles.closeBar}>
            <IconButton
              icon="close"
              label={t('common:close')}
              onPress={() => router.setParams({ selected: undefined })}
            />
          </Row>
          <ApplicantDetail inPane id={openedId} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  columns: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  column: { width: MIN_COLUMN_WIDTH, minWidth: MIN_COLUMN_WIDTH },
  columnHeader: { minHeight: size.control, borderBottomWidth: space.xxs },
  cards: { paddingBottom: space.xl },
  detail: {
    width: width.list,
    borderStartWidth: size.border,
    borderTopWidth: size.border,
    borderTopStartRadius: radius.card,
    borderColor: colors.line,
  },
  closeBar: { justifyContent: 'flex-end', paddingHorizontal: space.lg },
});
