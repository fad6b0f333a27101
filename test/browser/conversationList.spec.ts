import { WEATHER_QUESTION } from './conversationPage';
import { expect, test } from './fixtures';
import { expectScreen, getButton, getConversationRow } from './locators';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './viewports';

const ANY_TITLE = '(Lease|Holiday)';

test.use({ viewport: PHONE_VIEWPORT });

let holidayId: string;
test.beforeEach(async ({ account }) => {
  await account.post('/conversations', { title: 'Lease' });
  holidayId = (await account.post('/conversations', { title: 'Holiday' })).id;
});

test.describe('the options sheet', () => {
  test.beforeEach(({ page }) =>
    getButton(page, 'Options for Lease').press('Enter'),
  );

  test('Pin moves the conversation to the top', async ({ page }) => {
    await getButton(page, 'Pin').click();
    await expect(getConversationRow(page, ANY_TITLE)).toHaveText([
      /Lease/,
      /Holiday/,
    ]);
  });

  test('Rename changes the title', async ({ page }) => {
    await getButton(page, 'Rename').click();
    await page.getByLabel('Title').fill('Flat lease');
    await page.keyboard.press('Enter');
    await expect(getConversationRow(page, 'Flat lease')).toBeVisible();
  });

  test('Tab cycles the focus inside it', async ({ page }) => {
    for (const name of ['Close', 'Pin', 'Rename', 'Delete', 'Close']) {
      await expect(getButton(page, name)).toBeFocused();
      await page.keyboard.press('Tab');
    }
  });

  test('Escape returns the focus to its button', async ({ page }) => {
    await expect(getButton(page, 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Options for Lease')).toBeFocused();
  });

  test('a press outside closes it', async ({ page }) => {
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.click(100, 160);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a downward drag closes it', async ({ page }) => {
    await page.getByRole('dialog').getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(100, PHONE_VIEWPORT.height - 10, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('deleting the open conversation from the sidebar closes it', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await getConversationRow(page, 'Lease').click();
  await expectScreen(page, 'Lease');
  await getConversationRow(page, 'Lease').hover();
  await getButton(page, 'Options for Lease').click();
  await getButton(page, 'Delete').click();
  await getButton(
    page.getByRole('dialog', { name: 'Delete conversation?' }),
    'Delete',
  ).click();
  await expectScreen(page, 'New conversation');
  await expect(getConversationRow(page, ANY_TITLE)).toHaveText([/Holiday/]);
});

test('search matches message text and shows an excerpt', async ({
  page,
  account,
}) => {
  await account.ask(WEATHER_QUESTION, { conversationId: holidayId });
  await page.getByRole('searchbox').fill('leeds');
  await expect(getConversationRow(page, ANY_TITLE)).toHaveText([
    /Holiday.*weather in Leeds/,
  ]);
});

test('opening a conversation clears its unread mark', async ({
  page,
  account,
}) => {
  await account.answer('Hello', { conversationId: holidayId });
  await getButton(page, /^Holiday.*unread/).click();
  await expect(page.getByRole('article')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Holiday, Just now')).toBeVisible();
});

test('a row that scrolls into view is prefetched', async ({
  page,
  account,
}) => {
  for (let index = 1; index <= 30; index += 1) {
    await account.post('/conversations', { title: `Topic ${index}` });
  }
  await getConversationRow(page, 'Topic 30').waitFor();
  await page.reload();
  await getConversationRow(page, 'Topic 30').hover();
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await page.mouse.wheel(0, 10_000);
  await expect
    .poll(() => requestUrls.join())
    .toContain(`${holidayId}/messages`);
});

test('the running mark is static under reduced motion', async ({
  page,
  account,
}) => {
  const countAnimations = () =>
    page.evaluate(() => document.getAnimations().length);
  await account.ask(WEATHER_QUESTION, { conversationId: holidayId });
  await expect(getButton(page, /^Holiday.*running/)).toBeVisible();
  await expect.poll(countAnimations).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(countAnimations).toBe(0);
});

test.describe('at the end of a long list', () => {
  test.beforeEach(async ({ page, account }) => {
    for (let index = 1; index <= 100; index += 1) {
      await account.post('/conversations', { title: `Topic ${index}` });
    }
    await getConversationRow(page, 'Topic 100').hover();
    await page.mouse.wheel(0, 10_000);
    await expect(getConversationRow(page, 'Lease')).toBeInViewport();
  });

  test('distant rows are unmounted', async ({ page }) => {
    await expect(getConversationRow(page, 'Topic 80')).toHaveCount(0);
  });

  test('Back restores the scroll position', async ({ page }) => {
    await getConversationRow(page, 'Lease').click();
    await getButton(page, 'Back').click();
    await expect(getConversationRow(page, 'Lease')).toBeInViewport();
  });
});
