import { AppState, Linking } from 'react-native';
import { createPhoneSignInBrowser } from './signInBrowser';

const AUTHORIZE_URL = 'https://id.example.org/authorize';
const CALLBACK_URL = 'app.binnacle://sign-in?code=c&state=s';

jest.useFakeTimers();

function createBrowser() {
  const browser = createPhoneSignInBrowser();
  const handleUrl = jest.mocked(Linking.addEventListener).mock.lastCall![1];
  const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  return { browser, emitUrl: url => handleUrl({ url }), emitAppState };
}

async function openBrowser() {
  const context = createBrowser();
  const listener = jest.fn();
  context.browser.onReturn(listener);
  await context.browser.open(AUTHORIZE_URL);
  context.emitAppState('background');
  return { ...context, listener };
}

test('opens the provider in the system browser', async () => {
  await openBrowser();
  expect(Linking.openURL).toHaveBeenLastCalledWith(AUTHORIZE_URL);
});

test('rejects when no browser is installed', async () => {
  const error = new Error('No Activity found to handle Intent');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(error);
  await expect(openBrowser()).rejects.toBe(error);
});

test('reports only the callback when it precedes the foreground', async () => {
  const { listener, emitUrl, emitAppState } = await openBrowser();
  emitUrl(CALLBACK_URL);
  emitAppState('active');
  jest.runAllTimers();
  expect(listener.mock.calls).toEqual([[{ callbackUrl: CALLBACK_URL }]]);
});

test('reports only the callback when it follows the foreground', async () => {
  const { listener, emitUrl, emitAppState } = await openBrowser();
  emitAppState('active');
  jest.advanceTimersByTime(300);
  emitUrl(CALLBACK_URL);
  jest.runAllTimers();
  expect(listener.mock.calls).toEqual([[{ callbackUrl: CALLBACK_URL }]]);
});

test('reports one cancellation for a return without a callback', async () => {
  const { listener, emitAppState } = await openBrowser();
  for (const state of ['active', 'background', 'active'] as const) {
    emitAppState(state);
    jest.runAllTimers();
  }
  expect(listener.mock.calls).toEqual([[{}]]);
});

test('ignores a URL that is not the callback', async () => {
  const { listener, emitUrl } = await openBrowser();
  emitUrl('app.binnacle://elsewhere');
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [CALLBACK_URL, { callbackUrl: CALLBACK_URL }],
  ['app.binnacle://elsewhere', undefined],
  [null, undefined],
])('maps the initial URL %s to %j', async (url, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  expect(await createBrowser().browser.launchReturn()).toEqual(expected);
});

describe('when the callback is both an event and the initial URL', () => {
  beforeEach(() => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(CALLBACK_URL);
  });

  test('launchReturn skips it after a listener received it', async () => {
    const { browser, emitUrl } = await openBrowser();
    emitUrl(CALLBACK_URL);
    expect(await browser.launchReturn()).toBeUndefined();
  });

  test('launchReturn yields it if no listener was registered', async () => {
    const { browser, emitUrl } = createBrowser();
    emitUrl(CALLBACK_URL);
    expect(await browser.launchReturn()).toEqual({ callbackUrl: CALLBACK_URL });
  });
});
