const STORAGE_KEY = 'levelpitch.desk.session';

/** `{ token, email }`, or null when signed out. */
export const currentSession = () => JSON.parse(localStorage.getItem(STORAGE_KEY));

export const keepSession = (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session));

/** Reloads, so that nothing the last moderator read stays in memory. */
export function dropSession() {
  localStorage.removeItem(STORAGE_KEY);
  location.reload();
}
