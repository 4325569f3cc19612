import escapeHtml from 'escape-html';

// Unlike Levelpitch on purpose: a real check happens on another company's site.
const page = (content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Identity check</title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box; margin: 0; }
  body { min-height: 100dvh; display: grid; place-items: center; padding: 16px;
    background: #eef2f7; color: #14213d; font: 16px/1.5 system-ui, sans-serif; }
  main, form { display: grid; gap: 16px; }
  main { width: min(100%, 420px); padding: 28px 24px; border-radius: 16px; background: #fff;
    box-shadow: 0 12px 40px #14213d1f; }
  h1 { font-size: 26px; line-height: 1.2; }
  p { color: #4a5670; }
  small { color: #1d4ed8; font-weight: 700; letter-spacing: .08em; text-transform: uppercase; }
  label { display: grid; gap: 6px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 14px; border: 1px solid #76819a;
    border-radius: 10px; background: #fff; color: inherit; font: inherit; }
  input { font-weight: 400; }
  button { font-weight: 700; cursor: pointer; }
  button[value=pass] { border-color: #1d4ed8; background: #1d4ed8; color: #fff; }
  :focus-visible { outline: 2px solid #1d4ed8; outline-offset: 2px; }
  footer { display: flex; gap: 12px; margin-top: 8px; }
</style>
<main>
  <small>Stand-in provider</small>
  ${content}
</main>
</html>`;

export const CHECK_PAGE = page(`
  <h1>Identity check</h1>
  <p>A real provider would ask for a document here. This one believes whatever you type.</p>
  <form method="post">
    <label>Full name <input name="name" autocomplete="name" value="Alex Moreno" required></label>
    <label>Date of birth <input name="birthdate" type="date" value="1994-05-17" required></label>
    <footer>
      <button name="result" value="pass">Pass</button>
      <button name="result" value="fail" formnovalidate>Fail</button>
    </footer>
  </form>`);

export const faultPage = (reason) =>
  page(`
  <h1>This check cannot go on</h1>
  <p>Go back to Levelpitch and start it again (${escapeHtml(reason)}).</p>`);
