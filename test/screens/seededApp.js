import { beforeAll, expect, jest } from '@jest/globals';
import { queryClient } from '@levelpitch/frontend/services/cache';
import { createConnections } from '@levelpitch/frontend/services/connections';
import { configure, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const { origin, sessions, ids } = JSON.parse(process.env.SEEDED_WORLD);
export { ids };

export const connections = createConnections(origin);
connections.http.defaults.proxy = false;

// A garbage-collection timer would keep Jest running after the last test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

configure({ asyncUtilTimeout: 30_000 });

// A real server's responses arrive outside `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const waitUntilLoaded = () =>
  waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(screen.queryAllByText(/./).length).toBeGreaterThan(0);
  });

/** Opens `url` against the real server, as the test login `login` or signed out if it is null. */
export async function openScreen(login, url) {
  const rendering = renderApp(connections, login && sessions[login], url);
  // `renderRouter` installs fake timers, under which a real request would time out.
  jest.useRealTimers();
  const app = await rendering;
  await waitUntilLoaded();
  return app;
}
