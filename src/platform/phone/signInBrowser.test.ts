import { AppState, Linking } from 'react-native';
import { phoneSignInBrowser } from './signInBrowser';

const CALLBACK = 'app.binnacle://sign-in?code=c&state=s';

async function inBrowser() {
  const returned = jest.fn();
  phoneSignInBrowser.onReturn(returned);
  await phoneSignInBrowser.open('https://id.example.org/authorize');
  const onLink = jest.mocked(Linking.addEventListener).mock.lastCall![1];
  const onState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  onState('background');
  return { returned, onLink, onState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the callback and no cancel, when the link precedes the foreground', async () => {
  const { returned, onLink, onState } = await inBrowser();
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://id.example.org/authorize',
  );
  onLink({ url: CALLBACK });
  onState('active');
  jest.runAllTimers();
  expect(returned.mock.calls).toEqual([[{ callbackUrl: CALLBACK }]]);
});

test('reports the callback and no cancel, when the link follows the foreground', async () => {
  const { returned, onLink, onState } = await inBrowser();
  onState('active');
  jest.advanceTimersByTime(300);
  onLink({ url: CALLBACK });
  jest.runAllTimers();
  expect(returned.mock.calls).toEqual([[{ callbackUrl: CALLBACK }]]);
});

test('reports one cancel when the user comes back without a callback', async () => {
  const { returned, onLink, onState } = await inBrowser();
  onLink({ url: 'app.binnacle://elsewhere' });
  for (const state of ['active', 'background', 'active'] as const) {
    onState(state);
    jest.runAllTimers();
  }
  expect(returned.mock.calls).toEqual([[{}]]);
});

test.each([
  [CALLBACK, { callbackUrl: CALLBACK }],
  ['app.binnacle://elsewhere', undefined],
  [null, undefined],
])('a launch by %s', async (url, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  expect(await phoneSignInBrowser.launchReturn()).toEqual(expected);
});
