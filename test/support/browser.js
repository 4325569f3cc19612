import { test as base, expect } from '@playwright/test';
import { startWorld } from './world.js';

export { expect };

export const DESK = { width: 1440, height: 900 };

/** Each test gets a server on an empty database, and fails if a script of a page throws. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async world({}, use) {
    const world = await startWorld();
    await use(world);
    await world.close();
  },

  baseURL: ({ world }, use) => use(world.origin),

  /** Opens a page in a browser of its own, as another person or device. */
  async newDevice({ browser, baseURL }, use) {
    const contexts = [];
    const errors = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context.on('weberror', (event) => errors.push(event.error())));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  page: async ({ newDevice }, use) => use(await newDevice()),
});
