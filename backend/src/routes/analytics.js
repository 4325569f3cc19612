import { PERIOD_DAYS, VIEW_SUBJECTS } from '@levelpitch/domain/analytics.js';
import { listOpeningStatistics, listPostStatistics } from '../services/analytics/content.js';
import { isValidTimeZone } from '../services/analytics/days.js';
import { recordImpressions } from '../services/analytics/recording.js';
import { summarizeViews } from '../services/analytics/summary.js';
import { ok, optionalQuery, paged } from './answers.js';

const SUMMARY_QUERY = [
  optionalQuery('days').isIn(PERIOD_DAYS).toInt(),
  optionalQuery('subject').isIn(VIEW_SUBJECTS),
  optionalQuery('timeZone').custom(isValidTimeZone),
];

export const addAnalyticsRoutes = (router, ctx) =>
  router
    .get(
      '/analytics/views',
      paged(({ viewer, query }) => summarizeViews(ctx, viewer, query), SUMMARY_QUERY),
    )
    .get(
      '/analytics/posts',
      paged(({ viewer, query }) => listPostStatistics(ctx, viewer, query)),
    )
    .get(
      '/analytics/openings',
      paged(({ viewer, query }) => listOpeningStatistics(ctx, viewer, query)),
    )
    .post(
      '/impressions',
      ok(({ viewer, body }) => recordImpressions(ctx, viewer, body)),
    );
