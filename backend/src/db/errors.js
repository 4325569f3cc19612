import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
// SQLSTATE codes, or their two-character classes, after which a retry on a new connection can work.
const TRANSIENT_CODES = [
  '08', // connection_exception
  '0A000', // feature_not_supported: a migration changed the columns of a prepared statement
  '25006', // read_only_sql_transaction: the server became a standby
  DEADLOCK_DETECTED,
  '53', // insufficient_resources
  '57', // operator_intervention, which includes statement_timeout
];
const DATA_EXCEPTION_CLASS = '22';

/** The database could not run a statement now. The same statement may succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause) {
    super(`Database unavailable: ${cause.message || cause.code}`, { cause });
  }
}

function isTransient(error) {
  // The driver throws a TypeError for a bad parameter. Its other errors are connection failures.
  if (!(error instanceof pg.DatabaseError)) return !(error instanceof TypeError);
  return error.severity === 'FATAL' || TRANSIENT_CODES.some((code) => error.code.startsWith(code));
}

/** Rethrows an error of the driver in a form that is safe to log. */
export function throwDatabaseError(error) {
  if (isTransient(error)) throw new DatabaseUnavailableError(error);
  if (error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    // The message of a data exception quotes the value, which can be a user's text.
    throw new Error(`PostgreSQL data exception ${error.code} in ${error.routine}`);
  }
  throw error;
}

/** After a TypeError for a bad parameter, pg has closed the prepared statement but still uses it. */
export const isConnectionUnusable = (error) =>
  error instanceof DatabaseUnavailableError || error instanceof TypeError;

export const isDeadlockError = (error) => error.cause?.code === DEADLOCK_DETECTED;

const UNIQUE_VIOLATION = '23505';

export const isUniqueViolation = ({ code }) => code === UNIQUE_VIOLATION;

const FOREIGN_KEY_VIOLATION = '23503';

/**
 * Services read a row before they reference it, so this means it was deleted in between. A `DELETE`
 * that a foreign key blocks has the same code, but is a server fault.
 */
export const isMissingReferenceError = ({ code, message }) =>
  code === FOREIGN_KEY_VIOLATION && message.startsWith('insert or update');
