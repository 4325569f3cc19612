import { isDeepStrictEqual } from 'node:util';
import { CHECKS } from '@levelpitch/domain/finding/fit.js';
import { getOpeningInput } from '@levelpitch/domain/inputs/opening.js';
import { patched } from '@levelpitch/domain/inputs/patch.js';
import { accept, Refusal } from '@levelpitch/domain/refusals.js';
import { awaitInOrder, transaction } from '../../db/database.js';
import { insert, sql, update } from '../../db/sql.js';
import { requireConfirmedEmail } from '../accounts/viewer.js';
import { emitHiringChange } from '../applications/events.js';
import { updateApplicants } from '../applications/openingChanges.js';
import { requireMember } from '../pages/reading.js';
import { lockPage } from '../pages/revise.js';
import { getOpening, getOwnOpeningPageId, reachOpening } from './reading.js';
import { writeOpening } from './store.js';

const NEXT_STATUS = { draft: 'open', open: 'closed', closed: 'open' };
const UNWRITTEN = { status: 'draft', publishedAt: null };

function columnsOf(ctx, viewer, stored, input) {
  const values = accept(getOpeningInput(ctx.now()), input);
  if (![stored.status, NEXT_STATUS[stored.status]].includes(values.status))
    throw new Refusal('status_not_allowed');
  if (values.status === 'draft') return values;

  requireConfirmedEmail(viewer);
  // Reopening keeps the first date, or it would be a way to the top of the list.
  return { ...values, publishedAt: stored.publishedAt ?? ctx.now() };
}

export function createOpening(ctx, viewer, pageId, input) {
  return transaction(ctx, async (ctx) => {
    const [page] = await awaitInOrder([lockPage(ctx, pageId), requireMember(ctx, viewer, pageId)]);
    const row = { pageId, ...columnsOf(ctx, viewer, UNWRITTEN, input), createdAt: ctx.now() };
    const { id } = await writeOpening(ctx, page, insert('openings', row));
    const [opening] = await Promise.all([
      getOpening(ctx, viewer, id),
      emitHiringChange(ctx, pageId),
    ]);
    return opening;
  });
}

const changesFit = (stored, edited) =>
  CHECKS.some(({ demand }) => !isDeepStrictEqual(stored[demand], edited[demand]));

export async function updateOpening(ctx, viewer, id, patch) {
  const pageId = await getOwnOpeningPageId(ctx, viewer, id);

  return transaction(ctx, async (ctx) => {
    const [page, stored, isMarkedOpen] = await Promise.all([
      lockPage(ctx, pageId),
      reachOpening(ctx, viewer, id),
      // `stored.status` is already 'closed' after the closing date, before anyone is notified.
      ctx.db.one(sql`SELECT FROM openings WHERE id = ${id} AND status = 'open'`),
    ]);
    const columns = columnsOf(ctx, viewer, stored, patched(stored, patch));
    const closedAt = isMarkedOpen && columns.status === 'closed' ? ctx.now() : null;
    const change = { openingId: id, pageId, closedAt, affectsFit: changesFit(stored, columns) };
    await writeOpening(ctx, page, update('openings', id, columns));
    const [opening] = await Promise.all([
      getOpening(ctx, viewer, id),
      updateApplicants(ctx, change),
    ]);
    return opening;
  });
}

export async function deleteDraft(ctx, viewer, id) {
  const pageId = await getOwnOpeningPageId(ctx, viewer, id);
  const deleted = await ctx.db.one(
    sql`DELETE FROM openings WHERE id = ${id} AND status = 'draft' RETURNING id`,
  );
  if (!deleted) throw new Refusal('status_not_allowed');
  await emitHiringChange(ctx, pageId);
}
