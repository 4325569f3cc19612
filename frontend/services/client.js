import { onlineManager } from '@tanstack/react-query';
import { useConnection } from '../store/connection';

const UNREACHABLE_CODES = ['offline', 'timeout', 'unavailable'];

/** `code` is a key of `errors.json`. `status` is undefined if no response was received. */
export class ApiError extends Error {
  constructor({ code, message, ...details }, status) {
    super(code);
    Object.assign(this, { code, status, details });
  }
}

/** True for a 4xx response of the API, not of a proxy, other than rate limiting. */
export const isClientError = (error) =>
  error?.status >= 400 && error.status < 429 && error.code !== 'unavailable';

function toApiError({ response, code, config }, elapsedTime) {
  if (response)
    return new ApiError(response.data?.error ?? { code: 'unavailable' }, response.status);
  // Android reports a timeout as an ordinary network error.
  const hasTimedOut =
    code === 'ETIMEDOUT' || (config?.timeout > 0 && elapsedTime >= config.timeout);
  return new ApiError({ code: hasTimedOut ? 'timeout' : 'offline' });
}

/** Template tag that URL-encodes each value, so that an id from a link cannot alter the route. */
export const encodePath = (parts, ...values) =>
  String.raw(parts, ...values.map(encodeURIComponent));

const serializeQuery = (query = {}) =>
  Object.fromEntries(
    Object.entries(query).map(([name, value]) => [name, value?.toString() || undefined]),
  );

/**
 * Creates the HTTP client with a fixed `token` and `actorId`, so that a pending call is never sent
 * with a later session's credentials.
 */
export function createClient(http, { token, actorId, onError }) {
  const headers = { Authorization: token && `Bearer ${token}`, 'X-Acting-As': actorId };

  async function sendRequest(request) {
    if (!onlineManager.isOnline()) throw new ApiError({ code: 'offline' });
    const startTime = Date.now();
    try {
      const response = await http.request({
        ...request,
        headers: { ...headers, ...request.headers },
      });
      useConnection.setState({ isApiReachable: true });
      return response.data;
    } catch (error) {
      const apiError = toApiError(error, Date.now() - startTime);
      if (!request.signal?.aborted) {
        useConnection.setState({ isApiReachable: !UNREACHABLE_CODES.includes(apiError.code) });
      }
      onError(apiError);
      throw apiError;
    }
  }

  const list = (url, query) => sendRequest({ url, params: serializeQuery(query) });
  const createWriteMethod = (method) => async (url, data, options) =>
    (await sendRequest({ method, url, data, ...options })).data;
  const post = createWriteMethod('post');

  return {
    list,
    get: async (url, query) => (await list(url, query)).data,
    post,
    create: (url, data, idempotencyKey) =>
      post(url, data, { headers: { 'Idempotency-Key': idempotencyKey } }),
    put: createWriteMethod('put'),
    patch: createWriteMethod('patch'),
    delete: createWriteMethod('delete'),
  };
}
