import pg from 'pg';

const UNREACHABLE = /^(ECONN|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|E(HOST|NET)UNREACH|57P03)/;
const REFUSED = '28000';
const WRONG_PASSWORD = '28P01';
const NOT_ALLOWED = '42501';
const IN_USE = '55006';

export const EXAMPLE =
  '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/levelpitch_dev npm run dev';

/** What to do about an error from the server at `url`, as lines; nothing if it is not a usual one. */
export function databaseAdvice({ code = '', message, syscall }, url) {
  const { host, port, user, database } = new pg.Client(url);

  if (syscall === 'connect' || UNREACHABLE.test(code)) {
    return [
      `PostgreSQL does not answer at ${host}:${port}. Install it if need be, and start it:`,
      '  Debian, Ubuntu   sudo apt install postgresql && sudo service postgresql start',
      '  Homebrew         brew install postgresql@17 && brew services start postgresql@17',
      '  Postgres.app     open it and press Start',
      'Or name another server:',
      EXAMPLE,
    ];
  }
  // With no password to send, the driver gives up by itself, with no code.
  if (code === WRONG_PASSWORD || message.startsWith('SASL')) {
    return [`PostgreSQL wants the right password for "${user}". Put it in the address:`, EXAMPLE];
  }
  if (code === REFUSED) {
    return [
      `PostgreSQL does not let "${user}" in: ${message}.`,
      'On a new server, give yourself a role (with Homebrew or Postgres.app, leave out the sudo part):',
      `  sudo -u postgres createuser --createdb ${user}`,
      'Or name a role that it has:',
      EXAMPLE,
    ];
  }
  if (code === NOT_ALLOWED) {
    return [
      `"${user}" may not set up the database "${database}": ${message}.`,
      'Let the role create databases, and name one in DATABASE_URL that is new or its own:',
      `  sudo -u postgres psql -c 'ALTER ROLE ${pg.escapeIdentifier(user)} CREATEDB'`,
    ];
  }
  if (code === IN_USE) {
    return [
      `The database "${database}" cannot be seeded afresh while it is in use.`,
      'Stop any other Levelpitch and close any psql that has it open.',
    ];
  }
  return undefined;
}
