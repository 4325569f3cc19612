import { mailCode } from '../services/accounts/codes.js';
import { mailEmailChange, mailPasswordChange } from '../services/accounts/securityMail.js';
import { mailPageRequest, mailStanding } from '../services/moderation/mailing.js';
import { checkReadiness, lapseConfirmations } from '../services/alerts/ageing.js';
import { mailMatches, planDailyMail } from '../services/alerts/dailyMail.js';
import { planAlerts, sendAlerts } from '../services/alerts/telling.js';
import { updateApplicantsInBatches } from '../services/applications/openingChanges.js';
import { mailMemberInvitation, notifyInvitedMember } from '../services/members/invitations.js';
import { mailUnreadMessages, planUnreadMail } from '../services/chat/mailing.js';
import { mailNotification } from '../services/notifications/mailing.js';
import { closeExpiredOpenings } from '../services/openings/closing.js';
import { unlockAbandonedJobs } from './abandonedJobs.js';
import { mailContactRequest } from '../services/youth/moderation.js';
import { deleteExpiredData } from './expiredData.js';
import { flushOutbox } from './outbox.js';

/** Each task is called with the context and its payload, and is retried if it throws. */
export const TASKS = {
  checkReadiness,
  closeExpiredOpenings,
  deleteExpiredData,
  flushOutbox,
  lapseConfirmations,
  mailCode,
  mailContactRequest,
  mailEmailChange,
  mailMatches,
  mailMemberInvitation,
  mailNotification,
  mailPageRequest,
  mailPasswordChange,
  mailStanding,
  mailUnreadMessages,
  notifyInvitedMember,
  planAlerts,
  planDailyMail,
  planUnreadMail,
  removeMediaFile: (ctx, { id }) => ctx.mediaFiles.remove(id),
  sendAlerts,
  unlockAbandonedJobs,
  updateApplicantsInBatches,
};
