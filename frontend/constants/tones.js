/** The colour of each verification, application and request status. */
export const STATUS_TONES = {
  pending: 'warning',
  verified: 'good',
  confirmed: 'good',
  shortlisted: 'warning',
  offered: 'good',
  rejected: 'danger',
  declined: 'danger',
};
