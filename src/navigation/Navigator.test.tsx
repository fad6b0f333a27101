import { fireEvent, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import { mountApp, renderApp, resizeWindow } from '../../test/app/renderApp';
import { press, settle } from '../../test/app/renderConversation';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { signedInPlatform } from '../../test/app/testPlatform';
import * as instants from '../format/instants';
import { darkColors } from '../theme/colors';

jest.useFakeTimers();

let platform;
beforeEach(async () => {
  const server = startScriptedServer();
  server.putConversation({ title: 'Heat pumps' });
  platform = await signedInPlatform(server);
});

test('unfolding adds the sidebar without remounting the screen', async () => {
  await renderApp(platform);
  await press('Options for Heat pumps');
  await resizeWindow(840, 700);
  expect(screen.getByLabelText('Sidebar')).toBeOnTheScreen();
  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

test('a recreated activity reopens the conversation with its draft', async () => {
  const App = createApp(platform);
  await mountApp(App);
  await press(/^Heat pumps/);
  await settle(() =>
    fireEvent.changeText(screen.getByLabelText('Message'), 'And in winter?'),
  );
  screen.unmount();

  await mountApp(App);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And in winter?');
});

test('a recreated activity reopens the focused tab, not the one in params.screen', async () => {
  const App = createApp(platform);
  await mountApp(App);
  await resizeWindow(840, 700);
  await press(/^Heat pumps/);
  await press('Memory');
  await resizeWindow(390, 844);
  await press('Settings');
  screen.unmount();

  await mountApp(App);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeSelected();
});

test('a recreated activity reopens a journal entry that is not uploaded yet', async () => {
  const App = createApp(platform);
  await mountApp(App);
  await press('Journal');
  await press('New entry');
  await settle(() =>
    fireEvent.changeText(screen.getByLabelText('Entry'), 'Rain all day'),
  );
  screen.unmount();

  await mountApp(App);
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Rain all day');
});

test('a phone in landscape keeps the tab bar', async () => {
  await renderApp(platform);
  await resizeWindow(844, 390);
  expect(screen.queryByLabelText('Sidebar')).toBeNull();
  expect(screen.getByRole('button', { name: 'Conversations' })).toBeSelected();
});

test('the appearance setting persists across launches', async () => {
  await renderApp(platform);
  await press('Settings');
  await settle(() =>
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' })),
  );
  screen.unmount();

  await renderApp(platform);
  expect(screen.getByText('Heat pumps')).toHaveStyle({
    color: darkColors.text,
  });
});

test('corrupt stored preferences fall back to the defaults', async () => {
  await platform.storage.setItem('preferences/v1', '{"appear');
  await renderApp(platform);
  await press('Settings');
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

describe('after a render error in one screen', () => {
  let consoleErrorSpy;
  let formatRecencySpy;

  beforeEach(async () => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    formatRecencySpy = jest
      .spyOn(instants, 'formatRecency')
      .mockImplementation(() => {
        throw new Error('formatRecency failed');
      });
    await renderApp(platform);
  });

  afterEach(() => {
    consoleErrorSpy.mockRestore();
    formatRecencySpy.mockRestore();
  });

  test('the other tabs still open', async () => {
    expect(screen.getByText("This screen couldn't be shown")).toBeOnTheScreen();
    await press('Settings');
    expect(screen.getByText('Permissions')).toBeOnTheScreen();
  });

  test('Try again renders the screen', async () => {
    formatRecencySpy.mockRestore();
    await press('Try again');
    expect(screen.getByText('Heat pumps')).toBeOnTheScreen();
  });
});
