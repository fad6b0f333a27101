import { expect } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { boxOf, drag, test, tile } from './gallery';

test('the tooltip follows the mouse and leaves with it', async ({
  page,
  open,
}) => {
  await open('Answer');
  await page.getByRole('slider').hover({ position: { x: 5, y: 90 } });
  await expect(page.getByTestId('tooltip')).toHaveText('Jan 2026Usage612 kWh');
  await page.mouse.move(0, 0);
  await expect(page.getByTestId('tooltip')).toBeHidden();
});

test('keys move the tooltip, which stays inside a narrow chart', async ({
  page,
  open,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await open('Answer');
  const chart = page.getByRole('slider');
  for (const [key, spoken] of [
    ['ArrowRight', 'Jan 2026, Usage 612 kWh'],
    ['End', 'Jun 2027, Forecast 219 kWh (116–322)'],
    ['ArrowLeft', 'May 2027, Forecast 275 kWh (181–369)'],
    ['PageDown', 'Mar 2027, Forecast 478 kWh (405–551)'],
    ['PageDown', 'Jan 2027, Forecast 624 kWh (582–666)'],
  ]) {
    await chart.press(key);
    await expect(chart).toHaveAttribute('aria-valuetext', spoken);
    const frame = await boxOf(chart);
    const { x, width } = await boxOf(page.getByTestId('tooltip'));
    expect(x).toBeGreaterThanOrEqual(frame.x);
    expect(x + width).toBeLessThanOrEqual(frame.x + frame.width);
  }
});

test.describe('on a touch screen', () => {
  test.use({
    hasTouch: true,
    isMobile: true,
    viewport: { width: 390, height: 700 },
  });

  test('a tap shows the tooltip, and a second one hides it', async ({
    page,
    open,
  }) => {
    await open('Charts');
    await page.getByRole('slider').first().tap();
    await expect(page.getByTestId('tooltip')).toContainText('10 Jan 2027');
    await page.getByRole('slider').first().tap();
    await expect(page.getByTestId('tooltip')).toBeHidden();
  });

  test('a drag across moves the tooltip, and a drag up scrolls', async ({
    page,
    open,
  }) => {
    await open('Charts');
    const chart = page.getByRole('slider').first();
    const { y } = await boxOf(chart);
    await drag(chart, 150, 0);
    await expect(page.getByTestId('tooltip')).toContainText('13 Jan 2027');
    await drag(chart, 0, -200);
    await expect.poll(async () => (await boxOf(chart)).y).toBeLessThan(y - 100);
    await expect(page.getByTestId('tooltip')).toBeHidden();
  });
});

test('the legend toggles the dashed forecast and its band', async ({
  page,
  open,
}) => {
  await open('Answer');
  const forecast = page.getByRole('checkbox', { name: 'Forecast, 80% range' });
  const shapes = page.locator('path[stroke-dasharray], path[fill-opacity]');
  await expect(shapes).toHaveCount(2);
  await forecast.click();
  await expect(shapes).toHaveCount(0);
  await forecast.press('Space');
  await expect(shapes).toHaveCount(2);
});

test('the full view switches between line, bar and data', async ({
  page,
  open,
}) => {
  await open('Answer');
  await page.getByRole('button', { name: 'Expand Electricity use' }).click();
  const view = page.getByTestId('full-view');
  await expect(view.getByRole('slider')).toHaveAccessibleName(/^Line chart/);
  await view.getByRole('radio', { name: 'Bar' }).click();
  await expect(view.getByRole('slider')).toHaveAccessibleName(/^Bar chart/);
  await view.getByRole('radio', { name: 'Data' }).click();
  await expect(view.getByText('18 rows')).toBeVisible();
  await expectAccessible(page);
  await view.getByRole('button', { name: 'How this was computed' }).click();
  await expect(page.getByText('meter-readings.csv, 36 rows')).toBeVisible();
});

for (const text of ['100%', '200%']) {
  test(`only long names are cut short, at ${text} text`, async ({
    page,
    open,
  }) => {
    await page.setViewportSize({ width: 320, height: 700 });
    await open('Charts', { text });
    await expect(tile(page, 'All zero').getByRole('slider')).toBeAttached();
    await page.evaluate(() => document.fonts.ready);
    const withCutLabels = await page
      .getByTestId('plot')
      .locator('[dir]')
      .evaluateAll(labels =>
        labels
          .filter(label => label.scrollWidth > label.clientWidth)
          .map(label => label.closest('[role=group]')!.ariaLabel),
      );
    expect(new Set(withCutLabels)).toEqual(new Set(['Long names']));
  });
}
