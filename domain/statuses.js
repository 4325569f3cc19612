export const OPENING_STATUSES = ['draft', 'open', 'closed'];

export const APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'shortlisted',
  'rejected',
  'offered',
  'withdrawn',
];

/** The statuses that a page can set. */
export const DECISION_STATUSES = ['shortlisted', 'offered', 'rejected'];

export const UNDECIDED_STATUSES = ['submitted', 'viewed'];

/** Whether `side` (`candidate` or `page`) may set `newStatus`. Repeating one's own change is allowed. */
export function isStatusAllowed(currentStatus, newStatus, side) {
  if (side === 'page')
    return currentStatus !== 'withdrawn' && DECISION_STATUSES.includes(newStatus);
  return currentStatus !== 'rejected' && newStatus === 'withdrawn';
}

export const getNextStatuses = (currentStatus, side) =>
  [...DECISION_STATUSES, 'withdrawn'].filter(
    (status) => status !== currentStatus && isStatusAllowed(currentStatus, status, side),
  );

/** Applicants in these statuses have had no final answer. */
export const WAITING_STATUSES = ['submitted', 'viewed', 'shortlisted'];
