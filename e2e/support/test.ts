import { expect, test as baseTest } from '@playwright/test';

const LOCAL_URL_PATTERN = /^(blob|data):/;

/** Playwright's `test`, which also fails on a console error or a request that leaves the server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !LOCAL_URL_PATTERN.test(url))
        errors.push(`request to ${url}`);
    });
    // Disconnects Metro's sockets, so that editing a file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(page);

    expect(errors).toEqual([]);
  },
});

export { expect };
