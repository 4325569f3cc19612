import { DAY } from './time.js';

export const MEMBER_ROLES = ['member', 'admin'];
export const MEMBER_INVITATION_DAYS = 14;
export const MEMBER_INVITATION_LIFETIME = MEMBER_INVITATION_DAYS * DAY;

/** The default is first. */
export const APPLICANT_SORTS = ['newest', 'fit'];

export const MIN_APPLICATIONS_FOR_ANSWER_RATE = 5;
