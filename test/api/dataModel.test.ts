import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { proposeHandler } from '../../server/src/formatHandlers/handlers';
import { signIn } from '../apiClient';
import { startSharedServer } from './sharedServer';
import { DAILY_TASK } from './taskFixture';

const server = await startSharedServer();
const user = await signIn(server);
await user.patch('/me', { memoryEnabled: true });
await user.allow('weather.lookup');
await user.post('/memories', { text: 'Lives in Leeds' });
await user.post('/tasks', DAILY_TASK);
await user.put(`/journal/${randomUUID()}`, {
  date: '2027-01-07',
  updatedAt: '2027-01-07T10:00:00Z',
});
await inUserTransaction(server.context, user.userId, scope =>
  proposeHandler(scope, {
    id: randomUUID(),
    mimeType: 'application/gpx+xml',
    formatName: '.gpx',
    code: '',
  }),
);

function listUserIds(records: { userId?: string }[]) {
  return [...new Set(records.map(({ userId }) => userId))];
}

test.each([
  '/audit',
  '/conversations',
  '/devices',
  '/format-handlers',
  '/journal',
  '/memories',
  '/permissions',
  '/tasks',
])('every record of GET %s has its userId', async path => {
  const { items } = await user.get(path);
  expect(listUserIds(items)).toEqual([user.userId]);
});

test.each([
  'conversations',
  'formatHandlers',
  'journal',
  'memories',
  'permissions',
  'tasks',
])('every synced record of %s has its userId', async kind => {
  const page = await user.get('/sync?since=0');
  expect(listUserIds(page[kind].changed)).toEqual([user.userId]);
});
