import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApplicants } from '../../hooks/applications';
import { getStatusLabel } from '../applications/ApplicationStatus';
import { Chip, ChipRow, Hint, PagedList, Row, Text, TextButton } from '../ui';
import { ApplicantCard } from './ApplicantCard';
import { countStatuses, FUNNEL_STATUSES, getListedStatuses } from './Funnel';
import { SortControl, useApplicantSort } from './SortControl';

function StatusChips({ funnel, selectedStatus }) {
  const { t } = useTranslation();
  const applicantCount = countStatuses(funnel, FUNNEL_STATUSES);
  const options = [
    { status: undefined, label: t('applications:all'), count: applicantCount },
    ...getListedStatuses(funnel).map((status) => ({
      status,
      label: getStatusLabel(t, status),
      count: funnel[status],
    })),
  ];
  return (
    <ChipRow scrollable role="radiogroup" aria-label={t('applications:applicants')}>
      {options.map(({ status, label, count }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          count={count}
          selected={status === selectedStatus}
          onPress={() => router.setParams({ status })}
        />
      ))}
    </ChipRow>
  );
}

/** The phone layout: one list, filtered by the `status` URL param. "All" omits withdrawals. */
export function ApplicantList({ opening: { id, title, funnel }, selection }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = getListedStatuses(funnel).find((value) => value === params.status);
  const applicants = useApplicants(id, {
    status: status ?? FUNNEL_STATUSES,
    sort: useApplicantSort(),
  });
  const selectableIds = (applicants.data ?? [])
    .filter((application) => application.status !== 'withdrawn')
    .map((application) => application.id);
  const header = (
    <>
      <Text variant="heading">{title}</Text>
      <StatusChips funnel={funnel} selectedStatus={status} />
      <Row spread wrap>
        <SortControl />
        {selectableIds.length > 0 && (
          <TextButton
            label={t('applications:select.all')}
            onPress={() => selection.toggleIds(selectableIds)}
          />
        )}
      </Row>
    </>
  );
  return (
    <PagedList
      list={applicants}
      header={header}
      extraData={selection.ids}
      renderItem={(application) => (
        <ApplicantCard application={application} selection={selection} />
      )}
      empty={<Hint centered>{t('applications:none.status')}</Hint>}
    />
  );
}
