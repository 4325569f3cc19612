import supertest from 'supertest';
import { checkAgainstContract } from './contract.js';

/**
 * An API client whose calls give `{ status, headers, data, meta, error }`. Every response is
 * checked against `docs/openapi.yaml`.
 */
export function createClient(origin, headers = {}) {
  async function call(method, path, fill) {
    const response = await fill(supertest(origin)[method](`/api${path}`).set(headers));
    checkAgainstContract(method, path, response);
    const { status, body } = response;
    return {
      status,
      headers: response.headers,
      ...(Buffer.isBuffer(body) ? { bytes: body } : body),
    };
  }
  const sending = (method) => (path, body) => call(method, path, (request) => request.send(body));

  return {
    get: sending('get'),
    post: sending('post'),
    put: sending('put'),
    patch: sending('patch'),
    delete: sending('delete'),
    upload: (bytes, name = 'photo.jpg') =>
      call('post', '/media', (request) => request.attach('file', bytes, name)),
    download: (url) => sending('get')(url.slice(`${origin}/api`.length)),
    withHeaders: (more) => createClient(origin, { ...headers, ...more }),
    as: (actorId) => createClient(origin, { ...headers, 'X-Acting-As': actorId }),
  };
}

/** The `data` of a call that sets a test up, and so must succeed. */
export async function dataOf(call) {
  const { data, error } = await call;
  if (error) throw new Error(`A set-up call was refused: ${JSON.stringify(error)}`);
  return data;
}
