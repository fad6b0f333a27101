import { answerPrompt, finishedAnswer, send } from './asking';
import {
  blockLeadCard,
  createConversation,
  getUserMessage,
  openConversation,
  TWO_AGENT_QUESTION,
  WEATHER_QUESTION,
} from './conversationPage';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { PHONE_VIEWPORT } from './viewports';

const RESEARCH_QUESTION = 'What changed in heat pump grants?';

test.use({ viewport: PHONE_VIEWPORT });

test('a conversation is created only when a suggestion is asked', async ({
  page,
  account,
}) => {
  await openConversation(page);
  expect((await account.get('/conversations')).items).toHaveLength(0);
  await getButton(page, RESEARCH_QUESTION).click();
  await answerPrompt(page, 'Web research', 'Allow once');
  await finishedAnswer(page);
  expect((await account.get('/conversations')).items).toHaveLength(1);
});

test('a step chip opens to its query, pages and duration', async ({
  page,
  account,
}) => {
  await openConversation(
    page,
    await createConversation(account, [RESEARCH_QUESTION]),
  );
  await getButton(page, /^Research.*Done$/).press('Enter');
  await expect(page.getByRole('dialog')).toContainText(
    /Query.*Read.*Time taken/,
  );
});

test('a skeleton reserves the first tile until the lead card arrives', async ({
  page,
  server,
  account,
}) => {
  const unblockLeadCard = blockLeadCard(server);
  await openConversation(page, await createConversation(account));
  await send(page, TWO_AGENT_QUESTION);
  await expect(getButton(page, /Done$/)).toHaveCount(2);
  const firstTile = page.getByTestId('dashboard').getByRole('group').first();
  await expect(firstTile).toHaveAccessibleName('Loading');
  unblockLeadCard();
  await expect(firstTile).toHaveAccessibleName('In short');
});

test('Stop keeps the components that had arrived', async ({
  page,
  server,
  account,
}) => {
  blockLeadCard(server);
  await openConversation(page, await createConversation(account));
  await send(page, TWO_AGENT_QUESTION);
  await expect(getButton(page, /Done$/)).toHaveCount(2);
  await getButton(page, 'Stop').click();
  await expect(await finishedAnswer(page)).toContainText(/°C.*Stopped/s);
});

test('Retry answers the question of a failed run', async ({
  page,
  server,
  account,
}) => {
  await openConversation(page, await createConversation(account));
  server.scriptModel(() => ({ invalid: true }));
  await send(page, WEATHER_QUESTION);
  await expect(page.getByRole('alert')).toContainText('model');
  server.scriptModel();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('article').nth(1)).toContainText('°C');
});

test.describe('with a completed answer', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test.beforeEach(async ({ page, account }) => {
    await openConversation(
      page,
      await createConversation(account, [WEATHER_QUESTION]),
    );
  });

  for (const action of ['Copy', 'Share as text']) {
    test(`${action} writes the answer to the clipboard`, async ({ page }) => {
      await page.evaluate(() => navigator.clipboard.writeText(''));
      await getButton(page, action).click();
      await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toContain('Leeds');
    });
  }

  test('Share as image downloads a PNG named after the question', async ({
    page,
  }) => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Share as image').click();
    expect((await download).suggestedFilename()).toBe(
      'What is the weather in Leeds.png',
    );
  });

  test('Run again repeats the question', async ({ page }) => {
    await getButton(page, 'Run again').click();
    await expect(getUserMessage(page, WEATHER_QUESTION)).toHaveCount(2);
  });

  test('deleting from the header menu returns to the list', async ({
    page,
  }) => {
    await getButton(page, 'Conversation options').click();
    await getButton(page, 'Delete').click();
    await getButton(
      page.getByRole('dialog', { name: 'Delete conversation?' }),
      'Delete',
    ).click();
    await expect(page.getByText('No conversations yet')).toBeVisible();
  });
});
