import type { Secrets } from '../secrets';

/** Starts the app anew on a phone whose keychain and files are these. */
function launch(
  keychain = new Map<string, string>(),
  files = new Map<string, string>(),
): Secrets {
  const storageOn = (items: Map<string, string>) => ({
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => items.set(key, value),
    clear: async () => items.clear(),
    async removeItem(key: string) {
      if (!items.delete(key)) {
        throw new Error('An error occured while removing value');
      }
    },
  });
  jest.resetModules();
  jest.doMock('react-native-encrypted-storage', () => storageOn(keychain));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => storageOn(files),
  }));
  return require('./secrets').phoneSecrets;
}

test('keeps secrets across launches, in encrypted storage only', async () => {
  const [keychain, files] = [new Map(), new Map()];
  await launch(keychain, files).set('session', 'token');
  expect(await launch(keychain, files).get('session')).toBe('token');
  expect([...files.values()]).not.toContain('token');
});

test('a new installation ignores what the last one left in the keychain', async () => {
  const keychain = new Map();
  await launch(keychain).set('session', 'token');
  expect(await launch(keychain).get('session')).toBeUndefined();
});

test('removing twice is no error', async () => {
  const secrets = launch();
  await secrets.set('access', 'token');
  await secrets.remove('access');
  await secrets.remove('access');
  expect(await secrets.get('access')).toBeUndefined();
});

test('exclusive work takes turns, also after a failure', async () => {
  const secrets = launch();
  const failing = secrets.exclusively(async () => {
    await secrets.set('session', 'first');
    throw new Error('Failed');
  });
  const following = secrets.exclusively(() => secrets.get('session'));
  await expect(failing).rejects.toThrow('Failed');
  expect(await following).toBe('first');
});

test('a keychain error rejects, and is not reported as a missing secret', async () => {
  const keychain = new Map();
  const error = new Error('An error occured while retrieving value');
  jest.spyOn(keychain, 'get').mockImplementation(() => {
    throw error;
  });
  await expect(launch(keychain).get('session')).rejects.toBe(error);
});
