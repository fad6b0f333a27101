import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { purgeDueAccounts } from '../../server/src/account/purge';
import { verifyChain } from '../../server/src/audit/verifyChain';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { proposeHandler } from '../../server/src/formatHandlers/handlers';
import { RUN_TIMEOUT_MS, signIn, type ApiClient } from '../apiClient';
import { openSocket } from '../socketClient';
import { startSharedServer } from './sharedServer';
import { answerWithFile } from './workspaceDevice';

const DAY_MS = 86_400_000;

const server = await startSharedServer();

function requestDeletion(user: ApiClient) {
  return user.post('/me/deletion', { confirm: 'DELETE' });
}

async function advanceDaysAndPurge(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await purgeDueAccounts(server.context);
}

describe('a deletion request', () => {
  test('requires the exact confirmation word', async () => {
    const user = await signIn(server);
    const { status } = await user.request('POST', '/me/deletion', {
      confirm: 'delete',
    });
    expect(status).toBe(400);
  });

  test('ends the sessions of all devices', async () => {
    const laptop = await signIn(server);
    const phone = await signIn(server, laptop.email);
    await requestDeletion(laptop);
    for (const device of [laptop, phone]) {
      expect((await device.request('GET', '/me')).body.error.code).toBe(
        'deleted',
      );
    }
  });

  test('cancels active runs', async () => {
    const user = await signIn(server);
    const run = await user.ask('What is the weather in Oslo?');
    await requestDeletion(user);
    const rows = await server.database.query(
      'select state from runs where id = $1',
      [run.id],
    );
    expect(rows).toEqual([{ state: 'cancelled' }]);
  });
});

describe('a session started after the request', () => {
  let user: ApiClient;
  beforeAll(async () => {
    const earlierSession = await signIn(server);
    await requestDeletion(earlierSession);
    await advanceDaysAndPurge(6);
    user = await signIn(server, earlierSession.email);
  });

  test('sees the status "requested" until the seventh day', async () => {
    expect((await user.get('/me')).deletionStatus).toBe('requested');
  });

  test.each(['/sync', '/conversations', '/audit', '/memories'])(
    'cannot read %s',
    async path => {
      expect((await user.request('GET', path)).status).toBe(403);
    },
  );

  test('cannot open the socket', async () => {
    const socket = await openSocket(server.url);
    socket.send({ type: 'hello', token: user.tokens().accessToken });
    expect((await socket.next(() => true)).error.code).toBe(
      'deletion_requested',
    );
  });
});

describe('the purge', () => {
  const MARKER = 'purgemarker';
  const OTHER_MARKER = 'keepmarker';
  let user: ApiClient;
  let otherUser: ApiClient;
  let rowsBefore: Row[];
  let rowsAfter: Row[];

  type Row = { table: string; text: string };

  async function dumpDatabase(): Promise<Row[]> {
    const tables = await server.database.query(
      "select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')",
    );
    const selects = tables.map(
      ({ schemaname, tablename }) =>
        `select '${tablename}' as table, record::text as text from ${schemaname}.${tablename} record`,
    );
    return server.database.query(
      `${selects.join(' union all ')} order by 1, 2`,
    );
  }

  /** A bytea column is dumped as hexadecimal, so both encodings of `term` are searched. */
  function findRows(rows: Row[], term: string) {
    const pattern = new RegExp(
      `${term}|${Buffer.from(term).toString('hex')}`,
      'i',
    );
    return rows.filter(({ text }) => pattern.test(text));
  }

  function findTables(rows: Row[], term: string) {
    return [...new Set(findRows(rows, term).map(({ table }) => table))].sort();
  }

  async function createUserWithData(marker: string) {
    const client = await signIn(server, `${marker}@example.org`);
    await client.patch('/me', { memoryEnabled: true });
    await client.post('/memories', { text: marker });
    const entryPath = `/journal/${randomUUID()}`;
    for (const updatedAt of ['2026-01-02T00:00:00Z', '2026-01-01T00:00:00Z']) {
      await client.put(entryPath, {
        date: '2026-01-01',
        title: marker,
        body: marker + updatedAt,
        tags: [marker],
        updatedAt,
      });
    }
    await client.post('/tasks', {
      prompt: marker,
      recurrence: 'daily',
      timeOfDay: '08:00',
      timezone: 'UTC',
      active: false,
    });
    await client.put('/workspace', { folderUri: marker, folderPath: marker });
    await client.allow('device.files');
    const csv = `name,amount\n${marker},1\nother,2\n`;
    await answerWithFile(client, `Read ${marker}.csv in my workspace`, csv);
    const form = new FormData();
    form.set('file', new File([csv], `${marker}.csv`));
    const attachment = await client.post('/attachments', form);
    await client.allow('research.web');
    await client.answer(`What is the latest news about ${marker}?`, {
      attachmentIds: [attachment.id],
    });
    await inUserTransaction(server.context, client.userId, scope =>
      proposeHandler(scope, {
        id: randomUUID(),
        mimeType: marker,
        formatName: marker,
        code: marker,
      }),
    );
    return client;
  }

  /** A job's row is deleted shortly after its run has ended. */
  function waitForEmptyJobQueue() {
    const sql = 'select id from graphile_worker._private_jobs';
    return vi.waitFor(
      async () => expect(await server.database.query(sql)).toEqual([]),
      RUN_TIMEOUT_MS,
    );
  }

  beforeAll(async () => {
    user = await createUserWithData(MARKER);
    otherUser = await createUserWithData(OTHER_MARKER);
    await waitForEmptyJobQueue();
    rowsBefore = await dumpDatabase();
    await requestDeletion(user);
    await advanceDaysAndPurge(7);
    rowsAfter = await dumpDatabase();
  });

  test('is tested with data in every table that has a user_id', async () => {
    const userTables = await server.database.query(
      "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'",
    );
    expect(findTables(rowsBefore, user.userId)).toEqual(
      [...userTables.map(({ table_name }) => table_name), 'users'].sort(),
    );
  });

  test('leaves the marker in no table', () => {
    expect(findTables(rowsBefore, MARKER)).toContain('attachment_chunks');
    expect(findRows(rowsAfter, MARKER)).toEqual([]);
  });

  test('leaves the user id only in the audit chain', () => {
    expect(findTables(rowsAfter, user.userId)).toEqual(['audit_entries']);
  });

  test('leaves a chain that still verifies', async () => {
    expect(await verifyChain(server.context, user.userId)).toEqual({
      intact: true,
    });
  });

  test("leaves another user's rows unchanged", () => {
    expect(findRows(rowsAfter, otherUser.userId)).toEqual(
      findRows(rowsBefore, otherUser.userId),
    );
  });

  test('is reported as "done" to the new account of the same identity', async () => {
    const newUser = await signIn(server, user.email);
    expect(newUser.userId).not.toBe(user.userId);
    expect((await newUser.get('/me')).deletionStatus).toBe('done');
  });
});
