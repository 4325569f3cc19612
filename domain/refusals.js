import { check } from './inputs/check.js';

/** Every way the server says no: its HTTP status and English text. The app translates the code. */
export const REFUSALS = {
  invalid_input: [400, 'Some fields need another look'],
  unreadable_request: [400, 'The request could not be read'],
  signed_out: [401, 'Sign in to continue'],
  wrong_credentials: [401, 'Wrong e-mail or password'],
  suspended: [403, 'This account is suspended'],
  email_unconfirmed: [403, 'Confirm your e-mail first'],
  not_yours: [403, 'Only its owner can do this'],
  unknown_actor: [403, 'This account cannot act as that profile or page'],
  admins_only: [403, 'Only an admin of the page can do this'],
  profile_needed: [403, 'Create a profile or page first'],
  not_oneself: [403, 'This cannot be done for oneself'],
  verified_pages_only: [403, 'Only a verified page can do this'],
  verified_clubs_only: [403, 'Only a verified club can confirm a level'],
  profile_unverified: [403, 'Only a verified profile can be unlocked'],
  own_profile_unverified: [403, 'Verify this profile first'],
  unlock_revoked: [403, 'This person has revoked the unlock'],
  identity_unchecked: [403, 'Pass the identity check first'],
  moderators_only: [403, 'Only a moderator can do this'],
  own_case: [403, 'Another moderator must decide this'],
  hidden_from_page: [403, 'This profile is hidden from that page'],
  status_not_allowed: [403, 'The status cannot be changed to that'],
  edit_window_closed: [403, 'Posts and comments can be edited for ten minutes only'],
  wrong_password: [403, 'Wrong password'],
  representative_needed: [403, 'A youth profile must be represented by a profile, not a page'],
  academy_unverified: [403, 'Only a member of a verified club can act as its academy'],
  youth_not_messageable: [403, 'A youth profile cannot be messaged; request contact instead'],
  not_found: [404, 'Not found'],
  contact_pending: [409, 'A contact request for this youth profile is already pending'],
  contact_accepted: [409, 'A contact request for this youth profile was already accepted'],
  contact_declined: [409, 'A contact request for this youth profile was declined recently'],
  contact_stopped: [409, 'A moderator stopped the contact request for this youth profile'],
  already_asked: [409, 'A club has already been asked about this entry'],
  already_answered: [409, 'This request has already been answered'],
  already_verified: [409, 'Already verified'],
  already_requested: [409, 'Verification has already been requested'],
  already_decided: [409, 'This has already been decided'],
  request_outdated: [409, 'The page has changed, and that request no longer stands'],
  email_taken: [409, 'This e-mail already has an account'],
  already_invited: [409, 'This person has already been invited to this opening'],
  already_member: [409, 'This address already belongs to a member'],
  last_admin: [409, 'A page must keep at least one admin'],
  already_applied: [409, 'Already applied'],
  already_saved: [409, 'Another request was already saved with this Idempotency-Key'],
  too_large: [413, 'The request is over the size limit'],
  above_club_level: [422, 'A club cannot confirm a level above its own'],
  level_needed: [422, 'Give the club a level first'],
  opening_closed: [422, 'This opening is closed'],
  recipient_deleted: [422, 'The other side of this conversation has been deleted'],
  nothing_to_reveal: [422, 'Only a profile can reveal its identity'],
  limit_reached: [422, 'No more of these can be added'],
  too_many_sign_ins: [429, 'Too many failed sign-ins'],
  too_many_passwords: [429, 'Too many wrong passwords'],
  too_many_codes: [429, 'Too many codes were asked for'],
  too_many_sign_ups: [429, 'Too many sign-ups from this network'],
  too_many_today: [429, 'Too many of these were sent today'],
  too_many_conversations: [429, 'Too many conversations were started today'],
  too_many_requests: [429, 'Too many requests'],
  server_fault: [500, 'Something went wrong on our side'],
  identity_unavailable: [503, 'The identity check is unavailable for a moment'],
  unavailable: [503, 'The service is unavailable for a moment'],
};

/** An expected "no", safe to show. `details` may name the `fields` at fault or a `limit`. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    Object.assign(this, { code, status, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const invalidField = (field, code, limit) =>
  new Refusal('invalid_input', { fields: { [field]: { code, limit } } });

/** The cleaned input, or a refusal that names each field at fault. */
export function accept(schema, input) {
  const { data, fields } = check(schema, input ?? {});
  if (fields) throw new Refusal('invalid_input', { fields });
  return data;
}

export function found(value) {
  if (!value) throw new Refusal('not_found');
  return value;
}

/** Refuses to add an item to a collection that already holds `count` of its `limit`. */
export function requireBelowLimit(count, limit) {
  if (count >= limit) throw new Refusal('limit_reached', { limit });
}
