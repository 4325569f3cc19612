import { getPublicParties } from '../moderation/audit.js';
import { buildExportQueries } from './exportQueries.js';

/** Returns the account's rows by table. Other actors appear as the public sees them. */
export async function exportAccount(ctx, viewer) {
  const rowsByTable = {};
  for (const [table, query] of Object.entries(buildExportQueries(ctx, viewer))) {
    rowsByTable[table] = await ctx.db.many(query);
  }

  const allRows = Object.values(rowsByTable).flat();
  const partyIds = new Set(allRows.flatMap(({ partyId }) => partyId ?? []));
  const parties = await getPublicParties(ctx, [...partyIds]);
  const resolveParty = ({ partyId, ...row }) =>
    partyId === undefined ? row : { ...row, party: parties.get(partyId) ?? null };

  const tables = Object.entries(rowsByTable).map(([table, rows]) => [
    table,
    rows.map(resolveParty),
  ]);
  return {
    exportedAt: ctx.now(),
    ...Object.fromEntries(tables),
    media: rowsByTable.media.map((file) => ({ ...file, url: ctx.mediaUrl(file.id) })),
  };
}
