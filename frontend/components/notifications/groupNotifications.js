import { isSameDay } from '../../hooks/useTimeLabels';

// Each of these leads to a different conversation, so none may hide behind another.
const UNGROUPED_KINDS = ['message_received'];

const getGroupKey = ({ id, kind, actorId, createdAt }) =>
  UNGROUPED_KINDS.includes(kind) ? id : [new Date(createdAt).toDateString(), kind, actorId].join();

/** Groups `notifications`, which are newest first, by day, kind and recipient. */
export function groupNotifications(notifications) {
  const membersByKey = new Map();
  for (const notification of notifications) {
    const key = getGroupKey(notification);
    membersByKey.set(key, [...(membersByKey.get(key) ?? []), notification]);
  }
  const groups = [...membersByKey].map(([id, [newest, ...similar]]) => ({ id, newest, similar }));
  return groups.map((group, index) => ({
    ...group,
    startsDay:
      index === 0 || !isSameDay(group.newest.createdAt, groups[index - 1].newest.createdAt),
  }));
}
