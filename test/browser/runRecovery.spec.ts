import type { Run } from '@binnacle/protocol';
import type { Page, WebSocketRoute } from '@playwright/test';
import { answerPrompt, finishedAnswer } from './asking';
import {
  blockLeadCard,
  getComposer,
  getUserMessage,
  openConversation,
  TWO_AGENT_QUESTION,
} from './conversationPage';
import { expect, test } from './fixtures';
import { getButton } from './locators';

/** Proxies the page's WebSocket, so that a test can close it and refuse reconnection. */
async function proxySocket(page: Page) {
  const offlineBanner = page.getByRole('main').getByText('Offline');
  const openRoutes: WebSocketRoute[] = [];
  let acceptsConnections = true;
  await page.routeWebSocket('**/socket', async route => {
    if (acceptsConnections) {
      openRoutes.push(route, route.connectToServer());
    } else {
      await route.close();
    }
  });
  return {
    async disconnect() {
      acceptsConnections = false;
      await Promise.all(openRoutes.splice(0).map(route => route.close()));
      await expect(offlineBanner).toBeVisible();
    },
    async reconnect() {
      acceptsConnections = true;
      await expect(offlineBanner).toBeHidden();
    },
  };
}

function allowResearch(page: Page) {
  return answerPrompt(page, 'Web research', 'Allow once');
}

async function expectEachComponentOnce(page: Page, { state, components }: Run) {
  expect(state).toBe('completed');
  const answer = await finishedAnswer(page);
  await expect(getButton(answer, /^Expand/)).toHaveCount(components.length);
  await expect(getUserMessage(page, TWO_AGENT_QUESTION)).toHaveCount(1);
}

let run: Run;
let socket: Awaited<ReturnType<typeof proxySocket>>;

// Each test starts with the weather step's components shown and research awaiting permission.
test.beforeEach(async ({ page, account }) => {
  socket = await proxySocket(page);
  await account.allow('weather.lookup');
  run = await account.runWhen(
    await account.ask(TWO_AGENT_QUESTION),
    ({ prompt, components }) => prompt && components.length > 0,
  );
  await openConversation(page, run.conversationId);
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a prompt can be answered after the socket reconnects', async ({
  page,
  account,
}) => {
  await socket.disconnect();
  await socket.reconnect();
  await allowResearch(page);
  await expectEachComponentOnce(page, await account.settled(run));
});

test('a run that ended while the socket was closed is fetched on reconnection', async ({
  page,
  server,
  account,
}) => {
  const unblockLeadCard = blockLeadCard(server);
  await allowResearch(page);
  await socket.disconnect();
  unblockLeadCard();
  const completedRun = await account.settled(run);
  await Promise.all([
    page.waitForRequest(`**/runs/${run.id}`),
    socket.reconnect(),
  ]);
  await expectEachComponentOnce(page, completedRun);
});

test('a dismissed prompt reopens after a reload', async ({ page, account }) => {
  await getButton(page, 'Close').click();
  await page.reload();
  await allowResearch(page);
  await expectEachComponentOnce(page, await account.settled(run));
});

test('a reload during a run shows each component once', async ({
  page,
  server,
  account,
}) => {
  const unblockLeadCard = blockLeadCard(server);
  await allowResearch(page);
  await page.reload();
  await expect(getButton(page, 'Stop')).toBeVisible();
  unblockLeadCard();
  await expectEachComponentOnce(page, await account.settled(run));
});

test('answering on a second device closes the prompt on the first', async ({
  page,
  openDevice,
}) => {
  const secondPage = await openDevice();
  await openConversation(secondPage, run.conversationId);
  await allowResearch(secondPage);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a second device opened during a run shows each component once', async ({
  page,
  server,
  account,
  openDevice,
}) => {
  const secondPage = await openDevice();
  const unblockLeadCard = blockLeadCard(server);
  await allowResearch(page);
  await openConversation(secondPage, run.conversationId);
  await expect(getButton(secondPage, 'Stop')).toBeVisible();
  unblockLeadCard();
  await expectEachComponentOnce(secondPage, await account.settled(run));
});

test('with the API unreachable, a conversation opens read-only from the cache', async ({
  page,
}) => {
  await allowResearch(page);
  await finishedAnswer(page);
  await socket.disconnect();
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.reload();
  await expect(await finishedAnswer(page)).toContainText('°C');
  await getComposer(page).fill('And York?');
  await expect(getButton(page, 'Send')).toBeDisabled();
});
