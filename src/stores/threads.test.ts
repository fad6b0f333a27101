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
  await threads.refresh(conversation.id);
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
  await threads.prefetch(conversation);
  expect(getPositions()).toEqual([3, 4]);
});

test('an unchanged conversation is prefetched once', async () => {
  await threads.prefetch(conversation);
  await threads.prefetch(conversation);
  expect(server.requests(MESSAGES_ROUTE)).toHaveLength(1);
});

test('prefetches never evict an opened thread', async () => {
  await threads.refresh(conversation.id);
  for (let index = 0; index < 30; index += 1) {
    await threads.prefetch(server.putConversation({ title: 'Other' }));
  }
  expect(getPositions()).toEqual([1, 2, 3, 4]);
});

test('deleting a conversation removes its prefetched messages', async () => {
  await threads.prefetch(conversation);
  server.put('conversations', conversation.id);
  await jest.advanceTimersByTimeAsync(0);
  expect(getThread()).toMatchObject({ messages: [], status: 'gone' });
});

test('a prefetched run that completes caches a whole page', async () => {
  server.ask(conversation.id, 'Question');
  await threads.prefetch(conversation);
  server.replay(wholeRun);
  await jest.advanceTimersByTimeAsync(0);

  failMessageRequests();
  ({ threads } = await startServices(platform));
  await threads.refresh(conversation.id);
  expect(getPositions()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('cached messages join an adjacent prefetched turn', async () => {
  await restartWithCache(1);
  await threads.prefetch(conversation);
  failMessageRequests();
  await threads.refresh(conversation.id);
  expect(getPositions()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('cached messages are omitted if a gap follows them', async () => {
  await restartWithCache(2);
  await threads.prefetch(conversation);
  failMessageRequests();
  await threads.refresh(conversation.id);
  expect(getPositions()).toEqual([7, 8]);
});
