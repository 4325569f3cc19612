import { encodePath } from './client';

/** The routes that need no account. */
export const createSharingService = (client) => ({
  getOpening: (id) => client.get(encodePath`/public/openings/${id}`),
  getClub: (id) => client.get(encodePath`/public/pages/${id}`),
  listClubOpenings: (id, query) => client.list(encodePath`/public/pages/${id}/openings`, query),
});
