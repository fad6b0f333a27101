import { expect, type Page } from '@playwright/test';
import type { ApiClient } from '../apiClient';
import type { TestServer } from '../testServer';

export const WEATHER_QUESTION = 'What is the weather in Leeds?';
export const TWO_AGENT_QUESTION = `What changed in heat pump grants? ${WEATHER_QUESTION}`;

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getMessageList(page: Page) {
  return page.getByRole('region', { name: 'Messages' });
}

export function getUserMessage(page: Page, text: string) {
  const outsideAnswers = page.locator(':not(article *)');
  return getMessageList(page)
    .getByText(text, { exact: true })
    .and(outsideAnswers);
}

/** Without `conversationId`, opens a new conversation. */
export async function openConversation(page: Page, conversationId = '') {
  await page.goto(`/app/conversations/thread/${conversationId}`);
  await expect(getComposer(page)).toBeAttached();
}

/** Allows research and weather, runs `questions` through the API and returns the conversation's id. */
export async function createConversation(
  account: ApiClient,
  questions: string[] = [],
): Promise<string> {
  await account.allow('weather.lookup', 'research.web');
  const { id: conversationId } = await account.post('/conversations', {});
  for (const question of questions) {
    await account.answer(question, { conversationId });
  }
  return conversationId;
}

/** Blocks the lead card's model request, and so a multi-agent run, until the returned function is called. */
export function blockLeadCard(server: TestServer) {
  let unblock = () => {};
  const unblocked = new Promise<void>(resolve => {
    unblock = resolve;
  });
  server.scriptModel(({ name }) => (name === 'lead' ? unblocked : undefined));
  return unblock;
}
