import type { Page } from '@playwright/test';

/** The next request that matches `urlPattern` reaches the server, and the page receives a network error. */
export async function dropNextResponse(page: Page, urlPattern: string) {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Holds back all requests that match `urlPattern`, until the returned function is called. */
export async function pauseRequests(page: Page, urlPattern: string) {
  let resumeRequests;
  const resumed = new Promise((resolve) => (resumeRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await resumed;
    await route.continue();
  });
  return resumeRequests;
}
