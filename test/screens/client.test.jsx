import { afterEach, expect, jest, test } from '@jest/globals';
import { createClient } from '@levelpitch/frontend/services/client';

const TIMEOUT = 15_000;

afterEach(() => jest.useRealTimers());

test.each([
  [TIMEOUT, 'timeout'],
  [TIMEOUT - 1, 'offline'],
])('a network error after %d ms has the code %s', async (elapsedTime, expectedCode) => {
  jest.useFakeTimers();
  async function request() {
    jest.advanceTimersByTime(elapsedTime);
    throw { code: 'ERR_NETWORK', config: { timeout: TIMEOUT } };
  }
  const client = createClient({ request }, { onError() {} });

  await expect(client.get('/account')).rejects.toMatchObject({ code: expectedCode });
});
