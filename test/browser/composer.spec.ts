import { finishedAnswer, send } from './asking';
import {
  createConversation,
  getComposer,
  getUserMessage,
  openConversation,
} from './conversationPage';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { PHONE_VIEWPORT } from './viewports';

test.beforeEach(async ({ page, account }) => {
  await openConversation(page, await createConversation(account));
});

test('Enter sends the draft and keeps the focus', async ({ page }) => {
  await getComposer(page).fill('Hello');
  await page.keyboard.press('Enter');
  await expect(getUserMessage(page, 'Hello')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');
  await expect(getComposer(page)).toBeFocused();
});

test('Enter does not send during IME composition', async ({ page }) => {
  const composer = getComposer(page);
  await composer.fill('東京');
  await composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  // Safari ends the composition before keydown, and reports keyCode 229.
  await composer.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await send(page, '東京タワー');
  await expect(getUserMessage(page, '東京タワー')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
});

test('Shift+Enter grows the composer by a line', async ({ page }) => {
  const composer = getComposer(page);
  const getHeight = () => composer.evaluate(input => input.clientHeight);
  await composer.fill('Hello');
  const initialHeight = await getHeight();
  await page.keyboard.press('Shift+Enter');
  await expect(composer).toHaveValue('Hello\n');
  expect(await getHeight()).toBeGreaterThan(initialHeight);
});

test('each conversation has its own draft', async ({ page }) => {
  await getComposer(page).fill('First draft');
  await getButton(page, 'New conversation').click();
  await expect(getComposer(page)).toHaveValue('');
  await page.goBack();
  await expect(getComposer(page)).toHaveValue('First draft');
});

test('a draft persists across a resize and a reload', async ({ page }) => {
  await getComposer(page).fill('First draft');
  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('First draft');
  await page.reload();
  await expect(getComposer(page)).toHaveValue('First draft');
});

test('a failed send keeps the draft', async ({ page }) => {
  await page.route('**/messages', route => route.abort());
  await send(page, 'Hello');
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await expect(getComposer(page)).toHaveValue('Hello');
});

test('resending after a lost response creates one run', async ({
  page,
  account,
}) => {
  await openConversation(page);
  await page.route(
    '**/messages',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await send(page, 'Hello');
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await page.reload();
  await getButton(page, 'Send').click();
  await finishedAnswer(page);
  await expect(page.getByRole('article')).toHaveCount(1);
  expect((await account.get('/conversations?q=Hello')).items).toHaveLength(1);
});
