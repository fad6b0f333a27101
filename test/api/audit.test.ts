import { describe, expect, test } from 'vitest';
import { runWithoutAuditTriggers } from '../../dev/audit/tampering';
import { appendAudit } from '../../server/src/audit/appendAudit';
import { BATCH_SIZE } from '../../server/src/audit/verifyChain';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { signIn, type ApiClient } from '../apiClient';
import { startTestServer } from '../testServer';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

function appendToolUses(
  { userId }: ApiClient,
  entryCount: number,
  context = server.context,
) {
  return inUserTransaction(context, userId, async scope => {
    for (let index = 0; index < entryCount; index += 1) {
      await appendAudit(scope, {
        actor: 'agent',
        agent: 'research',
        tool: 'research.web',
        action: 'tool.use',
        outcome: 'allowed',
        personal: { outgoing: [`query ${index} \0 \ud800 é`] },
      });
    }
  });
}

/** Entry 1 is the sign-in, and entries 2 to 5 are tool uses with personal records. */
async function createUserWithLog() {
  const user = await signIn(server);
  await appendToolUses(user, 4);
  return user;
}

async function listSeqs(user: ApiClient, query: string) {
  const { items } = await user.get(`/audit?${query}`);
  return items.map(({ seq }: any) => seq);
}

test.each([
  "update audit_entries set action = 'x'",
  'delete from audit_entries',
  'truncate audit_entries cascade',
  "update audit_personal set facts = '{}'",
  'truncate audit_personal',
])('PostgreSQL rejects: %s', async statement => {
  await expect(server.database.query(statement)).rejects.toThrow('append-only');
});

describe('POST /audit/verify', () => {
  test('reports an unmodified log of several batches as intact', async () => {
    const user = await signIn(server);
    await appendToolUses(user, 2 * BATCH_SIZE);
    expect(await user.post('/audit/verify', {})).toEqual({ intact: true });
  });

  test('reports a removed entry at the end of a batch', async () => {
    const user = await signIn(server);
    await appendToolUses(user, BATCH_SIZE);
    await runWithoutAuditTriggers(
      server.database.url,
      'delete from audit_entries where user_id = $1 and seq = $2',
      [user.userId, BATCH_SIZE],
    );
    expect(await user.post('/audit/verify', {})).toEqual({
      intact: false,
      brokenAt: BATCH_SIZE,
    });
  });

  test.each([
    'delete from audit_entries',
    'update audit_entries set seq = -seq',
  ])('reports a log with no positive seq after: %s', async statement => {
    const user = await signIn(server);
    await runWithoutAuditTriggers(
      server.database.url,
      `${statement} where user_id = $1`,
      [user.userId],
    );
    expect(await user.post('/audit/verify', {})).toEqual({
      intact: false,
      brokenAt: 1,
    });
  });

  test('answers more concurrent requests than the pool has connections', async () => {
    const user = await createUserWithLog();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => user.post('/audit/verify', {})),
    );
    expect(replies).toEqual(Array(20).fill({ intact: true }));
  });

  test('stays intact with concurrent writers on two servers', async () => {
    const secondServer = await startTestServer({ database: server.database });
    const user = await signIn(server);
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        appendToolUses(user, 2, (index % 2 ? server : secondServer).context),
      ),
    ).finally(secondServer.close);
    expect(await user.audit()).toHaveLength(41);
    expect(await user.post('/audit/verify', {})).toEqual({ intact: true });
  });

  test.each([
    "update audit_entries set at = at + interval '1 millisecond'",
    "update audit_entries set at = 'infinity'",
    "update audit_entries set at = (at::text || ' BC')::timestamptz",
    "update audit_entries set actor = 'user'",
    'update audit_entries set agent = null',
    "update audit_entries set tool = 'weather.lookup'",
    "update audit_entries set action = 'run.stop'",
    "update audit_entries set outcome = 'denied'",
    `update audit_entries set detail = detail || '{"added": 1}'`,
    "update audit_entries set detail = 'null'",
    'update audit_entries set prev_hash = hash',
    'update audit_entries set hash = prev_hash',
    'delete from audit_entries',
    `update audit_personal set facts = '{"outgoing": []}'`,
    "update audit_personal set salt = ''",
    'delete from audit_personal',
  ])('reports the entry affected by: %s', async statement => {
    const user = await createUserWithLog();
    await runWithoutAuditTriggers(
      server.database.url,
      `${statement} where user_id = $1 and seq = 3`,
      [user.userId],
    );
    expect(await user.post('/audit/verify', {})).toEqual({
      intact: false,
      brokenAt: 3,
    });
  });
});

describe('GET /audit', () => {
  test('pages from the newest entry in descending order', async () => {
    const user = await createUserWithLog();
    const { next } = await user.get('/audit?order=desc&limit=2');
    expect(await listSeqs(user, `order=desc&cursor=${next}`)).toEqual([
      3, 2, 1,
    ]);
  });

  test.each(['agent=weather', 'tool=weather.lookup', 'outcome=denied'])(
    'filters by %s',
    async query => {
      const user = await createUserWithLog();
      await user.decide('weather.lookup', 'denied');
      expect(await listSeqs(user, query)).toEqual([6]);
    },
  );

  test('takes a date without a time as that whole UTC day', async () => {
    const user = await signIn(server);
    const [date] = (await user.audit())[0]!.at.split('T');
    expect(await listSeqs(user, `from=${date}&to=${date}`)).toEqual([1]);
  });

  test('filters by date range, with inclusive bounds', async () => {
    const user = await signIn(server);
    for (const entryCount of [2, 1]) {
      server.clock.advance(1000);
      await appendToolUses(user, entryCount);
    }
    const { at } = (await user.audit())[1]!;
    expect(await listSeqs(user, `from=${at}&to=${at}`)).toEqual([2, 3]);
  });
});
