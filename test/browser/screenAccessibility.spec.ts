import { expectAccessible } from './accessibility';
import { answerPrompt, finishedAnswer, send } from './asking';
import { openConversation, WEATHER_QUESTION } from './conversationPage';
import { expect, test } from './fixtures';
import { expectScreen, getButton } from './locators';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './viewports';

for (const options of [
  { colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
] as const) {
  test.describe(`${options.viewport.width} px, ${options.colorScheme}`, () => {
    test.use(options);
    test.beforeEach(({ account }) =>
      account.post('/conversations', { title: 'Lease' }),
    );

    test('the conversation list and its sheet pass axe', async ({ page }) => {
      await getButton(page, 'Options for Lease').click();
      await expectAccessible(page);
      await getButton(page, 'Close').click();
      await expectAccessible(page);
    });

    test('a conversation passes axe at each stage of a run', async ({
      page,
    }) => {
      await openConversation(page);
      await expectAccessible(page);
      await send(page, WEATHER_QUESTION);
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await answerPrompt(page, 'Weather lookup', 'Allow once');
      await finishedAnswer(page);
      await expectAccessible(page);
    });

    test('Settings and Permissions pass axe', async ({ page }) => {
      for (const title of ['Settings', 'Permissions']) {
        await getButton(page, new RegExp(`^${title}`)).click();
        await expectScreen(page, title);
        await expectAccessible(page);
      }
    });
  });
}

test('no screen overflows 320 px at a browser font size of 200%', async ({
  page,
  context,
  account,
}) => {
  await account.post('/conversations', { title: 'Lease' });
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 320, height: 640 });

  for (const [path, bodyText] of [
    ['conversations', 'Lease'],
    ['settings', 'Permissions'],
    ['settings/permissions', 'Web research'],
  ]) {
    await page.goto(`/app/${path}`);
    await expect(page.getByText(bodyText, { exact: true })).toHaveCSS(
      'font-size',
      '32px',
    );
    const overflowingTexts = await page
      .locator('#root *')
      .evaluateAll(nodes =>
        nodes
          .filter(
            node => node.getBoundingClientRect().right > window.innerWidth + 1,
          )
          .map(node => node.textContent),
      );
    expect(overflowingTexts).toEqual([]);
  }
});
