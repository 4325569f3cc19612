import { v5 as createNameBasedUuid } from 'uuid';

const HANDLE_LENGTH = 8;

/** Names one of an account's actors in a URL. Its id would identify it to whoever is sent that URL. */
export const getActorHandle = (accountId, actorId) =>
  createNameBasedUuid(actorId, accountId).slice(0, HANDLE_LENGTH);

export function addActorHandle(path, handle) {
  if (!handle) return path;
  return `${path}${path.includes('?') ? '&' : '?'}actor=${encodeURIComponent(handle)}`;
}

/** Returns a `path` whose screen acts as `actorId`, whichever actor is active. */
export const addActorParam = (path, accountId, actorId) =>
  addActorHandle(path, getActorHandle(accountId, actorId));
