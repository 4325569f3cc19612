import { LOGINS } from '../../logins.js';

/** The profile or page of each test login that exists so far, by its key in `LOGINS`. */
export function findLogins({ people, pages }) {
  const actors = [...people, ...pages];
  const logins = Object.entries(LOGINS).map(([key, { email }]) => [
    key,
    actors.find(({ viewer }) => viewer.email === email),
  ]);
  return { logins: Object.fromEntries(logins.filter(([, actor]) => actor)) };
}
