import { expect, onTestFinished, test } from 'vitest';
import { createAuthCleanupTasks } from '../../server/src/auth/cleanup';
import { endSessions } from '../../server/src/auth/sessions';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { signIn } from '../apiClient';
import { beginFlow, postJson } from '../signInFlow';
import { startTestServer } from '../testServer';
import { startSharedServer } from './sharedServer';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const server = await startSharedServer();

/** New tokens, or the code of the refusal. */
async function refresh({ refreshToken }: { refreshToken: string }) {
  const { body } = await postJson(server.url, '/auth/refresh', {
    refreshToken,
  });
  return body.error?.code ?? body;
}

async function access(
  { accessToken }: { accessToken: string },
  { url } = server,
) {
  const response = await fetch(`${url}/me`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return response.ok
    ? 'accepted'
    : `${response.status} ${(await response.json()).error.code}`;
}

const newSession = async () => (await signIn(server)).tokens();

test('an access token lasts 15 minutes, and nothing else passes for one', async () => {
  const tokens = await newSession();
  const start = { platform: 'web', codeChallenge: 'c'.repeat(43) };
  const { state } = (await postJson(server.url, '/auth/start', start)).body;
  for (const accessToken of [
    '',
    tokens.refreshToken,
    state,
    tokens.accessToken.slice(0, -4),
  ]) {
    expect(await access({ accessToken })).toBe('401 expired');
  }
  server.clock.advance(14 * MINUTE);
  expect(await access(tokens)).toBe('accepted');
  server.clock.advance(MINUTE);
  expect(await access(tokens)).toBe('401 expired');
  expect(await access(await refresh(tokens))).toBe('accepted');
});

test('refresh tokens rotate, and are neither stored nor logged', async () => {
  const first = await newSession();
  const second = await refresh(first);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  const kept = JSON.stringify([
    await server.database.query('select * from sessions, refresh_tokens'),
    server.logs,
  ]);
  expect(kept).toContain(first.deviceId);
  expect(kept).not.toContain(first.refreshToken);
  expect(kept).not.toContain(second.refreshToken);
});

test('a replay ends that session and no other, and is audited', async () => {
  const phone = await signIn(server);
  const laptop = await signIn(server, phone.email);
  const newest = await refresh(await refresh(phone.tokens()));

  expect(await refresh(phone.tokens())).toBe('expired');
  expect(await access(newest)).toBe('401 expired');
  expect(await refresh(newest)).toBe('expired');
  expect(await laptop.audit()).toMatchObject([
    { action: 'session.start', detail: { deviceId: phone.deviceId } },
    { action: 'session.start', detail: { deviceId: laptop.deviceId } },
    {
      action: 'session.end',
      outcome: 'denied',
      detail: { cause: 'token_replayed' },
    },
  ]);
});

test.for([0, 5 * MINUTE, 20 * DAY])(
  'a lost reply can be asked for again after %i ms',
  async wait => {
    const tokens = await newSession();
    await refresh(tokens);
    server.clock.advance(wait);
    expect(await access(await refresh(await refresh(tokens)))).toBe('accepted');
  },
);

test('tabs that refresh at the same moment all get the same token', async () => {
  const tokens = await newSession();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => refresh(tokens)),
  );
  expect(new Set(replies.map(reply => reply.refreshToken)).size).toBe(1);
  expect(await access(await refresh(replies[7]))).toBe('accepted');
});

test("two holders of one token can't both carry on", async () => {
  const copied = await newSession();
  const rightful = await refresh(copied);
  server.clock.advance(2 * MINUTE);
  const other = await refresh(copied);
  expect(await refresh(rightful)).toBe('expired');
  expect(await access(other)).toBe('401 expired');
});

test('a session ends after 30 idle days, or 180 in all', async () => {
  const idle = await newSession();
  server.clock.advance(30 * DAY);
  expect(await refresh(idle)).toBe('expired');

  let busy = await newSession();
  for (let day = 29; day < 180; day += 29) {
    server.clock.advance(29 * DAY);
    busy = await refresh(busy);
  }
  expect(await access(busy)).toBe('accepted');
  server.clock.advance(6 * DAY);
  expect(await refresh(busy)).toBe('expired');
});

test('signing out takes effect at once on another process, socket included', async () => {
  const other = await startTestServer({
    database: server.database,
    clock: server.clock,
  });
  onTestFinished(other.close);
  const phone = await signIn(other);
  const laptop = await signIn(other, phone.email);
  const socket = await phone.connect();

  await postJson(server.url, '/auth/sign-out', phone.tokens());
  expect(await access(phone.tokens(), other)).toBe('401 revoked');
  expect(await refresh(phone.tokens())).toBe('revoked');
  expect(await socket.closed).toBe(4401);
  expect(socket.frames).toContainEqual({
    type: 'signed_out',
    reason: 'revoked',
    deviceId: phone.deviceId,
  });
  expect(await access(laptop.tokens(), other)).toBe('accepted');
});

test('devices that were away learn why they were signed out, until the task forgets them', async () => {
  const phone = await signIn(server);
  const laptop = await refresh((await signIn(server, phone.email)).tokens());
  await (await beginFlow(server.url)).askForCode(phone.email);
  await inUserTransaction(server.context, phone.userId, scope =>
    endSessions(scope, { reason: 'deleted' }),
  );
  const [task] = createAuthCleanupTasks(server.context);

  server.clock.advance(100 * DAY);
  await task!.run();
  expect([await refresh(phone.tokens()), await refresh(laptop)]).toEqual([
    'deleted',
    'deleted',
  ]);

  server.clock.advance(300 * DAY);
  await task!.run();
  for (const table of [
    'devices',
    'sessions',
    'refresh_tokens',
    'provider_records',
    'sign_in_codes',
  ]) {
    expect(await server.database.query(`select * from ${table}`)).toEqual([]);
  }
});

test('a refresh request with a platform updates the device', async () => {
  const { refreshToken, deviceId } = await newSession();

  await postJson(server.url, '/auth/refresh', {
    refreshToken,
    platform: 'desktop',
  });

  expect(
    await server.database.query('select platform from devices where id = $1', [
      deviceId,
    ]),
  ).toEqual([{ platform: 'desktop' }]);
});
