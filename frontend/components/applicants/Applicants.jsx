import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { APPLICATION_STATUSES, DECISION_STATUSES } from '@levelpitch/domain/statuses.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { width } from '../../constants/theme';
import { useSetApplicantStatuses } from '../../hooks/applications';
import { useLayout } from '../../hooks/useLayout';
import { useSelectedIds } from '../../hooks/useSelectedIds';
import { buildSearchHref } from '../../services/searchParams';
import { showToast } from '../../store/overlays';
import { Body, Footer } from '../layout';
import { Button, Column, EmptyState, Row, Text, TextButton } from '../ui';
import { ApplicantBoard } from './ApplicantBoard';
import { ApplicantList } from './ApplicantList';
import { DecisionButtons } from './DecisionButtons';
import { countStatuses } from './Funnel';

function BulkActions({ openingId, selection: { ids, clearIds } }) {
  const { t } = useTranslation();
  const setStatuses = useSetApplicantStatuses(openingId);
  const subject = t('openings:applicants', { count: ids.length });

  async function submitDecision(input) {
    const { updatedCount } = await setStatuses({ ids, ...input });
    showToast(t('applications:updated', { updated: updatedCount, total: ids.length }));
    clearIds();
  }
  return (
    <Footer>
      <Column style={styles.actions}>
        <Row spread>
          <Text variant="strong">{subject}</Text>
          <TextButton label={t('common:clear')} onPress={clearIds} />
        </Row>
        <DecisionButtons
          statuses={DECISION_STATUSES}
          mainStatus="shortlisted"
          subject={subject}
          onSubmit={submitDecision}
        />
      </Column>
    </Footer>
  );
}

export function Applicants({ opening }) {
  const { t } = useTranslation();
  const selection = useSelectedIds(MAX_COUNT.bulkApplications);
  const Layout = useLayout().isWide ? ApplicantBoard : ApplicantList;

  if (countStatuses(opening.funnel, APPLICATION_STATUSES) === 0) {
    return (
      <Body>
        <EmptyState
          icon="people-outline"
          title={t('applications:none.title')}
          message={t('applications:none.opening')}
        >
          <Button
            label={t('openings:findCandidates')}
            href={buildSearchHref('people', { openingId: opening.id })}
          />
        </EmptyState>
      </Body>
    );
  }
  return (
    <>
      <Layout opening={opening} selection={selection} />
      {selection.ids.length > 0 && <BulkActions openingId={opening.id} selection={selection} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: width.sheet, alignSelf: 'center' },
});
