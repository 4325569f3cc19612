/** Delays the requests of `page` that match `url` until `release` is called. */
export async function holdRequests(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let onRequest;
  const requested = new Promise((resolve) => (onRequest = resolve));

  await page.route(url, async (route) => {
    onRequest();
    await released;
    await route.continue();
  });
  return { release, waitForRequest: () => requested };
}
