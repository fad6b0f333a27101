import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches rows of the conversation list or the sidebar. `titlePattern` is RegExp source. */
export function getConversationRow(page: Page, titlePattern: string) {
  return getButton(page, new RegExp(`^${titlePattern},`));
}

/** Asserts that `title` is both the level 1 heading and the document title. */
export async function expectScreen(page: Page, title: string) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(page).toHaveTitle(`${title} · Binnacle`);
}
