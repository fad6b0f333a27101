import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { askInNewConversation, finishedAnswer, send } from './asking';
import { expect, test } from './fixtures';

const getLastAnswer = (page: Page) =>
  page.getByRole('article', { name: 'Answer' }).last();

test('Acceptance check 10: Memory deletion', async ({
  page,
  account,
  server,
}) => {
  await account.allow('weather.lookup');
  await account.patch('/me', { memoryEnabled: true });
  await askInNewConversation(page, 'I live in Bergen.');
  await expect(await finishedAnswer(page)).toContainText('Remembered');
  await send(page, 'What’s the weather?');
  await expect(getLastAnswer(page)).toContainText(/Bergen.*°C/);
  const sameConversationUrl = page.url();

  await page.getByRole('button', { name: 'Open Memory' }).click();
  await page
    .getByRole('button', { name: 'Delete memory: I live in Bergen' })
    .click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No memories yet')).toBeVisible();

  const requestCount = server.model.requests.length;
  for (const url of [sameConversationUrl, '/app/conversations/thread']) {
    await page.goto(url);
    await send(page, 'What’s the weather tomorrow?');
    await expect(getLastAnswer(page)).toContainText('Which place');
  }
  expect(
    JSON.stringify(server.model.requests.slice(requestCount)),
  ).not.toContain('Bergen');
});

test('accepting the offer to turn memory on remembers the fact', async ({
  page,
  account,
}) => {
  await askInNewConversation(page, 'Remember that I use Fahrenheit');
  await page.getByRole('button', { name: 'Turn on memory' }).click();
  await expect(getLastAnswer(page)).toContainText('Remembered');
  expect((await account.get('/memories')).items).toMatchObject([
    { text: 'I use Fahrenheit' },
  ]);
});

test('a memory is added once the switch is on', async ({ page, account }) => {
  await page.goto('/app/memory');
  await page.getByRole('switch', { name: 'Use memory' }).click();
  await page.getByRole('button', { name: 'Add memory' }).first().click();
  await page.getByLabel('Fact or preference').fill('I am vegetarian');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Added by you')).toBeVisible();
  expect((await account.get('/memories')).items).toMatchObject([
    { text: 'I am vegetarian' },
  ]);
  await expectAccessible(page);
});

test('an edited memory shows its new text', async ({ page, account }) => {
  await account.patch('/me', { memoryEnabled: true });
  await account.post('/memories', { text: 'I am vegetarian' });
  await page.goto('/app/memory');
  await page.getByRole('button', { name: /^Edit memory/ }).click();
  await page.getByLabel('Fact or preference').fill('I am vegan');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: 'Edit memory: I am vegan' }),
  ).toBeVisible();
});
