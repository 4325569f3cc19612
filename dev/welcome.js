import { styleText } from 'node:util';
import { LOGINS, PASSWORD } from './logins.js';

const NOT_SEEDED = `The seed did not make this database, so it was left as it is.
For the test logins, name a new one in DATABASE_URL.`;

function table(title, rows) {
  const width = Math.max(...rows.map(([label]) => label.length));
  const lines = rows.map(([label, value]) => `  ${label.padEnd(width)}   ${value}`);
  return [styleText('bold', title), ...lines].join('\n');
}

export function welcome({ urls, lan, seeded, built }) {
  const title = built
    ? 'Levelpitch is running'
    : 'Levelpitch is running, but the app does not build. Fix the fault above and reload.';
  const addresses = table(title, [
    ['App', urls.app],
    ...(lan ? [['In Expo Go', urls.app.replace('http', 'exp')]] : []),
    ['Mailbox', urls.mailbox],
    ['Moderators’ desk', `${urls.api}/admin`],
    ['API', `${urls.api}/api`],
  ]);
  const logins = table(
    `Test logins, all with the password ${PASSWORD}`,
    Object.values(LOGINS).map(({ email, who }) => [email, who]),
  );
  return `\n${addresses}\n\n${seeded ? logins : NOT_SEEDED}\n\nCtrl-C stops it all.\n`;
}
