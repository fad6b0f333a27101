import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

/** The conversation does not exist, so a request within the limits returns 404 and starts no run. */
function postMessage(user: ApiClient, text = 'Hello') {
  return user.request('POST', `/conversations/${randomUUID()}/messages`, {
    id: randomUUID(),
    text,
  });
}

describe('after 1,200 messages in a minute', () => {
  let user: ApiClient;
  const statusCodes = new Set<number>();
  beforeAll(async () => {
    user = await signIn(server);
    for (let batchIndex = 0; batchIndex < 60; batchIndex += 1) {
      const responses = await Promise.all(
        Array.from({ length: 20 }, () => postMessage(user)),
      );
      responses.forEach(response => statusCodes.add(response.status));
    }
  });

  test('none of them was rate-limited', () => {
    expect([...statusCodes]).toEqual([404]);
  });

  test('the next message is rejected with the limit and a retry time', async () => {
    const { status, body } = await postMessage(user);

    expect(status).toBe(429);
    expect(body.error.message).toMatch(
      /more than 1200 messages in a minute\. Try again in \d+/,
    );
  });

  test('another user is not rate-limited', async () => {
    expect((await postMessage(await signIn(server))).status).toBe(404);
  });
});

describe('after 120 sign-in requests from one client behind the proxy', () => {
  function postSignInStart(forwardedFor: string, remoteAddress = '127.0.0.1') {
    return server.api.inject({
      method: 'POST',
      url: '/auth/start',
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
      payload: { platform: 'web', codeChallenge: 'c'.repeat(43) },
    });
  }
  const CLIENT_IP = '192.0.2.1';
  const OTHER_IP = '192.0.2.2';
  beforeAll(async () => {
    for (let index = 0; index < 120; index += 1) {
      await postSignInStart(CLIENT_IP);
    }
  });

  test('its next request is rejected with a retry time', async () => {
    const response = await postSignInStart(CLIENT_IP);

    expect(response.statusCode).toBe(429);
    expect(response.json().error.message).toMatch(/Try again in \d+/);
  });

  test('another client behind the proxy is not rate-limited', async () => {
    expect((await postSignInStart(OTHER_IP)).statusCode).toBe(200);
  });

  test('X-Forwarded-For is ignored from a peer outside TRUST_PROXY', async () => {
    expect((await postSignInStart(OTHER_IP, CLIENT_IP)).statusCode).toBe(429);
  });
});

test('a message over 8,000 characters is rejected with the limit', async () => {
  const { status, body } = await postMessage(
    await signIn(server),
    'a'.repeat(8001),
  );

  expect(status).toBe(400);
  expect(body.error.message).toContain('at most 8000 characters');
});

test('a JSON body over 256 kB is rejected with the limit', async () => {
  const { status, body } = await postMessage(
    await signIn(server),
    'a'.repeat(256 * 1024),
  );

  expect(status).toBe(413);
  expect(body.error.message).toBe(
    'That is too much to send at once. The limit is 256 kB.',
  );
});

test('an oversized frame closes the socket with code 1009', async () => {
  const client = await (await signIn(server)).connect();

  client.socket.send('a'.repeat(256 * 1024 + 1));

  expect(await client.closed).toBe(1009);
});

test('more than 1,000 frames in 30 seconds close the socket with code 1008', async () => {
  const client = await (await signIn(server)).connect();

  for (let index = 0; index <= 1000; index += 1) {
    client.send({ type: 'ping' });
  }

  expect(await client.closed).toBe(1008);
});
