import Bowser from 'bowser';
import { listNewestFirst } from '../../db/paging.js';
import { sql } from '../../db/sql.js';

const MAX_USER_AGENT_LENGTH = 300;
// Bowser reports every unrecognized Android client, the app included, as `BROWSER_MAP.android`.
const KNOWN_BROWSERS = Object.values(Bowser.BROWSER_MAP).filter(
  (name) => name !== Bowser.BROWSER_MAP.android,
);

/** Returns known names only, so that a client cannot put its own text in the device list. */
export function parseUserAgent(userAgent) {
  if (!userAgent) return { browser: null, operatingSystem: null };
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  const isKnownBrowser = KNOWN_BROWSERS.includes(browser.name);
  return { browser: isKnownBrowser ? browser.name : null, operatingSystem: os.name ?? null };
}

export async function listSessions(ctx, { accountId, sessionId }, paging) {
  const sessions = sql`
    SELECT id, browser, operating_system, created_at, id = ${sessionId} AS current, created_at AS sort_at
    FROM sessions WHERE account_id = ${accountId} AND expires_at > ${ctx.now()}`;
  const { rows, meta } = await listNewestFirst(ctx, sessions, paging);
  return { data: rows.map(({ sortAt, ...session }) => session), meta };
}
