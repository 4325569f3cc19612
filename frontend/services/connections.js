import { SECOND } from '@levelpitch/domain/time.js';
import { create } from 'axios';

const REQUEST_TIMEOUT = 15 * SECOND;

/** Creates the network clients for the server at `origin`. */
export const createConnections = (origin) => ({
  http: create({
    baseURL: `${origin}/api`,
    timeout: REQUEST_TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  }),
});
