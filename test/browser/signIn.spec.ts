import type { Page } from '@playwright/test';
import { endSessions } from '../../server/src/auth/sessions';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import {
  askForCode,
  continueButton,
  enterCode,
  expectSignedIn,
  freshAddress,
  passProvider,
  readCode,
  signIn,
} from './signIn';

const HOUR_MS = 3_600_000;

test.use({ serviceWorkers: 'allow' });

function getRetryButton(page: Page) {
  return page.getByRole('button', { name: 'Retry' });
}

async function openProviderPage(page: Page, appPath = '/app/') {
  await page.goto(appPath);
  await continueButton(page).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the sign-in pages meet WCAG AA in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/app/');
    await expect(continueButton(page)).toBeVisible();
    await expectAccessible(page);

    await continueButton(page).click();
    await askForCode(page, freshAddress());
    await enterCode(page, '1234');
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);
  });
}

test('the correct code is accepted after an incorrect one', async ({
  page,
}) => {
  const email = freshAddress();
  await openProviderPage(page);
  await askForCode(page, email);
  await enterCode(page, '1234');
  await expect(page.getByRole('alert')).toContainText("That isn't the code");

  await enterCode(page, await readCode(page, email));

  await expectSignedIn(page);
});

test('sign-in returns to the deep link that was opened', async ({ page }) => {
  await openProviderPage(page, '/app/settings/permissions');

  await passProvider(page, freshAddress());

  await expect(
    page.getByRole('heading', { name: 'Permissions' }),
  ).toBeVisible();
});

test('Retry signs in after Cancel on the provider page', async ({ page }) => {
  await openProviderPage(page);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(
    page.getByText('Sign-in was cancelled or refused.'),
  ).toBeVisible();

  await getRetryButton(page).click();
  await passProvider(page, freshAddress());

  await expectSignedIn(page);
});

test('back navigation from the provider page shows a message and Retry', async ({
  page,
}) => {
  await openProviderPage(page);

  await page.goBack();

  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();
  await expect(getRetryButton(page)).toBeVisible();
});

test('a failed token exchange shows a message and Retry', async ({
  page,
  context,
}) => {
  await context.route('**/auth/token', route => route.abort());
  await openProviderPage(page);

  await passProvider(page, freshAddress());

  await expect(page.getByText("Can't reach your server")).toBeVisible();
  await expect(getRetryButton(page)).toBeVisible();
});

test('concurrent token refreshes in two tabs keep the session', async ({
  page,
  context,
  server,
}) => {
  async function reloadWithRefresh(tab: Page) {
    const refreshResponse = tab.waitForResponse('**/auth/refresh');
    await tab.goto('/app/');
    expect((await refreshResponse).status()).toBe(200);
    await expect(tab.getByText('No conversations yet').first()).toBeVisible();
  }
  await signIn(page);
  const secondTab = await context.newPage();

  for (let iteration = 0; iteration < 3; iteration += 1) {
    server.clock.advance(HOUR_MS);
    await Promise.all([page, secondTab].map(reloadWithRefresh));
  }
});

test('signing in propagates to a second tab', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await expect(continueButton(secondTab)).toBeVisible();

  await signIn(page);

  await expectSignedIn(secondTab);
});

test('signing out propagates to a second tab', async ({ page, context }) => {
  await signIn(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/app/settings');

  const signOutButton = { name: 'Sign out', exact: true };
  await secondTab.getByRole('button', signOutButton).click();
  await secondTab
    .getByRole('dialog')
    .getByRole('button', signOutButton)
    .click();

  await expect(continueButton(page)).toBeVisible();
});

test('a lost refresh response keeps the session', async ({ page, context }) => {
  await signIn(page);
  await context.route(
    '**/auth/refresh',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  const retryResponse = page.waitForResponse('**/auth/refresh');
  await page.reload();

  expect((await retryResponse).status()).toBe(200);
  await expectSignedIn(page);
});

test('an expired session returns to Sign-in', async ({ page, server }) => {
  await signIn(page);

  server.clock.advance(31 * 24 * HOUR_MS);
  await page.reload();

  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
});

test('a revoked session returns to Sign-in without a reload', async ({
  page,
  server,
  account,
}) => {
  await inUserTransaction(server.context, account.userId, scope =>
    endSessions(scope, { reason: 'revoked' }),
  );

  await expect(page.getByText('This device was signed out.')).toBeVisible();
});

test('browser storage contains no plaintext token', async ({
  page,
  context,
}) => {
  const tokenResponse = page.waitForResponse('**/auth/token');
  await signIn(page);
  const { accessToken, refreshToken } = await (await tokenResponse).json();

  const storage = JSON.stringify(
    await context.storageState({ indexedDB: true }),
  );

  expect(storage).toContain('binnacle-secrets');
  expect(storage).not.toContain(accessToken);
  expect(storage).not.toContain(refreshToken);
});

test('the token encryption key is not extractable', async ({ page }) => {
  await signIn(page);

  const extractableFlags = await page.evaluate(async () => {
    const awaitRequest = (request: IDBRequest) =>
      new Promise<any>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await awaitRequest(indexedDB.open('binnacle-secrets'));
    const store = database.transaction('secrets').objectStore('secrets');
    const records = await awaitRequest(store.getAll());
    return records.map((record: any) => record.key.extractable);
  });

  expect(extractableFlags).toEqual([false]);
});
