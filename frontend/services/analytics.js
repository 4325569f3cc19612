import { getCalendars } from 'expo-localization';
import { encodePath } from './client';

export const createAnalyticsService = (client) => ({
  /** Returns the viewers as a list, with the totals and the series in its `meta`. */
  async listViewers(query) {
    const [{ timeZone }] = getCalendars();
    const { data, meta } = await client.list('/analytics/views', { ...query, timeZone });
    const { viewers, ...summary } = data;
    return {
      // A list item needs an `id`, and there is one anonymous row per kind.
      data: viewers.map((viewer) => ({ ...viewer, id: viewer.id ?? viewer.kind })),
      meta: { ...meta, ...summary },
    };
  },
  listPosts: (query) => client.list('/analytics/posts', query),
  listOpenings: (query) => client.list('/analytics/openings', query),
  recordView: (kind, id) =>
    client.get(kind === 'page' ? encodePath`/pages/${id}` : encodePath`/profiles/${id}`),
  recordImpressions: (postIds) => client.post('/impressions', { postIds }),
});
