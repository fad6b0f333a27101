import type { Locator, Page } from '@playwright/test';
import { finishedAnswer, send } from './asking';
import {
  blockLeadCard,
  createConversation,
  getMessageList,
  getUserMessage,
  openConversation,
  TWO_AGENT_QUESTION,
} from './conversationPage';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './viewports';

/** Seven turns are more than one page of messages. */
const QUESTIONS = [
  'Oslo',
  'Bergen',
  'Lisbon',
  'Porto',
  'Madrid',
  'Vienna',
  'Leeds',
].map(city => `What is the weather in ${city}?`);
const SCROLL_STEP = 600;

test.use({ viewport: PHONE_VIEWPORT });

/** The distance in px from the top of the message list's viewport to `locator`. */
async function getViewportOffset(locator: Locator) {
  const box = await locator.boundingBox();
  const listBox = await getMessageList(locator.page()).boundingBox();
  return Math.round(box!.y - listBox!.y);
}

async function expectAtTop(locator: Locator, tolerance = 16) {
  await expect
    .poll(async () => Math.abs(await getViewportOffset(locator)))
    .toBeLessThan(tolerance);
}

async function scrollBy(page: Page, deltaY: number) {
  await getMessageList(page).hover({ position: { x: 4, y: 200 } });
  await page.mouse.wheel(0, deltaY);
}

async function scrollToTop(locator: Locator) {
  await scrollBy(locator.page(), await getViewportOffset(locator));
  await expectAtTop(locator, 2);
}

function getChartTitle(page: Page, city: string) {
  return page.getByRole('heading', {
    name: new RegExp(`^Temperature.*${city}`),
  });
}

test('older messages load above without moving the visible ones', async ({
  page,
  account,
}) => {
  await openConversation(page, await createConversation(account, QUESTIONS));
  const firstQuestion = getUserMessage(page, QUESTIONS[0]);
  const lastQuestion = getUserMessage(page, QUESTIONS[6]);
  await expectAtTop(lastQuestion);
  await expect(firstQuestion).toHaveCount(0);

  let expectedOffset = await getViewportOffset(lastQuestion);
  while ((await firstQuestion.count()) === 0) {
    await expect
      .poll(() => getMessageList(page).evaluate(list => list.scrollTop))
      .toBeGreaterThan(SCROLL_STEP);
    await scrollBy(page, -SCROLL_STEP);
    expectedOffset += SCROLL_STEP;
    await expect
      .poll(() => getViewportOffset(lastQuestion))
      .toBeCloseTo(expectedOffset, -1);
  }
});

test('the visible tile keeps its position while a tile above it fills', async ({
  page,
  server,
  account,
}) => {
  const unblockLeadCard = blockLeadCard(server);
  await openConversation(page, await createConversation(account));
  await send(page, TWO_AGENT_QUESTION);
  // Safari and phones have no native scroll anchoring.
  await getMessageList(page).evaluate(list =>
    list.style.setProperty('overflow-anchor', 'none'),
  );
  await expect(getButton(page, /Done$/)).toHaveCount(2);
  await scrollToTop(getChartTitle(page, 'Leeds'));
  unblockLeadCard();
  await finishedAnswer(page);
  await expectAtTop(getChartTitle(page, 'Leeds'), 4);
});

test.describe('scrolled to an earlier answer', () => {
  let conversationId: string;
  let visibleTitle: Locator;

  test.beforeEach(async ({ page, account }) => {
    conversationId = await createConversation(account, QUESTIONS.slice(0, 3));
    await openConversation(page, conversationId);
    await expectAtTop(getUserMessage(page, QUESTIONS[2]));
    visibleTitle = getChartTitle(page, 'Bergen');
    await scrollToTop(visibleTitle);
  });

  test('a button scrolls to the latest answer', async ({ page }) => {
    await getButton(page, 'Go to the latest answer').click();
    await expectAtTop(getUserMessage(page, QUESTIONS[2]));
  });

  test('a sent question scrolls to the top, however short its answer', async ({
    page,
  }) => {
    await send(page, 'Thanks');
    await expect(getUserMessage(page, 'Thanks')).toBeAttached();
    await finishedAnswer(page);
    await expectAtTop(getUserMessage(page, 'Thanks'));
  });

  test('a question from another device keeps the scroll position', async ({
    page,
    account,
  }) => {
    await account.answer('Hello', { conversationId });
    await expect(getUserMessage(page, 'Hello')).toBeAttached();
    await expectAtTop(visibleTitle, 4);
  });

  test('resizing keeps the visible tile at the top', async ({ page }) => {
    for (const width of [1440, 320, 700, 1100]) {
      await page.setViewportSize({ width, height: 800 });
      await expectAtTop(visibleTitle, 24);
    }
  });

  test('Back from another screen restores the scroll position', async ({
    page,
  }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await getButton(page, 'Settings').click();
    await expect(visibleTitle).toBeHidden();
    await page.goBack();
    await expectAtTop(visibleTitle, 24);
  });
});
