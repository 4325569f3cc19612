import { update } from '@levelpitch/backend/src/db/sql.js';
import { revisePage } from '@levelpitch/backend/src/services/pages/revise.js';

/** Changes a page's badge without a request or a moderator. */
export const setVerificationStatus = (ctx, id, verificationStatus) =>
  revisePage(ctx, id, (ctx) => ctx.db.run(update('pages', id, { verificationStatus })));
