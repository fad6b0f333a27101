import type { Page } from '@playwright/test';
import { signIn as signInToApi } from '../apiClient';
import { askInNewConversation, finishedAnswer } from './asking';
import { expect, test } from './fixtures';
import { expectScreen, getButton } from './locators';
import { waitForServiceWorker } from './serviceWorker';
import { signIn } from './signIn';

const QUESTION = 'What is the weather in Oslo today?';
const TABS = ['Journal', 'Memory', 'Tasks', 'Settings'];

test.use({ serviceWorkers: 'allow' });

async function visitEveryTab(page: Page) {
  for (const name of TABS) {
    await getButton(page, name).click();
    await expectScreen(page, name);
  }
}

test('Chromium reports the app as installable', async ({ page, context }) => {
  await page.goto('/app/');
  await waitForServiceWorker(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send(
    'Page.getInstallabilityErrors',
  );
  // Every Playwright context is incognito.
  const errors = installabilityErrors.filter(
    ({ errorId }) => errorId !== 'in-incognito',
  );
  expect(errors).toEqual([]);
});

test.describe('after one answered question', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.allow('weather.lookup');
    await askInNewConversation(page, QUESTION);
    await finishedAnswer(page);
    await waitForServiceWorker(page);
  });

  test('the service worker has cached only built files', async ({ page }) => {
    const paths = await page.evaluate(async () => {
      const stores = await Promise.all(
        (await caches.keys()).map(name => caches.open(name)),
      );
      const requests = await Promise.all(stores.map(store => store.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(paths).toContain('/app/index.html');
    expect(paths.filter(path => !/^\/app\/.+\.\w+$/.test(path))).toEqual([]);
  });

  test.describe('an offline start', () => {
    test.beforeEach(async ({ page, context }) => {
      // An empty HTTP cache leaves the service worker as the only source of files.
      const session = await context.newCDPSession(page);
      await session.send('Network.clearBrowserCache');
      await context.setOffline(true);
      await page.reload();
    });

    test('shows the cached answer with the Offline banner', async ({
      page,
    }) => {
      await expect(await finishedAnswer(page)).toContainText('°C');
      await expect(
        page.getByRole('main').getByText('Offline', { exact: true }),
      ).toBeVisible();
    });

    test('disables Send', async ({ page }) => {
      await page
        .getByRole('textbox', { name: 'Message' })
        .fill('And tomorrow?');
      await expect(getButton(page, 'Send')).toBeDisabled();
    });

    test('loads screens that were never opened online', ({ page }) =>
      visitEveryTab(page));
  });
});

test('the app contacts only its own backend', async ({
  page,
  context,
  server,
}) => {
  const hosts = new Set<string>();
  const recordHost = (target: { url(): string }) =>
    hosts.add(new URL(target.url()).host);
  context.on('request', recordHost);
  page.on('websocket', recordHost);
  const account = await signInToApi(server, await signIn(page));
  // The test opened the stand-in mailbox to read its sign-in code.
  hosts.clear();

  await account.allow('research.web');
  await page.reload();
  await askInNewConversation(page, 'What is the latest news on heat pumps?');
  await expect(await finishedAnswer(page)).toContainText('Sources');
  await visitEveryTab(page);
  await waitForServiceWorker(page);

  expect([...hosts]).toEqual([new URL(server.url).host]);
});
