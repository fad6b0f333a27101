import { SOCKET_UNAUTHORISED } from '@binnacle/protocol';
import { expect, test } from 'vitest';
import { signIn } from '../apiClient';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

async function signInTwoDevices() {
  const laptop = await signIn(server);
  return { laptop, phone: await signIn(server, laptop.email) };
}

test('a revoked device leaves the list', async () => {
  const { laptop, phone } = await signInTwoDevices();
  expect((await laptop.get('/devices')).items).toHaveLength(2);
  await laptop.delete(`/devices/${phone.deviceId}`);
  expect((await laptop.get('/devices')).items).toMatchObject([
    { id: laptop.deviceId, platform: 'web' },
  ]);
});

test('revocation invalidates the tokens immediately', async () => {
  const { laptop, phone } = await signInTwoDevices();
  await laptop.delete(`/devices/${phone.deviceId}`);
  expect(await phone.request('GET', '/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'revoked' } },
  });
});

test('revocation closes the socket', async () => {
  const { laptop, phone } = await signInTwoDevices();
  const socket = await phone.connect();
  await laptop.delete(`/devices/${phone.deviceId}`);
  expect(await socket.closed).toBe(SOCKET_UNAUTHORISED);
});

test("another user's device is a 404", async () => {
  const [user, otherUser] = await Promise.all([signIn(server), signIn(server)]);
  expect(
    (await user.request('DELETE', `/devices/${otherUser.deviceId}`)).status,
  ).toBe(404);
});
