import { test as baseTest, expect } from '@playwright/test';

/** Opens the preview, and fails a test that logs an error or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const externalUrls = [];
    const pageErrors = [];
    context.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) externalUrls.push(url.href);
    });
    page.on('websocket', socket => externalUrls.push(socket.url()));
    page.on('pageerror', error => pageErrors.push(error.stack));
    // These include a render failure, and invalid SVG path data, which crashes the app on Android.
    page.on('console', message => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });

    await page.goto(`/?${process.env.PREVIEW_QUERY ?? ''}`);
    await runTest(page);

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
