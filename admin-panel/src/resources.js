import { get } from './api.js';
import { redraw } from './screen.js';
import { currentSession } from './session.js';

const held = new Map();

async function readPages(path, query, count) {
  const { data, meta } = await get(`${path}?${new URLSearchParams(query)}`);
  const cursor = meta?.nextCursor;
  if (count === 1 || !cursor) return { data, hasMore: Boolean(cursor) };
  const rest = await readPages(path, { ...query, cursor }, count - 1);
  return { ...rest, data: [...data, ...rest.data] };
}

function createResource(path, query) {
  let pages = 1;
  let latest;

  const resource = {
    async load() {
      const reading = readPages(path, query, pages).catch((error) => ({ error }));
      latest = reading;
      Object.assign(resource, { loading: true, error: null });
      const result = await reading;
      // A slow old answer never replaces a newer one.
      if (reading !== latest) return;
      Object.assign(resource, { loading: false }, result);
      redraw();
    },
    retry() {
      resource.load();
      redraw();
    },
    more() {
      if (resource.loading) return;
      pages += 1;
      resource.retry();
    },
  };
  resource.load();
  return resource;
}

/** What the API has at `path`, as `{ data?, error?, loading, hasMore }`. The first use loads it. */
export function resourceAt(path, query = {}) {
  const key = JSON.stringify([path, query]);
  if (!held.has(key)) held.set(key, createResource(path, query));
  return held.get(key);
}

export const overview = () => resourceAt('/overview');

/** Reads everything on screen again, and leaves the old in view meanwhile. */
export const refresh = () => Promise.all([...held.values()].map(({ load }) => load()));

/** The overview stays, because the sidebar's counts come from it. */
export function forgetView() {
  for (const [key, resource] of held) if (resource !== overview()) held.delete(key);
  refresh();
}

/**
 * Updates the queue counts when the tab is shown, and retries failed loads on reconnecting. A loaded
 * list is left as it is, so that a case cannot change while a moderator checks it in another tab.
 */
export function startAutoReload() {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && currentSession()) overview().load();
  });
  addEventListener('offline', redraw);
  addEventListener('online', () => {
    for (const resource of held.values()) if (resource.error) resource.load();
    redraw();
  });
}
