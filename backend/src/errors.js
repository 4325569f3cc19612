import { Refusal } from '@levelpitch/domain/refusals.js';
import { DatabaseUnavailableError, isMissingReferenceError } from './db/errors.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];

/** Keeps only the message and code of `cause`, whose other properties can hold a person's claims. */
export class IdentityProviderError extends Error {
  constructor(cause) {
    const code = cause.error ?? cause.code ?? cause.cause?.code ?? cause.name;
    super(`Identity provider: ${cause.message} ${JSON.stringify(code)}`);
  }
}

/**
 * Returns the refusal that the client gets for `error`, and logs the error unless it is
 * expected. An exception's own text never reaches the client.
 */
export function reportError(log, error, requestId) {
  if (error instanceof Refusal) return error;
  if (isMissingReferenceError(error)) return new Refusal('not_found');
  if (error instanceof IdentityProviderError) {
    log.warn(`${requestId} ${error.message}`);
    return new Refusal('identity_unavailable');
  }
  if (error instanceof DatabaseUnavailableError || DISK_FULL_CODES.includes(error.code)) {
    log.error(`${requestId} ${error.message}`);
    return new Refusal('unavailable');
  }
  // The stack alone, because other properties, such as PostgreSQL's `detail`, hold users' data.
  log.error(`${requestId} ${error.stack}`);
  return new Refusal('server_fault');
}
