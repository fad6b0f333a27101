import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createSmtpDelivery } from '../../server/src/auth/smtpDelivery';
import { signIn } from '../apiClient';
import { beginFlow, postJson, type SignInFlow } from '../signInFlow';
import { startSmtpInbox } from '../smtpInbox';
import { startTestServer, type TestServerOptions } from '../testServer';
import { startSharedServer } from './sharedServer';

const from = 'Binnacle <binnacle@example.org>';
const smtp = await startSmtpInbox();
const codeDelivery = createSmtpDelivery({ url: smtp.url, from });

afterAll(smtp.close);
const server = await startSharedServer({ codeDelivery });

async function anotherProcess(options: TestServerOptions) {
  const other = await startTestServer({
    database: server.database,
    codeDelivery,
    ...options,
  });
  onTestFinished(other.close);
  return other;
}

async function toCallback(flow: SignInFlow) {
  await flow.askForCode('reader@example.org');
  await flow.enterCode((await smtp.takeMail()).code);
  return flow;
}

test('a phone signs in with PKCE, state, nonce and a code that came by SMTP', async () => {
  const flow = await beginFlow(server.url, { platform: 'ios' });
  expect([...flow.authorisationUrl.searchParams.keys()]).toEqual(
    expect.arrayContaining(['code_challenge', 'state', 'nonce']),
  );
  await flow.askForCode('Phone@Example.org');
  const mail = await smtp.takeMail();
  expect(mail.to).toEqual(['phone@example.org']);
  expect(mail.source).toContain(`From: ${from}`);

  await flow.enterCode(mail.code);
  expect(flow.address().href).toMatch(/^app\.binnacle:\/\/sign-in\?code=/);
  const { body } = await flow.exchange();
  const sameUser = await signIn(server, 'phone@example.org');
  expect((await sameUser.audit())[0]).toMatchObject({
    action: 'session.start',
    detail: { platform: 'ios', deviceId: body.deviceId },
  });
});

test('a callback needs its own verifier and state, and works once', async () => {
  const flow = await toCallback(await beginFlow(server.url));
  const other = await beginFlow(server.url);
  const state = other.authorisationUrl.searchParams.get('state');
  const callback = Object.fromEntries(flow.address().searchParams);
  expect(
    JSON.stringify(
      await server.database.query('select * from provider_records'),
    ),
  ).not.toContain(callback.code);
  expect((await flow.exchange({ codeVerifier: 'v'.repeat(43) })).status).toBe(
    400,
  );
  expect((await flow.exchange({ state })).status).toBe(400);
  expect((await other.exchange({ ...callback, state })).status).toBe(400);

  const replies = await Promise.all([flow.exchange(), flow.exchange()]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
  expect((await flow.exchange()).status).toBe(400);
});

test("a device keeps its id across sign-ins, but can't take another user's", async () => {
  const exchangeAs = async (deviceId?: string) =>
    (
      await (
        await toCallback(await beginFlow(server.url))
      ).exchange({ deviceId })
    ).body.deviceId;
  const own = await exchangeAs();
  expect(await exchangeAs(own)).toBe(own);

  const stranger = await signIn(server);
  expect(await exchangeAs(stranger.deviceId)).not.toBe(stranger.deviceId);
  expect((await stranger.request('GET', '/me')).status).toBe(200);
});

test('Cancel returns to the app with access_denied', async () => {
  const flow = await beginFlow(server.url, { platform: 'android' });
  await flow.cancel();
  expect(flow.address().href).toMatch(
    /^app\.binnacle:\/\/sign-in\?error=access_denied/,
  );
});

test('processes behind a TLS proxy share a sign-in, without reaching their public address', async () => {
  const env = { PUBLIC_URL: 'https://binnacle.invalid' };
  const processes = [
    await anotherProcess({ env }),
    await anotherProcess({ env }),
  ];
  const origins: string[] = [];
  const route = (url: URL) =>
    processes[origins.push(url.origin) % 2]!.url + url.pathname + url.search;

  const flow = await toCallback(await beginFlow(processes[0]!.url, { route }));
  expect(new Set(origins)).toEqual(new Set([env.PUBLIC_URL]));
  expect(flow.cookies.get('_interaction')).toMatch(
    /samesite=lax; secure; httponly/,
  );
  const atOldAddress = await signIn(server, 'reader@example.org');
  expect((await flow.exchange()).body.userId).toBe(atOldAddress.userId);
});

test('an address taken off the list loses its session at the next refresh', async () => {
  const { body } = await (
    await toCallback(await beginFlow(server.url))
  ).exchange();
  const stricter = await anotherProcess({
    env: { ALLOWED_EMAILS: 'owner@example.org' },
  });
  expect((await postJson(stricter.url, '/auth/refresh', body)).status).toBe(
    401,
  );
});

test("a mail server's refusal is logged for the owner, without the address or password", async () => {
  const url = smtp.url.replace('p%40ss', 'mistyped');
  const other = await anotherProcess({
    codeDelivery: createSmtpDelivery({ url, from }),
  });
  const page = await (
    await beginFlow(other.url)
  ).askForCode('private@example.org');
  expect(page.status).toBe(200);
  await expect.poll(() => other.logs.join()).toMatch(/EAUTH.*check SMTP_URL/);
  expect(other.logs.join()).not.toMatch(/private@|mistyped/);
});
