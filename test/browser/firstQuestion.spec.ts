import type { Locator, Page } from '@playwright/test';
import { answerPrompt, askInNewConversation, finishedAnswer } from './asking';
import { expect, test } from './fixtures';
import { signIn } from './signIn';

const NEWS_QUESTION = 'What is the recent news on heat pump grants?';

async function expectCitationOpensSource(answer: Locator) {
  const page = answer.page();
  const citation = answer.getByRole('button', { name: /^Source 1: / }).first();
  const label = await citation.getAttribute('aria-label');
  const expectedTitle = label!.replace('Source 1: ', '');

  await citation.click();
  const newPage = page.context().waitForEvent('page');
  await page.getByRole('dialog').getByRole('button', { name: /^Open/ }).click();

  const sourcePage = await newPage;
  await expect(sourcePage.getByRole('heading', { level: 1 })).toHaveText(
    expectedTitle,
  );
  await sourcePage.close();
}

async function expectNewsAndWeatherDashboard(page: Page) {
  const answer = await finishedAnswer(page);
  await expect(answer).toContainText('Oslo');
  await expect(answer).toContainText('°C');
  await expectCitationOpensSource(answer);
}

test('Acceptance check 1: New account', async ({ page, server }) => {
  await signIn(page);

  await page.goto('/app/settings');
  await page.getByRole('button', { name: /^Permissions/ }).click();

  await expect(
    page.getByRole('radiogroup', { name: 'Web research' }),
  ).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Off', checked: true }),
  ).toHaveCount(server.context.tools.size);
});

test('Acceptance check 2: First research question', async ({ page }) => {
  await signIn(page);

  await askInNewConversation(page, NEWS_QUESTION);
  await answerPrompt(page, 'Web research', 'Allow once');

  await expectCitationOpensSource(await finishedAnswer(page));
});

test('Acceptance check 3: Deny wins', async ({ page, account }) => {
  const socket = await account.connect();
  await page.goto('/app/settings/permissions');
  await page
    .getByRole('radiogroup', { name: 'Web research' })
    .getByRole('radio', { name: 'Denied' })
    .click();
  await expect(page.getByText('Changed today')).toBeVisible();

  await page.goto('/app/');
  await askInNewConversation(page, NEWS_QUESTION);

  const answer = await finishedAnswer(page);
  await expect(
    answer.getByRole('button', { name: /^Research.*Denied$/ }),
  ).toBeVisible();
  expect(socket.frames.map(frame => frame.type)).not.toContain(
    'permission_needed',
  );
  expect(await account.audit()).toContainEqual(
    expect.objectContaining({
      actor: 'agent',
      tool: 'research.web',
      outcome: 'denied',
    }),
  );
});

test('a cited news and weather dashboard persists across a server restart', async ({
  page,
  server,
  openDevice,
}) => {
  await askInNewConversation(
    page,
    "What's in the news, and what is the weather in Oslo tomorrow?",
  );
  await answerPrompt(page, 'Web research', 'Allow once');
  await answerPrompt(page, 'Weather lookup', 'Always allow');
  await expectNewsAndWeatherDashboard(page);

  await server.restart();

  // A second device has no cache, so its dashboard must come from the database.
  const secondDevice = await openDevice();
  await secondDevice.goto(page.url());
  await expectNewsAndWeatherDashboard(secondDevice);
});
