export const OPENING_STATUSES = ['draft', 'open', 'closed'];

export const APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'shortlisted',
  'rejected',
  'offered',
  'withdrawn',
];

const DECISIONS = ['shortlisted', 'offered', 'rejected'];

/** The statuses to which the `candidate` or the `page` may move an application. */
export function nextApplicationStatuses(status, party) {
  if (status === 'withdrawn') return [];
  if (party === 'page') return DECISIONS.filter((decision) => decision !== status);
  return status === 'rejected' ? [] : ['withdrawn'];
}

/** Applicants in these statuses have had no final answer. */
export const WAITING_STATUSES = ['submitted', 'viewed', 'shortlisted'];
