import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { getButton } from './locators';

function getResearchRadio(page: Page, name: string) {
  return page
    .getByRole('radiogroup', { name: 'Web research' })
    .getByRole('radio', { name });
}

test('arrow keys pass over Allowed without storing it', async ({
  page,
  account,
}) => {
  await page.goto('/app/settings/permissions');
  await getResearchRadio(page, 'Off').press('ArrowRight');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(getResearchRadio(page, 'Denied')).toBeChecked();
  await expect(page.getByText('Changed today')).toBeVisible();
  const entries = await account.audit();
  expect(entries.filter(({ tool }) => tool === 'research.web')).toHaveLength(1);
});

test('a permission set on another device appears without a reload', async ({
  page,
  account,
}) => {
  await page.goto('/app/settings/permissions');
  await expect(getResearchRadio(page, 'Off')).toBeChecked();
  await account.allow('research.web');
  await expect(getResearchRadio(page, 'Allowed')).toBeChecked();
});

test('the appearance setting overrides the system colour scheme', async ({
  page,
  account,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Settings').click();
  await expect(page.getByText(account.email)).toBeVisible();
  const heading = page.getByRole('heading', { level: 1 });
  await expect(heading).toHaveCSS('color', 'rgb(243, 244, 246)');

  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(heading).toHaveCSS('color', 'rgb(17, 24, 39)');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
});
