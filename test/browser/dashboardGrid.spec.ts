import { expect } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { boxOf, test, tile } from './gallery';

const MAX_SCREEN_MARGIN = 32;

test('rows close without holes in 1, 2 and 3 columns', async ({
  page,
  open,
}) => {
  await open('Answer');
  for (const [width, columns] of [
    [599, 1],
    [600, 2],
    [899, 2],
    [900, 3],
  ]) {
    await page.setViewportSize({ width, height: 800 });
    await expect(async () => {
      const boxes = await page
        .getByRole('group')
        .evaluateAll(tiles =>
          tiles.map(one => one.getBoundingClientRect().toJSON()),
        );
      const gridBox = await boxOf(page.getByTestId('dashboard'));
      const rows = boxes.map(({ y }) => boxes.filter(other => other.y === y));
      expect(Math.max(...rows.map(row => row.length))).toBe(columns);
      for (const row of rows) {
        expect(row.at(-1).right - row[0].left).toBeCloseTo(gridBox.width, 0);
        expect(new Set(row.map(({ height }) => height)).size).toBe(1);
      }
    }).toPass();
  }
});

test('resizing keeps the sort order, hidden series and reading place', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await open('Answer');
  const usage = page.getByRole('checkbox', { name: 'Usage' });
  const table = tile(page, 'Next six months');
  await usage.click();
  await page.getByRole('button', { name: 'Sort by kWh' }).click();
  await table.evaluate(element => element.scrollIntoView());
  for (const width of [1000, 390]) {
    await page.setViewportSize({ width, height: 400 });
    await expect
      .poll(async () => (await boxOf(table)).x > MAX_SCREEN_MARGIN)
      .toBe(width > 390);
    await expect(table).toBeInViewport({ ratio: 0.1 });
    await expect(usage).not.toBeChecked();
    await expect(table.getByRole('cell').first()).toHaveText('Jun 2027');
  }
});

test('what is being read stays put while tiles above it fill', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await open('Arriving');
  const deliver = page.getByRole('button', { name: 'Deliver' });
  async function deliverUntil(awaited: number) {
    while ((await tile(page, 'Loading').count()) > awaited) {
      await deliver.dispatchEvent('click');
    }
  }
  await deliverUntil(5);
  const table = tile(page, 'Next six months');
  await table.evaluate(element => element.scrollIntoView());
  const { y } = await boxOf(table);
  await deliverUntil(0);
  await expect(page.getByRole('slider')).toBeAttached();
  expect(Math.abs((await boxOf(table)).y - y)).toBeLessThan(2);
});

test('every tile expands by keyboard, and Escape returns the focus', async ({
  page,
  open,
}) => {
  await open('Answer');
  for (const name of [
    'In short',
    'Leeds now',
    'Electricity use',
    'Next six months',
    'Key dates',
    'Sources',
  ]) {
    const expand = page.getByRole('button', { name: `Expand ${name}` });
    await expand.press('Enter');
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await expect(page.getByTestId('full-view')).toHaveCSS('opacity', '1');
    await page.keyboard.press('Escape');
    await expect(expand).toBeFocused();
  }
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`the full view follows the motion setting "${reducedMotion}"`, async ({
    page,
    open,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await open('Metrics');
    const firstOpacity = await page
      .getByRole('button', { name: 'Expand Inflation' })
      .evaluate(
        (button: HTMLElement) =>
          new Promise(resolve => {
            new MutationObserver(() => {
              const view = document.querySelector('[data-testid=full-view]');
              return view && resolve(getComputedStyle(view).opacity);
            }).observe(document.body, { childList: true, subtree: true });
            button.click();
          }),
      );
    expect(firstOpacity).toBe(reducedMotion === 'reduce' ? '1' : '0');
  });
}

for (const [set, look] of [
  ['Answer', 'Light'],
  ['Answer', 'Dark'],
  ['Cards', 'Light'],
  ['Cards', 'Dark'],
  ['Tables', 'Dark'],
  ['Metrics', 'Light'],
]) {
  test(`${set} is accessible in ${look}`, async ({ page, open }) => {
    await page.setViewportSize({ width: 390, height: 800 });
    await open(set, { look });
    await page.waitForLoadState('networkidle');
    await expectAccessible(page);
  });
}
