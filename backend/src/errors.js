import { Refusal } from '@levelpitch/domain/refusals.js';
import { DatabaseUnavailableError, isMissingReferenceError } from './db/errors.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];

/**
 * Returns the refusal that the client gets for `error`, and logs the error unless it is
 * expected. An exception's own text never reaches the client.
 */
export function reportError(log, error, requestId) {
  if (error instanceof Refusal) return error;
  if (isMissingReferenceError(error)) return new Refusal('not_found');
  if (error instanceof DatabaseUnavailableError || DISK_FULL_CODES.includes(error.code)) {
    log.error(`${requestId} ${error.message}`);
    return new Refusal('unavailable');
  }
  // The stack alone, because other properties, such as PostgreSQL's `detail`, hold users' data.
  log.error(`${requestId} ${error.stack}`);
  return new Refusal('server_fault');
}
