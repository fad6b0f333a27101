import { expect, type Page } from '@playwright/test';
import { RUN_TIMEOUT_MS } from '../apiClient';
import { getComposer } from './conversationPage';
import { getButton } from './locators';

export async function send(page: Page, question: string) {
  await getComposer(page).fill(question);
  await getButton(page, 'Send').click();
}

export async function openNewConversation(page: Page) {
  await getButton(page, 'New conversation').first().click();
  await getButton(page, 'Attach files').waitFor();
}

export async function askInNewConversation(page: Page, question: string) {
  await openNewConversation(page);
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
  ).toBeAttached({ timeout: RUN_TIMEOUT_MS });
  return answer;
}
