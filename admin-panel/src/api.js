import { SECOND, t } from './libraries.js';
import { currentSession, dropSession, keepSession } from './session.js';

const TIMEOUT = 15 * SECOND;
const ENDS_SESSION = ['signed_out', 'moderators_only'];

/** Gives `{ data, meta }`, or throws the server's `{ code, fields? }`. */
async function call(method, path, body, token = currentSession()?.token) {
  const answer = await fetch(`/api${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT),
  })
    .then((response) => response.json())
    .catch(() => ({ error: { code: navigator.onLine ? 'unreachable' : 'offline' } }));

  if (!answer.error) return answer;
  if (ENDS_SESSION.includes(answer.error.code)) dropSession();
  throw answer.error;
}

export const get = (path) => call('GET', `/admin${path}`);
export const post = (path, body) => call('POST', `/admin${path}`, body);

export const errorText = (error) => t([`errors.${error.code}`, 'errors.other'], { replace: error });

export async function signIn(credentials) {
  const { token, account } = (await call('POST', '/auth/login', credentials)).data;
  if (account.moderator) return keepSession({ token, email: account.email });
  await call('POST', '/auth/logout', {}, token);
  throw { code: 'moderators_only' };
}

export const signOut = () => call('POST', '/auth/logout').then(dropSession, dropSession);
