import { UNDECIDED_STATUSES } from '@levelpitch/domain/statuses.js';
import { useUndecidedApplications } from '../../hooks/applications';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import {
  CardsSkeleton,
  CountBadge,
  Icon,
  LinkRow,
  Notice,
  PartyLine,
  QueryResult,
  RowBody,
  RowGroup,
  Section,
  Touchable,
} from '../ui';
import { countStatuses } from './Funnel';

const PREVIEW_COUNT = 3;

/** The newest undecided applications of the acting page, with how many there are in all. */
export function useUndecidedPreview() {
  const query = useUndecidedApplications(PREVIEW_COUNT);
  const funnel = query.meta?.funnel;
  return { query, totalCount: funnel && countStatuses(funnel, UNDECIDED_STATUSES) };
}

function ApplicantRow({ application: { id, profile, opening, createdAt } }) {
  const { formatTimeAgo } = useI18n();
  return (
    <Touchable href={`/applications/${id}`}>
      <RowBody>
        <PartyLine party={profile} caption={joinDetails(opening.title, formatTimeAgo(createdAt))}>
          <Icon name="chevron-forward" size="sm" tone="soft" />
        </PartyLine>
      </RowBody>
    </Touchable>
  );
}

export function NeedsAnswer({ pageId }) {
  const { t } = useI18n();
  const { query, totalCount } = useUndecidedPreview();
  return (
    <Section title={t('applications:undecided.title')} aside={<CountBadge count={totalCount} />}>
      <QueryResult query={query} skeleton={<CardsSkeleton count={1} />}>
        {(applications) =>
          applications.length === 0 ? (
            <Notice icon="checkmark-done" message={t('applications:undecided.none')} />
          ) : (
            <RowGroup>
              {applications.map((application) => (
                <ApplicantRow key={application.id} application={application} />
              ))}
              {query.hasMore && (
                <LinkRow
                  tone="brand"
                  title={t('common:showMore')}
                  href={`/pages/${pageId}/applicants`}
                />
              )}
            </RowGroup>
          )
        }
      </QueryResult>
    </Section>
  );
}
