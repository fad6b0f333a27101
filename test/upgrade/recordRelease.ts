// Records what this release stores, for the upgrade tests. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import manifest from '../../package.json';
import { sha256 } from '../../server/src/auth/signing';
import { signIn, type ApiClient } from '../apiClient';
import { startTestServer, type TestServer } from '../testServer';
import { recordDeviceStorage } from './recordDeviceStorage';
import { seedUserData } from './seedUserData';

const PLACEHOLDER_TOKEN = 'placeholder-refresh-token';

const outputDirectory = new URL(
  `releases/${manifest.version}/`,
  import.meta.url,
);

function writeFixture(fileName: string, content: string) {
  return writeFile(new URL(fileName, outputDirectory), `${content}\n`);
}

/** One key per line, which is compact and still searchable. */
function formatJson(values: object) {
  const lines = Object.entries(values).map(
    ([key, value]) => `${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}`;
}

/** Replaces the issued refresh token, so that the fixtures contain no generated credential. */
async function signInWithPlaceholderToken(server: TestServer) {
  const { email, tokens } = await signIn(server, 'owner@example.org');
  const hash = sha256(PLACEHOLDER_TOKEN);
  await server.database.query('update refresh_tokens set hash = $1', [hash]);
  await server.database.query('update sessions set current_token_hash = $1', [
    hash,
  ]);
  return signIn(server, email, {
    ...tokens(),
    refreshToken: PLACEHOLDER_TOKEN,
  });
}

async function recordReplies(user: ApiClient) {
  const { attachments, conversations, journal } =
    await user.get('/sync?since=0');
  const paths = [
    '/me',
    '/audit',
    '/conversations',
    '/format-handlers',
    '/memories',
    '/tasks',
    ...attachments.changed.map(({ id }: any) => `/attachments/${id}`),
    ...conversations.changed.map(
      ({ id }: any) => `/conversations/${id}/messages`,
    ),
    `/journal/${journal.changed[0].id}`,
    `/journal/${journal.changed[0].id}/versions`,
  ];
  const replies = paths.map(async path => [path, await user.get(path)]);
  return Object.fromEntries(await Promise.all(replies));
}

/** The empty job table is included for its id sequence, because a run refuses a job with a lower id than its last. */
function dumpRows(databaseUrl: string) {
  const dump = execFileSync(
    'pg_dump',
    [
      '--data-only',
      // One statement per table, because an archive member may precede its archive.
      '--rows-per-insert=1000',
      '--table=public.*',
      '--table=graphile_worker._private_jobs',
      '--exclude-table=heartbeats',
      databaseUrl,
    ],
    { encoding: 'utf8', stdio: 'pipe' },
  );
  const commentsAndPsqlCommands = /\n*^(--\n-- .*\n--\n|\\unrestrict .*)/gm;
  return dump
    .slice(dump.indexOf('INSERT INTO'))
    .replace(commentsAndPsqlCommands, '')
    .trim();
}

await mkdir(outputDirectory, { recursive: true });
const server = await startTestServer();
try {
  const user = await signInWithPlaceholderToken(server);
  await seedUserData(user);
  const device = await recordDeviceStorage(server.url, user);
  const session = {
    recordedAt: server.clock.now(),
    email: user.email,
    tokens: { ...user.tokens(), accessToken: '' },
  };
  await writeFixture('device.json', JSON.stringify(device, null, 2));
  await writeFixture('session.json', formatJson(session));
  await writeFixture('replies.json', formatJson(await recordReplies(user)));
  await writeFixture('rows.sql', dumpRows(server.database.url));
} finally {
  await server.close();
}
