import { expect } from '@playwright/test';

/** Returns a function that waits until `page` has no pending API request and no skeleton. */
export function trackLoading(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (['xhr', 'fetch', 'script'].includes(request.resourceType())) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  async function isLoaded() {
    const wasIdle = pendingRequests.size === 0;
    const hasContent = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      // Without a timeout, the browser may postpone an idle callback indefinitely.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
      const isShown = (selector) =>
        [...document.querySelectorAll(selector)].some((element) => element.checkVisibility());
      return isShown('main') && !isShown('[role=progressbar]:not([aria-valuenow])');
    });
    return wasIdle && hasContent && pendingRequests.size === 0;
  }
  return () => expect.poll(isLoaded, { intervals: [25] }).toBe(true);
}

/** Navigates as the browser's Forward button does, without reloading the app. */
export const navigateInApp = (page, url) =>
  page.evaluate((href) => {
    history.pushState(null, '', href);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
