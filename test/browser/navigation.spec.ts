import { getComposer } from './conversationPage';
import { expect, test } from './fixtures';
import { expectScreen, getButton, getConversationRow } from './locators';
import { continueButton, freshAddress, passProvider } from './signIn';
import { PHONE_VIEWPORT } from './viewports';

test('a deep link opens its screen after sign-in', async ({ page }) => {
  await page.goto('/app/settings/permissions');
  await continueButton(page).click();
  await passProvider(page, freshAddress());
  await expectScreen(page, 'Permissions');
});

test.describe('signed in', () => {
  test.beforeEach(async ({ account }) => {
    for (const title of ['Lease', 'Lisbon', 'Sales']) {
      await account.post('/conversations', { title });
    }
  });

  test('Back from a deep link opens the parent tab', async ({ page }) => {
    await page.goto('/app/settings/permissions');
    await getButton(page, 'Back').click();
    await expectScreen(page, 'Settings');
    await expect(page).toHaveURL('/app/settings');
  });

  test('an unknown URL opens Conversations', async ({ page }) => {
    await page.goto('/app/no/such/screen');
    await expectScreen(page, 'Conversations');
  });

  test('browser history follows sidebar navigation in both directions', async ({
    page,
  }) => {
    const history = [
      'Conversations',
      'Lease',
      'Settings',
      'Permissions',
      'Lisbon',
      'Sales',
      'New conversation',
    ];
    for (const title of history.slice(1)) {
      await getButton(page, new RegExp(`^${title}`)).click();
      await expectScreen(page, title);
    }
    for (const title of history.slice(0, -1).reverse()) {
      await page.goBack();
      await expectScreen(page, title);
    }
    for (const title of history.slice(1)) {
      await page.goForward();
      await expectScreen(page, title);
    }
  });

  test('browser history persists across a reload', async ({ page }) => {
    for (const title of ['Lease', 'Sales']) {
      await getConversationRow(page, title).click();
      await expectScreen(page, title);
    }
    await page.reload();
    await expectScreen(page, 'Sales');
    await page.goBack();
    await expectScreen(page, 'Lease');
  });

  test('browser Back returns to the previous tab at phone width', async ({
    page,
  }) => {
    await page.setViewportSize(PHONE_VIEWPORT);
    await expect(page.getByRole('complementary')).toBeHidden();
    await getButton(page, 'Settings').click();
    await expectScreen(page, 'Settings');
    await page.goBack();
    await expectScreen(page, 'Conversations');
  });

  test('hiding the sidebar does not remount the screen', async ({ page }) => {
    await getConversationRow(page, 'Lease').click();
    const composer = await getComposer(page).elementHandle();
    await getButton(page, 'Hide sidebar').click();
    await expect(page.getByRole('complementary')).toBeHidden();
    expect(await composer?.evaluate(node => node.isConnected)).toBe(true);
  });
});
