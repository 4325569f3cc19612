import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import { LOOPBACK } from './network.js';

const LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;
const POLL_MILLISECONDS = 1000;

const anchor = (url) => `<a href="${url}" target="_blank" rel="noreferrer">${url}</a>`;

// Splitting on a captured pattern puts the links at the odd places.
const withLinks = (text) =>
  text
    .split(LINK)
    .map((part, index) => (index % 2 ? anchor(escapeHtml(part)) : escapeHtml(part)))
    .join('');

const card = ({ to, subject = '', text = '', date }) => `
  <article>
    <header>
      <span>To ${escapeHtml(to)}</span>
      <time>${date?.toLocaleTimeString('en-GB') ?? ''}</time>
    </header>
    <h2>${escapeHtml(subject)}</h2>
    <p>${withLinks(text.trim())}</p>
  </article>`;

const EMPTY = `
  <article>
    <h2>No mail yet</h2>
    <p>Sign up in the app or ask for a code. Whatever Levelpitch sends, to any address, appears here.</p>
  </article>`;

const page = (messages) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Mailbox (${messages.length}) · Levelpitch</title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box; margin: 0; }
  :root { color-scheme: dark; }
  body { background: #0b0b0c; color: #f5f5f4; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { display: grid; gap: 14px; max-width: 680px; margin: auto; padding: 32px 16px; }
  h1 { margin-bottom: 6px; font-size: 28px; letter-spacing: -.02em; }
  h1 span, a { color: #ff7a1a; }
  article { display: grid; gap: 8px; padding: 20px; border: 1px solid #2c2c30; border-radius: 18px; background: #151517; }
  header { display: flex; justify-content: space-between; gap: 16px; font-size: 14px; }
  time { flex: none; }
  h2 { font-size: 19px; }
  header, p { color: #a8a8ad; }
  p { white-space: pre-wrap; }
</style>
<main>
  <h1>Levelpitch <span>mailbox</span></h1>
  ${messages.toReversed().map(card).join('') || EMPTY}
</main>
<script>
  setInterval(async () => {
    const answer = await fetch('/count').catch(() => null);
    if (answer && (await answer.json()) !== ${messages.length}) location.reload();
  }, ${POLL_MILLISECONDS});
</script>
</html>`;

/** A page that shows a mailbox's `messages`, newest first. It holds codes, so it stays on loopback. */
export async function startMailboxPage({ messages }, port) {
  const server = createServer((req, res) => {
    res.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' });
    res.end(req.url === '/count' ? String(messages.length) : page(messages));
  }).listen(port, LOOPBACK);
  await once(server, 'listening');

  return {
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
