import { expect, type Page } from '@playwright/test';

export async function send(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(question);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function askInNewConversation(page: Page, question: string) {
  await page
    .getByRole('button', { name: 'New conversation', exact: true })
    .first()
    .click();
  await send(page, question);
}

export async function answerPrompt(
  page: Page,
  tool: string,
  answer: 'Allow once' | 'Always allow' | 'Deny',
) {
  const sheet = page.getByRole('dialog', { name: `Allow ${tool}?` });
  await sheet.getByRole('button', { name: answer }).click();
  await expect(sheet).toBeHidden();
}

/** Waits for the newest answer's run to end. */
export async function finishedAnswer(page: Page) {
  const answer = page.getByRole('article', { name: 'Answer' }).last();
  await expect(
    answer.getByRole('button', { name: /^(Run again|Retry)$/ }).first(),
  ).toBeAttached();
  return answer;
}
