import { update } from '../../db/sql.js';
import { revisePage } from './revise.js';

/** The one place that gives a page its badge or takes it away. It holds only with a checked admin. */
export const setVerificationStatus = (ctx, id, verificationStatus) =>
  revisePage(ctx, id, (ctx) => ctx.db.run(update('pages', id, { verificationStatus })));
