import { render, screen } from '@testing-library/react-native';
import { Appearance, AppRegistry } from 'react-native';
import { phonePlatform } from '../../src/platform/phone';
import { settle } from './renderConversation';

jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-encrypted-storage', () => ({
  clear: async () => null,
  getItem: async () => null,
}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../src/platform/phone/specs/NativeFolderAccess', () => ({}));

jest.useFakeTimers();

const registerComponent = jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation();

beforeAll(() => {
  require('../../index');
});

test('a new installation asks for the server address', async () => {
  const [, getApp] = registerComponent.mock.lastCall;
  const App = getApp();
  render(<App />);
  await settle();
  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});

test('a recreated activity gets the same app instance', () => {
  const [, getApp] = registerComponent.mock.lastCall;
  expect(getApp()).toBe(getApp());
});

test('the URL polyfill parses a sign-in callback with a padded code', () => {
  const { searchParams } = new URL('app.binnacle://sign-in?code=abc==&state=s');
  expect(searchParams.get('code')).toBe('abc==');
});

test('the system appearance clears the colour scheme override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  phonePlatform.setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
