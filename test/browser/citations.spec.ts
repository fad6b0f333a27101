import type { Locator } from '@playwright/test';
import { askInNewConversation, finishedAnswer, send } from './asking';
import { expect, test } from './fixtures';

/** Follows an answer's first mark to its quote, and from there to the page. */
async function expectFirstSource(answer: Locator, title: string) {
  const page = answer.page();
  await answer
    .getByRole('button', { name: /^Source 1:/ })
    .first()
    .click();
  const sheet = page.getByRole('dialog', { name: title });
  const quote = (await sheet.getByText(/^“/).first().innerText()).slice(1, -1);

  const opening = page.context().waitForEvent('page');
  await sheet.getByRole('button', { name: /^Open/ }).click();
  const source = await opening;
  await expect(source.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(source.getByRole('article')).toContainText(quote);
  // The browser hides a text fragment from `location`, but not from this record.
  const address = await source.evaluate(
    () => performance.getEntriesByType('navigation')[0]!.name,
  );
  expect(decodeURIComponent(address)).toContain(
    `#:~:text=${quote.slice(0, 15)}`,
  );
  await source.close();
}

test('citations open the right source after a second search and a reload', async ({
  page,
  account,
}) => {
  await account.allow('research.web');
  const answers = page.getByRole('article', { name: 'Answer' });
  async function expectBothSources() {
    await expectFirstSource(answers.last(), 'How to make a sourdough starter');
    await expectFirstSource(
      answers.first(),
      'The history of Skerry Point lighthouse',
    );
  }

  await askInNewConversation(
    page,
    'What is the history of Skerry Point lighthouse?',
  );
  await finishedAnswer(page);
  await send(page, 'How do I make a sourdough starter?');
  await expect(answers).toHaveCount(2);
  await finishedAnswer(page);
  await expectBothSources();

  await page.reload();
  await expect(answers).toHaveCount(2);
  await expectBothSources();
});
