import { mailCode } from '../services/accounts/codes.js';
import { mailPageRequest, mailStanding } from '../services/moderation/mailing.js';
import { mailNotification } from '../services/notifications/mailing.js';
import { closeExpiredOpenings } from '../services/openings/closing.js';
import { sweep } from './sweep.js';

/** Each task is called with the context and its payload, and is retried if it throws. */
export const TASKS = {
  closeExpiredOpenings,
  mailCode,
  mailNotification,
  mailPageRequest,
  mailStanding,
  removeMediaFile: (ctx, { id }) => ctx.mediaFiles.remove(id),
  sweep,
};

/** Cron patterns, in UTC. A run happens once, however many processes there are. */
export const SCHEDULE = {
  closeExpiredOpenings: '0 * * * *',
  sweep: '30 * * * *',
};
