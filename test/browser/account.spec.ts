import type { Page } from '@playwright/test';
import { purgeDueAccounts } from '../../server/src/account/purge';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { continueButton, expectSignedIn, passProvider } from './signIn';

const DAY_MS = 86_400_000;
const CACHED_TITLE = 'Cached conversation title';

async function readDeviceStorage(page: Page) {
  return page.evaluate(async () => {
    const awaitResult = (request: IDBRequest) =>
      new Promise<any>(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const values = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database: IDBDatabase = await awaitResult(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        values.push(
          await awaitResult(
            database.transaction(store).objectStore(store).getAll(),
          ),
        );
      }
      database.close();
    }
    return JSON.stringify(values);
  });
}

test.beforeEach(async ({ page, account }) => {
  await account.post('/conversations', { title: CACHED_TITLE });
  await expect.poll(() => readDeviceStorage(page)).toContain(CACHED_TITLE);
});

test('Acceptance check 12: Data deletion', async ({
  page,
  account,
  openDevice,
}) => {
  const secondPage = await openDevice();
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  const deleteButton = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete my data' });
  await expect(deleteButton).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await deleteButton.click();

  for (const devicePage of [page, secondPage]) {
    await expect(continueButton(devicePage)).toBeVisible();
    await expect
      .poll(() => readDeviceStorage(devicePage))
      .not.toContain(CACHED_TITLE);
  }
  await continueButton(page).click();
  await passProvider(page, account.email);
  await expect(page.getByText('Deletion requested')).toBeVisible();
  await expectAccessible(page);
});

test('a device that was offline until after the purge wipes its cache', async ({
  page,
  account,
  server,
}) => {
  await page.goto('about:blank');
  await account.post('/me/deletion', { confirm: 'DELETE' });
  server.clock.advance(7 * DAY_MS);
  await purgeDueAccounts(server.context);
  await page.goto('/app/');
  await expect(continueButton(page)).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(CACHED_TITLE);
});

test('signing in after the purge shows the done status once', async ({
  page,
  account,
  server,
}) => {
  await account.post('/me/deletion', { confirm: 'DELETE' });
  server.clock.advance(7 * DAY_MS);
  await purgeDueAccounts(server.context);
  await continueButton(page).click();
  await passProvider(page, account.email);
  await expect(page.getByText('Deletion done')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expectSignedIn(page);
  await page.reload();
  await expect(page.getByText('No conversations yet').first()).toBeVisible();
});

test('revoking another device signs it out and wipes its cache', async ({
  page,
  account,
  openDevice,
}) => {
  await account.delete(`/devices/${account.deviceId}`);
  const secondPage = await openDevice();
  await secondPage.goto('/app/settings/devices');
  const revokeButton = secondPage.getByRole('button', {
    name: 'Sign out Web browser',
    exact: true,
  });
  await revokeButton.click();
  await secondPage
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(revokeButton).toHaveCount(0);
  await expect(continueButton(page)).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(CACHED_TITLE);
});
