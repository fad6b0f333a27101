import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { listVersionBodies, putEntry } from '../journalFixtures';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let user: ApiClient;
beforeEach(async () => {
  user = await signIn(server);
});

const EARLIER = '2020-01-01T10:00:00.000Z';
const LATER = '2020-01-01T11:00:00.000Z';

async function createConflict() {
  const { id } = await putEntry(user, { body: 'Phone', updatedAt: EARLIER });
  const entry = await putEntry(user, { id, body: 'Laptop', updatedAt: LATER });
  const [version] = (await user.get(`/journal/${id}/versions`)).items;
  return { entry, versionPath: `/journal/${id}/versions/${version.revision}` };
}

describe('entries', () => {
  test('every field is stored at its limit', async () => {
    const fields = {
      date: '2024-02-29',
      title: 'T'.repeat(120),
      body: '語'.repeat(20_000),
      mood: 5,
      tags: [...'abcdefghij'],
    };
    const { id } = await putEntry(user, fields);
    expect(await user.get(`/journal/${id}`)).toMatchObject(fields);
  });

  test.each([
    ['title', 'T'.repeat(121)],
    ['body', 'b'.repeat(20_001)],
    ['body', 'NUL \0'],
    ['mood', 0],
    ['mood', 6],
    ['tags', [...'abcdefghijk']],
    ['date', '2027-02-30'],
    ['date', '0000-01-01'],
    ['updatedAt', '0000-01-01T00:00:00Z'],
  ])('an invalid %s is refused by name (case %#)', async (field, value) => {
    await expect(putEntry(user, { [field]: value })).rejects.toThrow(
      `"code":"invalid","message":"${field}: `,
    );
  });

  test('tags lose their "#" and duplicates', async () => {
    const entry = await putEntry(user, { tags: ['#Work', ' work', '', 'sea'] });
    expect(entry.tags).toEqual(['Work', 'sea']);
  });

  test('search needs every word, and ignores case and accents', async () => {
    const expected = await putEntry(user, {
      body: 'Café visit',
      tags: ['Oslo'],
    });
    await putEntry(user, { body: 'Cafe at home' });
    expect((await user.get('/journal?q=CAFE+osl')).items).toEqual([expected]);
  });

  test('another user’s entry is not found', async () => {
    const { entry, versionPath } = await createConflict();
    const otherUser = await signIn(server);
    const path = `/journal/${entry.id}`;
    const responses = await Promise.all([
      otherUser.request('GET', path),
      otherUser.request('PUT', path, { ...entry, body: 'Overwritten' }),
      otherUser.request('DELETE', path),
      otherUser.request('GET', `${path}/versions`),
      otherUser.request('POST', `${versionPath}/restore`, {}),
      otherUser.request('DELETE', versionPath),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
  });
});

describe('conflicts', () => {
  test('a later write wins, and the replaced text is kept', async () => {
    const { entry } = await createConflict();
    expect(entry).toMatchObject({ body: 'Laptop', versionCount: 1 });
    expect(await listVersionBodies(user, entry.id)).toEqual(['Phone']);
  });

  test('an earlier write that arrives late is kept as a version', async () => {
    const { id } = await putEntry(user, { body: 'Laptop', updatedAt: LATER });
    const entry = await putEntry(user, {
      id,
      body: 'Phone',
      updatedAt: EARLIER,
    });
    expect(entry.body).toBe('Laptop');
    expect(await listVersionBodies(user, id)).toEqual(['Phone']);
  });

  test('a retried losing write makes one version', async () => {
    const { id } = await putEntry(user, { body: 'Laptop', updatedAt: LATER });
    const write = {
      id,
      body: 'Phone',
      updatedAt: EARLIER,
      revision: randomUUID(),
    };
    await putEntry(user, write);
    expect((await putEntry(user, write)).versionCount).toBe(1);
  });

  test('a clock set in the future does not beat the next write', async () => {
    const { id } = await putEntry(user, { updatedAt: '2099-01-01T00:00:00Z' });
    expect((await putEntry(user, { id, body: 'Next' })).body).toBe('Next');
  });

  test('an edit of the current revision wins even from a slow clock', async () => {
    const { id, revision } = await putEntry(user, {
      body: 'Old',
      updatedAt: LATER,
    });
    const write = {
      id,
      body: 'New',
      updatedAt: EARLIER,
      baseRevisions: [revision],
    };
    expect(await putEntry(user, write)).toMatchObject({
      body: 'New',
      versionCount: 0,
    });
  });

  test('a fetched entry can be changed and sent back whole', async () => {
    const entry = await putEntry(user, { body: 'Old' });
    expect((await putEntry(user, { ...entry, body: 'New' })).body).toBe('New');
  });

  test('restoring swaps the version with the current text', async () => {
    const { entry, versionPath } = await createConflict();
    expect((await user.post(`${versionPath}/restore`, {})).body).toBe('Phone');
    expect(await listVersionBodies(user, entry.id)).toEqual(['Laptop']);
  });

  test('discarding a version leaves the entry’s text', async () => {
    const { entry, versionPath } = await createConflict();
    await user.delete(versionPath);
    expect(await user.get(`/journal/${entry.id}`)).toEqual({
      ...entry,
      versionCount: 0,
    });
  });

  test.each([
    ['revision', `baseRevisions=${randomUUID()}`],
    ['earlier version', 'versionCount=0'],
  ])(
    'a deletion is declined if there is an unseen %s',
    async (_name, query) => {
      const { entry } = await createConflict();
      const { status } = await user.request(
        'DELETE',
        `/journal/${entry.id}?${query}`,
      );
      expect(status).toBe(409);
    },
  );
});

describe('sync', () => {
  test('a write notifies the user’s other devices', async () => {
    const socket = await (await signIn(server, user.email)).connect();
    await putEntry(user);
    expect(await socket.next(({ type }) => type === 'changed')).toEqual({
      type: 'changed',
    });
  });

  test('a deletion is carried as an id', async () => {
    const { id } = await putEntry(user);
    const { cursor } = await user.get('/sync');
    await user.delete(`/journal/${id}`);
    const page = await user.get(`/sync?since=${cursor}`);
    expect(page.journal).toEqual({ changed: [], deleted: [id] });
  });

  test('long entries are split across pages', async () => {
    for (let index = 0; index < 30; index++) {
      await putEntry(user, { body: 'x'.repeat(20_000) });
    }
    const first = await user.get('/sync');
    const second = await user.get(`/sync?since=${first.cursor}`);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.journal.changed, ...second.journal.changed]).toHaveLength(
      30,
    );
  });

  test('a cursor ahead of the server restarts from 0', async () => {
    await putEntry(user);
    const firstPage = await user.get('/sync');
    expect(await user.get(`/sync?since=${firstPage.cursor + 1}`)).toEqual({
      ...firstPage,
      reset: true,
    });
  });

  test('a cursor from another epoch restarts from 0', async () => {
    await putEntry(user);
    const firstPage = await user.get('/sync');
    const page = await user.get(`/sync?since=${firstPage.cursor}&epoch=other`);
    expect(page).toEqual({ ...firstPage, reset: true });
  });

  test('a current cursor causes no reset', async () => {
    await putEntry(user);
    const { cursor } = await user.get('/sync');
    expect(await user.get(`/sync?since=${cursor}`)).toMatchObject({
      cursor,
      reset: false,
    });
  });
});
