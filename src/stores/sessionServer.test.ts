import { findServer } from './sessionServer';

afterEach(() => jest.restoreAllMocks());

test('a release build rejects http for localhost', async () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));
  await expect(findServer('http://localhost:4100')).rejects.toThrow(
    'Use an https address',
  );
});
