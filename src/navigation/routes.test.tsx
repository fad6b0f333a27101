// jest.config.js runs this file twice: with iOS and with Android module resolution.

import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { renderApp, resizeWindow } from '../../test/app/renderApp';
import { press, settle } from '../../test/app/renderConversation';
import { startScriptedServer } from '../../test/app/scriptedServer';
import { seedAccount, SEEDED_IDS } from '../../test/app/seedAccount';
import { signedInPlatform } from '../../test/app/testPlatform';
import { pages, tabs } from './routes';

/** For each route, text that appears only once its data has rendered. */
const EXPECTED_TEXT = {
  Conversations: /Heat pumps/,
  Journal: /Winter walk/,
  Memory: /Lives in Leeds/,
  Tasks: /Weather in Oslo/,
  Settings: /owner@example.org/,
  Conversation: /Electricity use/,
  TaskEditor: /Save task/,
  JournalEntry: /separated by commas/,
  Attachment: /Amount/,
  Permissions: /Web research/,
  Audit: /The assistant used “Web research”/,
  Devices: /Desktop app/,
  Workspace: /No folder chosen/,
  FormatHandlers: /GPX track/,
  ServiceStatus: /Answering/,
};

jest.useFakeTimers();

let server;
let platform;

beforeEach(async () => {
  server = startScriptedServer();
  seedAccount(server);
  const workspace = {
    pickFolder: jest.fn(),
    openFolder: jest.fn(),
    releaseFolder: jest.fn(),
  };
  platform = {
    ...(await signedInPlatform(server)),
    kind: Platform.OS,
    workspace,
  };
});

async function navigateTo(name: string) {
  const { navigation } = screen.UNSAFE_getByType(tabs[0].component).props;
  await settle(() => navigation.navigate(name, SEEDED_IDS));
  await settle();
}

function pressHardwareBack() {
  const topModal = screen.UNSAFE_getAllByType(Modal).at(-1);
  return settle(() => fireEvent(topModal, 'requestClose'), 500);
}

/** A string outside <Text> is an error on phones, but renders in a browser. */
function findUnwrappedStrings() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(getDirectStrings);
}

function getDirectStrings(element) {
  return element.children.flatMap(child => {
    if (typeof child === 'string') {
      return child;
    }
    return typeof child.type === 'string' ? [] : getDirectStrings(child);
  });
}

describe(`on ${Platform.OS}`, () => {
  test.each([...tabs, ...pages])('$name renders', async ({ name }) => {
    await renderApp(platform);
    await navigateTo(name);
    expect(screen.getAllByText(EXPECTED_TEXT[name])[0]).toBeOnTheScreen();
    expect(findUnwrappedStrings()).toEqual([]);
  });

  test('SignIn renders', async () => {
    await platform.secrets.remove('session');
    await renderApp({ ...platform, defaultServerUrl: undefined });
    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });

  test('DeletionStatus renders', async () => {
    server.routes['GET /me'] = () => ({
      id: server.account.userId,
      oidcSubject: 'subject',
      displayName: 'owner',
      email: null,
      createdAt: '2027-01-07T10:00:00.000Z',
      memoryEnabled: true,
      deletionStatus: 'requested',
      purgeAt: '2027-01-14T10:00:00.000Z',
    });
    await renderApp(platform);
    expect(screen.getByRole('heading', { name: /delet/i })).toBeOnTheScreen();
  });

  test('the sidebar renders at tablet width', async () => {
    await renderApp(platform);
    await resizeWindow(1024, 768);
    expect(screen.getByLabelText('Sidebar')).toBeOnTheScreen();
  });

  test('a close request closes a sheet', async () => {
    await renderApp(platform);
    await press('Options for Heat pumps');
    await pressHardwareBack();
    expect(screen.queryByText('Rename')).toBeNull();
  });

  test('a close request closes an expanded chart', async () => {
    await renderApp(platform);
    await navigateTo('Conversation');
    await press('Expand Electricity use');
    await pressHardwareBack();
    expect(screen.queryByTestId('full-view')).toBeNull();
  });
});
