import { test as baseTest, expect } from '@playwright/test';

import { getMediaDirectory, LOOPBACK_HOST } from '../../../dev/environment';
import { LocalBackend } from '../../../dev/LocalBackend';
import { DEV_PROJECT_ID } from '../../../dev/ports';

export { expect };

/**
 * The Firestore SDK requests this after a failed connection, but only where `Image` is a global: in
 * a browser, and not on a phone. Chromium cannot resolve the host; see `getChromiumOptions`.
 */
const BROWSER_SDK_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

export const test = baseTest.extend({
  /** The production handlers in this process, on the same emulators and media as the app. For arranging data. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
  backend: async ({}, provide) => provide(new LocalBackend(DEV_PROJECT_ID, getMediaDirectory())),

  /**
   * Opens the app on a fresh phone, signed in if `userId` is given. The test fails if the app
   * throws, or contacts any host other than its own backend.
   */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];
    const foreignUrls = [];
    await provide(async (userId, { path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      context.on('request', (request) => {
        const { protocol, hostname, href } = new URL(request.url());
        if (href.startsWith(BROWSER_SDK_PROBE_URL)) return;
        if (protocol.startsWith('http') && hostname !== LOOPBACK_HOST) foreignUrls.push(href);
      });
      const page = await context.newPage();
      await page.goto(path);
      if (userId) await page.evaluate((uid) => window.signInAs(uid), userId);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});
