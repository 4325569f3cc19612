import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useViewers } from '../../hooks/analytics';
import { Body } from '../layout';
import { UnlockedBy } from '../privacy/PageLists';
import { ChartSkeleton, ChipGroup, QueryResult, SegmentedControl } from '../ui';
import { OpeningStatistics, PostStatistics } from './ContentStatistics';
import { Viewers } from './Viewers';
import { ViewSummary } from './ViewSummary';

const VIEWERS_PER_PAGE = 8;

/** The subjects of each kind of actor, with the translation keys of their tabs. */
const TABS = {
  profile: { actor: 'common:nav.profile', post: 'feed:posts' },
  page: { actor: 'common:nav.page', opening: 'common:nav.openings', post: 'feed:posts' },
};

function SubjectReport({ actor, subject, days }) {
  const { t } = useTranslation();
  const viewers = useViewers({ subject, days, limit: VIEWERS_PER_PAGE });
  const title = t(`analytics:${subject === 'actor' ? actor.kind : subject}.views`);
  return (
    <QueryResult query={viewers} skeleton={<ChartSkeleton />}>
      {() => (
        <>
          <ViewSummary title={title} summary={viewers.meta} />
          {subject === 'actor' && <Viewers actor={actor} list={viewers} />}
          {subject === 'actor' && actor.kind === 'profile' && <UnlockedBy profileId={actor.id} />}
          {subject === 'post' && <PostStatistics />}
          {subject === 'opening' && <OpeningStatistics pageId={actor.id} />}
        </>
      )}
    </QueryResult>
  );
}

/** The analytics of the acting profile or page. The subject and the period are kept in the URL. */
export function Analytics({ actor }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const tabs = TABS[actor.kind];
  const subject = Object.keys(tabs).find((name) => name === params.subject) ?? 'actor';
  const days = PERIOD_DAYS.find((count) => count === Number(params.days)) ?? PERIOD_DAYS[0];
  return (
    <Body>
      <SegmentedControl
        label={t('analytics:title')}
        options={Object.entries(tabs).map(([value, key]) => ({ value, label: t(key) }))}
        value={subject}
        onChange={(value) => router.setParams({ subject: value })}
      />
      <ChipGroup
        label={t('analytics:period')}
        options={PERIOD_DAYS.map((count) => ({
          value: count,
          label: t('analytics:days', { count }),
        }))}
        value={days}
        onChange={(value) => router.setParams({ days: value })}
      />
      {/* The key keeps one subject's numbers from showing under another's title while it loads. */}
      <SubjectReport key={subject} actor={actor} subject={subject} days={days} />
    </Body>
  );
}
