import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PROBE_TOOLS } from '../probeTools';
import { probeServer } from './probeServer';

const { plan, newUser, release } = probeServer();

test('a conversation is marked running, then unread until it is read', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'hold marks']);
  const run = await user.ask('Go');
  const path = `/conversations/${run.conversationId}`;
  expect(await user.get(path)).toMatchObject({ running: true, unread: false });

  release('hold marks');
  await user.settled(run);
  expect(await user.get(path)).toMatchObject({ running: false, unread: true });
  expect(await user.patch(path, { unread: false })).toMatchObject({
    unread: false,
  });
});

test('an empty change leaves a conversation as it was', async () => {
  const user = await newUser();
  const expected = await user.post('/conversations', { title: 'Trip' });
  expect(await user.patch(`/conversations/${expected.id}`, {})).toEqual(
    expected,
  );
});

test('search reads titles, questions and answers, and takes its words literally', async () => {
  const user = await newUser(...PROBE_TOOLS);
  await user.post('/conversations', { title: 'Ærø by bicycle' });
  plan(['research.web', '40% of puffins']);
  await user.answer('Tell me about 海鳥の生態');
  const search = async (q: string) =>
    (await user.get(`/conversations?q=${encodeURIComponent(q)}`)).items;

  expect(await search('BICY by')).toMatchObject([{ title: 'Ærø by bicycle' }]);
  expect(await search('海鳥')).toHaveLength(1);
  expect(await search('%')).toMatchObject([
    { excerpt: 'It found 40% of puffins.' },
  ]);
  expect(await search('_')).toEqual([]);
});

test('older messages come in pages', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'anything']);
  const { conversationId } = await user.answer('First');
  await user.answer('Second', { conversationId });
  const path = `/conversations/${conversationId}/messages?limit=3`;

  const newest = await user.get(path);
  expect(newest.items.map(({ position }: any) => position)).toEqual([2, 3, 4]);
  expect(newest.items[2].components).toHaveLength(1);
  expect(await user.get(`${path}&cursor=${newest.next}`)).toEqual({
    items: [expect.objectContaining({ role: 'user', text: 'First' })],
  });
});

test('deleting a conversation stops its run, and sync carries the deletion', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'hold deleted']);
  const { conversationId } = await user.ask('Go');
  await expect.poll(user.texts).toEqual(['hold deleted']);
  const before = await user.get('/sync?since=0');
  expect(before.conversations.changed).toMatchObject([{ id: conversationId }]);

  await user.delete(`/conversations/${conversationId}`);
  await expect.poll(() => user.calls()[0]?.step.signal.aborted).toBe(true);
  const after = await user.get(`/sync?since=${before.cursor}`);
  expect(after.conversations).toEqual({
    changed: [],
    deleted: [conversationId],
  });
  expect(after.permissions.changed).toEqual([]);
});

test.each([
  [{ text: ' \n ' }, 'Write a message first'],
  [{ text: 'x'.repeat(8001) }, 'at most 8000'],
  [{ text: 'a\0b' }, 'broken character'],
  [{ text: 'half \ud83d' }, 'broken character'],
  [{ text: 'Hi', timezone: 'Mars/Olympus' }, 'Unknown time zone'],
  [{ text: 'Hi', locale: 'not a locale' }, 'Unknown locale'],
])('a bad message (%#) is refused with its cause', async (fields, cause) => {
  const user = await newUser();
  const { id } = await user.post('/conversations');
  const { status, body } = await user.request(
    'POST',
    `/conversations/${id}/messages`,
    { id: randomUUID(), ...fields },
  );
  expect(status).toBe(400);
  expect(body.error.message).toContain(cause);
});
