import { SOCKET_UNAUTHORISED } from '@binnacle/protocol';
import { scriptSockets, type Network } from '../../test/app/scriptedSockets';
import { createConnection } from './connection';
import { openWebSocket } from './link';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const pass = jest.advanceTimersByTimeAsync;

async function connect(state: Network['state'] = 'up') {
  const network = { state };
  const sockets = scriptSockets(network);
  const onFrame = jest.fn();
  const connection = createConnection({
    openLink: handlers =>
      openWebSocket('https://binnacle.test/socket', handlers),
    accessToken: async refused => (refused ? 'renewed' : 'first'),
    onFrame,
  });
  connection.check();
  await pass(0);
  const status = () => connection.store.getState().status;
  return { network, sockets, connection, status, onFrame };
}

test('says hello with its token, and renews only one that was refused', async () => {
  const { sockets, status } = await connect();
  sockets.drop();
  await pass(250);
  sockets.drop(SOCKET_UNAUTHORISED);
  expect(status()).toBe('connecting');
  await pass(250);
  expect(sockets.received).toEqual(
    ['first', 'first', 'renewed'].map(token => ({ type: 'hello', token })),
  );
  expect(status()).toBe('online');
});

test('backs off up to a limit, and tries at once when asked to check', async () => {
  const { network, sockets, connection, status } = await connect('down');
  await pass(120_000);
  const waits = sockets.dialledAt
    .slice(1)
    .map((at, index) => at - sockets.dialledAt[index]);
  expect(waits[0]).toBeLessThanOrEqual(250);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(7_499);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);
  expect(status()).toBe('offline');

  network.state = 'up';
  connection.check();
  connection.check();
  await pass(0);
  expect(status()).toBe('online');
  expect(sockets.open.size).toBe(1);
});

test('keeps a quiet link, and gives up one that stops answering', async () => {
  const { network, sockets, status } = await connect();
  await pass(100_000);
  expect(sockets.dialledAt).toHaveLength(1);
  network.state = 'silent';
  await pass(32_000);
  expect(status()).toBe('offline');
});

test('delivers a frame sent between two links, after hello', async () => {
  const { sockets, connection } = await connect();
  sockets.drop();
  connection.send({ type: 'stop', runId: 'run' });
  await pass(250);
  expect(sockets.received.map(({ type }) => type)).toEqual([
    'hello',
    'hello',
    'stop',
  ]);
});

test('passes over a frame from a newer server', async () => {
  const { sockets, onFrame } = await connect();
  sockets.broadcast({ type: 'novelty' } as never);
  sockets.broadcast({ type: 'changed' });
  await pass(0);
  expect(onFrame.mock.calls).toEqual([
    [{ type: 'ready' }],
    [{ type: 'changed' }],
  ]);
});

test('stays closed, even if it was dialling', async () => {
  const { sockets, connection } = await connect();
  sockets.drop();
  connection.check();
  connection.close();
  await pass(60_000);
  expect(sockets.dialledAt).toHaveLength(1);
});

test.each([
  [1008, 'too_many'],
  [1009, 'too_large'],
])('reports close code %d as a %s error', async (closeCode, errorCode) => {
  const { sockets, onFrame } = await connect();

  sockets.drop(closeCode);

  expect(onFrame).toHaveBeenLastCalledWith({
    type: 'error',
    error: { code: errorCode, message: expect.any(String) },
  });
});

test('reconnect reports a lost network without waiting for a ping timeout', async () => {
  const { network, connection, status } = await connect();
  network.state = 'down';
  connection.reconnect();
  await pass(250);
  expect(status()).toBe('offline');
});
