import type { Page } from '@playwright/test';

/** Resolves when the app is precached, so that `page` can reload offline. */
export async function waitForServiceWorker(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}
