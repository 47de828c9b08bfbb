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
