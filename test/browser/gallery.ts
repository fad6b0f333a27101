import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { serveGallery } from '../../dev/gallery/serveGallery';

type Open = (set: string, choices?: Record<string, string>) => Promise<void>;

/** Tests of the dashboard alone, in the gallery. Its sample links lead to a blank page. */
export const test = base.extend<{ open: Open }, { galleryUrl: string }>({
  galleryUrl: [
    async ({ browserName: _ }, provide) => {
      const gallery = await serveGallery();
      await provide(gallery.url);
      await gallery.close();
    },
    { scope: 'worker' },
  ],
  async open({ page, context, galleryUrl }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await context.route(
      ({ href }) => !href.startsWith(galleryUrl),
      route => route.fulfill({ body: '' }),
    );
    await provide(async (set, choices) => {
      await page.goto(
        `${galleryUrl}?${new URLSearchParams({ set, ...choices })}`,
      );
      await expect(page.getByTestId('dashboard')).toBeVisible();
    });
    expect(errors).toEqual([]);
  },
});

export function tile(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function boxOf(locator: Locator) {
  return (await locator.boundingBox())!;
}

/** A finger's drag from the middle of an element, which the browser may take as a scroll. */
export async function drag(locator: Locator, across: number, down: number) {
  const page = locator.page();
  const { x, y, width, height } = await boxOf(locator);
  const input = await page.context().newCDPSession(page);
  for (let step = 0; step <= 5; step += 1) {
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (across * step) / 5,
          y: y + height / 2 + (down * step) / 5,
        },
      ],
    });
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
