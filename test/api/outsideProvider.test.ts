import { expect, onTestFinished, test } from 'vitest';
import { reservePort } from '../reservePort';
import { startOutsideProvider, type ProviderHabits } from '../outsideProvider';
import { beginFlow, postJson } from '../signInFlow';
import { startTestServer } from '../testServer';

const profile = { name: 'The Owner', email: 'owner@example.org' };
const usual: ProviderHabits = {
  path: '/realms/home',
  authMethods: ['client_secret_basic', 'client_secret_post'],
  profile,
};

async function serverWith(
  habits: Partial<ProviderHabits>,
  mistype = (issuer: string) => issuer,
) {
  const PORT = String(await reservePort());
  const provider = await startOutsideProvider(
    `http://localhost:${PORT}/auth/callback`,
    { ...usual, ...habits },
  );
  const OIDC_ISSUER = mistype(provider.env.OIDC_ISSUER);
  const server = await startTestServer({
    env: { ...provider.env, OIDC_ISSUER, PORT },
  });
  onTestFinished(provider.close);
  onTestFinished(server.close);
  return server;
}

test.for<[string, Partial<ProviderHabits>, string]>([
  [
    'a confidential client, and the name only in userinfo',
    { path: '', profileOnlyInUserinfo: true },
    'The Owner',
  ],
  [
    'a final slash, no iss and HS256',
    { path: '/application/o/binnacle/', omitsIss: true, signsWithSecret: true },
    'The Owner',
  ],
  [
    'a public client, and only a user name',
    { authMethods: ['none'], profile: { preferred_username: 'own\0er' } },
    'owner',
  ],
  [
    'the secret only in the body, and no profile',
    { authMethods: ['client_secret_post'], profile: {} },
    'You',
  ],
])('signs in through a provider with %s', async ([, habits, displayName]) => {
  const server = await serverWith(habits);
  const { body } = await (
    await beginFlow(server.url, { platform: 'android' })
  ).exchange();
  const me = await fetch(`${server.url}/me`, {
    headers: { authorization: `Bearer ${body.accessToken}` },
  });
  expect(await me.json()).toMatchObject({
    oidcSubject: 'subject-1',
    displayName,
  });
});

test('refuses a callback with the wrong issuer or nonce, and leaves the built-in provider off', async () => {
  const server = await serverWith({});
  const flow = await beginFlow(server.url);
  expect((await flow.exchange({ iss: undefined })).status).toBe(400);
  expect((await flow.exchange({ iss: 'https://id.example.org' })).status).toBe(
    400,
  );
  expect((await flow.exchange()).status).toBe(200);

  const route = (url: URL) => url.href.replace('nonce=', 'nonce=other');
  const otherNonce = await (await beginFlow(server.url, { route })).exchange();
  expect(otherNonce.body.error.code).toBe('sign_in_failed');
  expect((await fetch(`${server.url}/oidc/auth`)).status).toBe(404);
});

test('names the setting when discovery fails', async () => {
  const server = await serverWith({}, issuer => `${issuer}/`);
  const start = { platform: 'web', codeChallenge: 'c'.repeat(43) };
  const { status, body } = await postJson(server.url, '/auth/start', start);
  expect(status).toBe(502);
  expect(body.error.message).toContain('OIDC_ISSUER');
});
