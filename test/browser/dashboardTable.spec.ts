import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test, tile } from './gallery';

test('a heading sorts up, down and back, with blanks last', async ({
  page,
  open,
}) => {
  await open('Tables');
  const heading = page.getByRole('button', { name: 'Sort by Price' });
  const prices = tile(page, 'Mixed cells').locator('[role=cell]:nth-child(2)');
  await heading.click();
  await expect(prices).toHaveText([
    '-40.0',
    '9.0',
    '100.0',
    '1,200.5',
    'n/a',
    '',
  ]);
  await heading.press('Enter');
  await expect(prices).toHaveText([
    '1,200.5',
    '100.0',
    '9.0',
    '-40.0',
    'n/a',
    '',
  ]);
  await expect(page.locator('[aria-sort=descending]')).toContainText('Price');
  await heading.press('Space');
  await expect(prices.nth(2)).toBeEmpty();
  await expect(prices.first()).toHaveCSS('text-align', 'right');
});

test('a wide table scrolls sideways, in its tile and in full', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 390, height: 800 });
  await open('Tables');
  for (const expanded of [false, true]) {
    if (expanded) {
      await page.getByRole('button', { name: 'Expand Thirteen' }).click();
    }
    const view = expanded
      ? page.getByRole('dialog')
      : tile(page, 'Thirteen columns');
    await view.getByRole('cell', { name: 'East' }).hover();
    await expect(view.getByRole('cell').last()).not.toBeInViewport();
    await page.mouse.wheel(2000, 0);
    await expect(view.getByRole('cell').last()).toBeInViewport();
  }
});

test('10,000 rows scroll under a fixed header, a few at a time', async ({
  page,
  open,
}) => {
  await open('Large');
  await page.getByRole('button', { name: 'Show all 10,000 rows' }).click();
  const view = page.getByRole('dialog');
  await view.getByRole('rowgroup').press('End');
  await expect(view.getByRole('cell', { name: '10,000' })).toBeInViewport();
  await expect(view.getByRole('columnheader').first()).toBeInViewport();
  expect(await view.getByRole('row').count()).toBeLessThan(200);
});

test('wrapped rows scroll to the end while the browser is never idle', async ({
  page,
  open,
}) => {
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 1;
  });
  await page.setViewportSize({ width: 390, height: 700 });
  await open('Tables');
  await page.getByRole('button', { name: 'Show all 40 rows' }).click();
  const view = page.getByRole('dialog');
  const lastCell = view.getByRole('cell', { name: 'Visit 40' });
  await view.getByRole('rowgroup').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100);
    expect(await lastCell.count()).toBe(1);
  }).toPass({ intervals: [20], timeout: 15_000 });
});

test('the filtered rows export as CSV that holds no formula', async ({
  page,
  open,
}) => {
  await open('Tables');
  await page.getByRole('button', { name: 'Expand Mixed cells' }).click();
  await page.getByRole('searchbox', { name: 'Filter rows' }).fill('2024');
  await expect(page.getByText('1 of 6 rows')).toBeVisible();
  const saved = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const file = await saved;
  expect(file.suggestedFilename()).toBe('Mixed cells.csv');
  expect(await readFile(await file.path(), 'utf8')).toBe(
    '\ufeff"Item","Price","Bought","Year","In use"\r\n' +
      `"'=1+1","n/a","2024",2024,false\r\n`,
  );
});

test('the filter keeps the focus when its results scroll to the top', async ({
  page,
  open,
}) => {
  await open('Large');
  await page.getByRole('button', { name: 'Show all 10,000 rows' }).click();
  const view = page.getByRole('dialog');
  await view.getByRole('rowgroup').press('End');
  await expect(view.getByRole('cell', { name: '10,000' })).toBeInViewport();
  await view.getByRole('searchbox').fill('cedar');
  await expect(view.getByRole('row').nth(1)).toContainText('Cedar');
  await expect(view.getByRole('row').nth(1)).toBeInViewport();
  await expect(view.getByRole('searchbox')).toBeFocused();
});
