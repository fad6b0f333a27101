import type { Page } from '@playwright/test';

/** Resolves when the app is precached, so that `page` can reload offline. */
export async function waitForServiceWorker(page: Page) {
  // Not `controller`: a page that was loading during activation stays uncontrolled.
  const registration = await page.evaluateHandle(
    () => navigator.serviceWorker.ready,
  );
  await page.waitForFunction(
    ({ active }) => active?.state === 'activated',
    registration,
  );
}
