import { createHash } from 'node:crypto';
import {
  accountOf,
  createDevice,
  refusal,
  scriptServer,
  SERVER,
} from '../../test/app/signInDevice';

async function atProvider() {
  const server = scriptServer();
  const device = createDevice();
  const app = await device.launch();
  await app.state().signIn();
  return { ...server, ...app, device };
}

test('sends the whole callback with the verifier of its challenge', async () => {
  const { state, open, comeBack, callsTo } = await atProvider();
  expect(open).toHaveBeenCalledWith('https://id.example.org/authorize');
  await comeBack(
    'code=abc%3D%3D&state=state-1&iss=https%3A%2F%2Fid.example.org',
  );

  const { codeVerifier, ...callback } = callsTo('/auth/token')[0].body;
  expect(callback).toEqual({
    code: 'abc==',
    state: 'state-1',
    iss: 'https://id.example.org',
  });
  expect(callsTo('/auth/start')[0].body).toEqual({
    platform: 'ios',
    codeChallenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
  });
  expect(state()).toMatchObject({ status: 'signed_in', account: accountOf(1) });
});

test('finishes although the app was killed while the browser was open', async () => {
  const { device, callsTo } = await atProvider();
  const callbackUrl = 'app.binnacle://sign-in?code=c&state=state-1';
  expect((await device.launch({ callbackUrl })).state().status).toBe(
    'signed_in',
  );

  // Android hands the same address in again when the app is reopened from Recents.
  expect((await device.launch({ callbackUrl })).state().status).toBe(
    'signed_in',
  );
  expect(callsTo('/auth/token')).toHaveLength(1);
});

test('notices a cancel, yet accepts that page if the user goes back and finishes it', async () => {
  const { state, comeBack } = await atProvider();
  await comeBack();
  expect(state()).toMatchObject({
    status: 'signed_out',
    signInError: 'Sign-in was cancelled.',
  });
  await state().signIn();
  await comeBack('code=c&state=state-1');
  expect(state()).toMatchObject({
    status: 'signed_in',
    signInError: undefined,
  });
});

test.each([
  ['code=c&state=another', "wasn't started here"],
  ['error=access_denied&state=state-1', 'cancelled or refused'],
  ['error=server_error&state=state-1', "couldn't sign you in"],
])(
  'the callback %s is explained and never exchanged',
  async (query, message) => {
    const { state, comeBack, callsTo } = await atProvider();
    await comeBack(query);
    expect(state().status).toBe('signed_out');
    expect(state().signInError).toContain(message);
    expect(callsTo('/auth/token')).toEqual([]);
  },
);

test('knows who is signed in, and signs out, without a connection', async () => {
  const { comeBack, device } = await atProvider();
  await comeBack('code=c&state=state-1');
  globalThis.fetch = () =>
    Promise.reject(new TypeError('Network request failed'));

  const { state } = await device.launch();
  expect(state()).toMatchObject({ status: 'signed_in', account: accountOf(1) });
  await state().signOut();
  expect((await device.launch()).state()).toMatchObject({
    status: 'signed_out',
    ended: { reason: 'chosen' },
  });
});

test.each([
  ['expired', accountOf(1).deviceId],
  ['revoked', undefined],
] as const)(
  'after "%s" it signs in again as the device %s',
  async (reason, deviceId) => {
    const { state, comeBack, callsTo } = await atProvider();
    await comeBack('code=c&state=state-1');
    await state().end(reason);
    await state().signIn();
    await comeBack('code=c&state=state-2');
    expect(callsTo('/auth/token')[1].body.deviceId).toBe(deviceId);
    expect(state()).toMatchObject({ status: 'signed_in', ended: undefined });
  },
);

test('shows Sign-in when the secrets cannot be read', async () => {
  const device = createDevice();
  device.secrets.get = () => Promise.reject(new Error('Keychain locked'));
  expect((await device.launch()).state()).toMatchObject({
    status: 'signed_out',
    signInError: "Your saved sign-in couldn't be read.",
  });
});

describe('the server address', () => {
  test.each([
    [' Binnacle.Example.org ', SERVER],
    [`${SERVER}/app/conversations?x=1`, SERVER],
    ['binnacle.example.org:8443', `${SERVER}:8443`],
    ['http://localhost:4100', 'http://localhost:4100'],
  ])('"%s" is kept as %s', async (typed, serverUrl) => {
    scriptServer();
    const device = createDevice({});
    await (await device.launch()).state().setServer(typed);
    expect((await device.launch()).state().serverUrl).toBe(serverUrl);
  });

  test.each([
    ['', 'Enter an address'],
    ['my server', 'Enter an address'],
    ['ftp://example.org', 'Enter an address'],
    ['http://example.org', 'Use an https address'],
    ['example.org', 'No Binnacle server answered at https://example.org'],
  ])('"%s" is refused', async (typed, message) => {
    scriptServer().routes['/health'] = () => refusal(404, 'not_found');
    const { state } = await createDevice({}).launch();
    await expect(state().setServer(typed)).rejects.toThrow(message);
    expect(state().serverUrl).toBeUndefined();
  });

  test("a change of server abandons the last one's sign-in", async () => {
    const { state, comeBack, callsTo } = await atProvider();
    await state().setServer('other.example.org');
    await comeBack('code=c&state=state-1');
    expect(callsTo('/auth/token')).toEqual([]);
  });
});
