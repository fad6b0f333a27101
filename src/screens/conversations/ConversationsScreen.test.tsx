import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { press, settle } from '../../../test/app/renderConversation';
import { refuse } from '../../../test/app/scriptedFetch';
import { startScriptedServer } from '../../../test/app/scriptedServer';
import { signedInPlatform } from '../../../test/app/testPlatform';

jest.useFakeTimers();

let server;
let platform;
let lease;
let lisbon;
beforeEach(async () => {
  server = startScriptedServer();
  lease = server.putConversation({ title: 'Lease' });
  lisbon = server.putConversation({ title: 'Lisbon' });
  platform = await signedInPlatform(server);
});

const advanceTime = milliseconds => settle(undefined, milliseconds);
const flushSearchDebounce = () => advanceTime(300);

async function searchFor(query) {
  await settle(() =>
    fireEvent.changeText(screen.getByLabelText('Search conversations'), query),
  );
  await flushSearchDebounce();
}

async function renameLease(title) {
  await settle(() => fireEvent(screen.getByText('Lease'), 'longPress'));
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await press('Save');
}

test('shows skeletons until the first sync responds', async () => {
  server.routes['GET /sync'] = () => new Promise(() => {});
  await renderApp(platform);
  expect(screen.getByLabelText('Loading conversations')).toBeOnTheScreen();
});

test('Retry loads the list after a failed sync', async () => {
  const handleSync = server.routes['GET /sync'];
  server.routes['GET /sync'] = () =>
    refuse(500, 'internal', 'Database unavailable.');
  await renderApp(platform);
  expect(screen.getByText('Database unavailable.')).toBeOnTheScreen();

  server.routes['GET /sync'] = handleSync;
  await press('Retry');
  expect(screen.getByText('Lease')).toBeOnTheScreen();
});

test.each(['running', 'unread', 'pinned'])(
  'a row’s accessible name includes the %s mark',
  async mark => {
    await renderApp(platform);
    await settle(() => server.putConversation({ id: lease.id, [mark]: true }));
    expect(screen.getByLabelText(`Lease, Just now, ${mark}`)).toBeOnTheScreen();
  },
);

test('a stale search response is ignored', async () => {
  server.routes['GET /conversations'] = ({ query }) =>
    query.q === 'rent'
      ? new Promise(resolve => setTimeout(resolve, 2000, { items: [lease] }))
      : { items: [lisbon] };
  await renderApp(platform);
  await searchFor('rent');
  await searchFor('trams');
  await advanceTime(3000);
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
  expect(screen.queryByText('Lease')).toBeNull();
});

test('a failed search warns that results are incomplete', async () => {
  server.routes['GET /conversations'] = () => refuse(500);
  await renderApp(platform);
  await searchFor('rent');
  expect(screen.getByText(/matches may be missing/)).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  server.routes['GET /conversations'] = () => ({ items: [] });
  await renderApp(platform);
  await searchFor('zeppelin');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('Show more appends the next page of search results', async () => {
  server.routes['GET /conversations'] = ({ query }) =>
    query.cursor ? { items: [lisbon] } : { items: [lease], next: '1' };
  await renderApp(platform);
  await searchFor('rent');
  await press('Show more');
  await flushSearchDebounce();
  expect(screen.getAllByText(/^(Lease|Lisbon)$/)).toHaveLength(2);
});

test('a blank title is rejected', async () => {
  await renderApp(platform);
  await renameLease('  ');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('a failed rename keeps the typed title beside the error', async () => {
  server.routes['PATCH /conversations/:id'] = () =>
    refuse(500, 'internal', 'Database unavailable.');
  await renderApp(platform);
  await renameLease('Flat lease');
  expect(screen.getByText('Database unavailable.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flat lease');
});

describe('launched offline with a cached list', () => {
  beforeEach(async () => {
    await renderApp(platform);
    screen.unmount();
    server.network.state = 'down';
    await renderApp(platform);
    await advanceTime(10_000);
  });

  test('shows the list under an Offline banner', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Lease')).toBeOnTheScreen();
  });

  test('search matches cached titles', async () => {
    await searchFor('LEAS');
    expect(screen.getByText('Lease')).toBeOnTheScreen();
    expect(screen.queryByText('Lisbon')).toBeNull();
  });

  test('Delete is disabled', async () => {
    await press('Options for Lease');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});
