import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { test, tile } from './gallery';

async function expectToOpen(page: Page, url: string, act: () => Promise<void>) {
  const opened = page.context().waitForEvent('page');
  await act();
  await expect(await opened).toHaveURL(url);
}

test.use({ hasTouch: true });

test('a mark shows its sentence, with a button to open the page', async ({
  page,
  open,
}) => {
  await open('Answer');
  await tile(page, 'In short')
    .getByRole('button', { name: 'Source 1' })
    .press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('From 1 April, air-to-air systems');
  await expectAccessible(page);
  await expectToOpen(page, 'https://example.org/grant', () =>
    sheet.getByRole('button', { name: 'Open page' }).click(),
  );
});

test('a tap on a source opens it', async ({ page, open }) => {
  await open('Answer');
  await expectToOpen(page, 'https://example.com/apply', () =>
    tile(page, 'Sources').getByText('How to apply').tap(),
  );
});

test('in the full view, a mark for a file names its page', async ({
  page,
  open,
}) => {
  await open('Cards');
  await page.getByRole('button', { name: 'Expand Markdown' }).tap();
  const view = page.getByTestId('full-view');
  await view.getByRole('button', { name: 'Source 1' }).first().tap();
  const sheet = page.getByRole('dialog', { name: 'Tenancy agreement' });
  await expect(sheet).toContainText('lease.pdf · page 2');
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(view).toBeVisible();
});

test("a card's button asks for its action", async ({ page, open }) => {
  await open('Cards');
  await page.getByRole('button', { name: 'Open Permissions' }).click();
  await expect(page.getByRole('status')).toContainText('open_permissions');
});

test('Markdown loads no image, runs no HTML and links only to the web', async ({
  page,
  open,
}) => {
  const requested: string[] = [];
  page.on('request', request => requested.push(request.url()));
  await open('Cards');
  await expect(page.getByRole('link')).toHaveText(['a link']);
  await expect(tile(page, 'Unsafe content')).toContainText('<script>');
  await expect(tile(page, 'Unsafe content').getByRole('button')).toHaveCount(1);
  expect(requested.filter(url => url.includes('example'))).toEqual([]);
  await expectToOpen(page, 'https://example.org/link', () =>
    page.getByRole('link').press('Enter'),
  );
});

test("a card's text can be selected", async ({ page, open }) => {
  await open('Cards');
  await page.getByText('slanted', { exact: true }).dblclick();
  expect(await page.evaluate(() => String(getSelection()))).toBe('slanted');
});
