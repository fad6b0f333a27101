import { wholeRun } from '../../test/app/runScripts';
import { refuse } from '../../test/app/scriptedFetch';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { startServices } from '../../test/app/startServices';
import { signedInPlatform } from '../../test/app/testPlatform';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MESSAGES_ROUTE = 'GET /conversations/:id/messages';

let server;
let platform;
let conversation;
let threads;

function addTurns(turnCount) {
  for (let index = 0; index < turnCount; index += 1) {
    server.ask(conversation.id, 'Question');
    server.replay(wholeRun);
  }
}

const getThread = () => threads.store.getState()[conversation.id];
const getPositions = () => getThread().messages.map(({ position }) => position);

function failMessageRequests() {
  server.routes[MESSAGES_ROUTE] = () => refuse(500, 'internal', 'Failed.');
}

/** Caches the conversation, then restarts the app after `newTurnCount` more turns. */
async function restartWithCache(newTurnCount) {
  await threads.refreshThread(conversation.id);
  await jest.advanceTimersByTimeAsync(0);
  server.sockets.drop();
  addTurns(newTurnCount);
  ({ threads } = await startServices(platform));
}

beforeEach(async () => {
  server = startScriptedServer();
  platform = await signedInPlatform(server);
  conversation = server.putConversation({ title: 'Lease' });
  addTurns(2);
  ({ threads } = await startServices(platform));
});

test('a prefetch loads only the last turn', async () => {
  await threads.prefetchThreads([conversation]);
  expect(getPositions()).toEqual([3, 4]);
});

test('an unchanged conversation is prefetched once', async () => {
  await threads.prefetchThreads([conversation]);
  await threads.prefetchThreads([conversation]);
  expect(server.requests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('a changed conversation is prefetched again', async () => {
  await threads.prefetchThreads([conversation]);
  server.sockets.drop();
  addTurns(2);
  await threads.prefetchThreads([
    { ...conversation, updatedAt: '2099-01-01T00:00:00.000Z' },
  ]);
  expect(getPositions()).toEqual([7, 8]);
});

test('a failed prefetch is retried', async () => {
  const listMessages = server.routes[MESSAGES_ROUTE];
  failMessageRequests();
  await threads.prefetchThreads([conversation]);
  server.routes[MESSAGES_ROUTE] = listMessages;
  await threads.prefetchThreads([conversation]);
  expect(getPositions()).toEqual([3, 4]);
});

test('scrolling a tall list by one row sends one request', async () => {
  const conversations = Array.from({ length: 31 }, () =>
    server.putConversation({ title: 'Other' }),
  );
  await threads.prefetchThreads(conversations.slice(0, 30));
  const requestCount = server.requests(MESSAGES_ROUTE).length;
  await threads.prefetchThreads(conversations.slice(1));
  expect(server.requests(MESSAGES_ROUTE)).toHaveLength(requestCount + 1);
});

test('prefetches never evict an opened thread', async () => {
  await threads.refreshThread(conversation.id);
  for (let index = 0; index < 30; index += 1) {
    await threads.prefetchThreads([server.putConversation({ title: 'Other' })]);
  }
  expect(getPositions()).toEqual([1, 2, 3, 4]);
});

test('deleting a conversation removes its prefetched messages', async () => {
  await threads.prefetchThreads([conversation]);
  server.put('conversations', conversation.id);
  await jest.advanceTimersByTimeAsync(0);
  expect(getThread()).toMatchObject({ messages: [], status: 'gone' });
});

test('a prefetched run that completes caches a whole page', async () => {
  server.ask(conversation.id, 'Question');
  await threads.prefetchThreads([conversation]);
  server.replay(wholeRun);
  await jest.advanceTimersByTimeAsync(0);

  failMessageRequests();
  ({ threads } = await startServices(platform));
  await threads.refreshThread(conversation.id);
  expect(getPositions()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('cached messages join an adjacent prefetched turn', async () => {
  await restartWithCache(1);
  await threads.prefetchThreads([conversation]);
  failMessageRequests();
  await threads.refreshThread(conversation.id);
  expect(getPositions()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('cached messages are omitted if a gap follows them', async () => {
  await restartWithCache(2);
  await threads.prefetchThreads([conversation]);
  failMessageRequests();
  await threads.refreshThread(conversation.id);
  expect(getPositions()).toEqual([7, 8]);
});
