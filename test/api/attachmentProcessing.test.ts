import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MIN_EARLY_PARSE_BYTES } from '../../server/src/attachments/earlyParses';
import { Problem } from '../../server/src/problem';
import { signIn, type ApiClient } from '../apiClient';
import {
  uploadFile,
  uploadProcessedFile,
  waitUntilProcessed,
} from '../attachmentClient';
import { NOTES, uploadNotes } from './attachmentHelpers';
import { startSharedServer } from './sharedServer';

const QUESTION = 'How much is the deposit?';

const server = await startSharedServer();
let client: ApiClient;

beforeEach(async () => {
  client = await signIn(server);
});
afterEach(() => {
  vi.restoreAllMocks();
});

/** Blocks the next isolated task until the returned function is called or the job is aborted. */
function blockParsing() {
  const { isolation } = server.context;
  const { run } = isolation;
  let unblock!: () => void;
  const unblocked = new Promise<void>(resolve => (unblock = resolve));
  const spy = vi
    .spyOn(isolation, 'run')
    .mockImplementationOnce(async (name, input, options) => {
      options.signal?.addEventListener('abort', unblock);
      await unblocked;
      return run(name, input, options);
    });
  return { unblock, spy };
}

test('extracts the text', async () => {
  expect(await uploadNotes(client)).toMatchObject({
    state: 'ready',
    extractedText: NOTES,
  });
});

test('reports the row count and sum of the complete table', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `item,${index + 1}`);
  const { tables } = await uploadProcessedFile(
    client,
    'sales.csv',
    ['name,amount', ...rows].join('\n'),
  );
  expect(tables).toMatchObject([
    {
      rowCount: 5000,
      columns: [{ name: 'name' }, { name: 'amount', sum: 12_502_500 }],
    },
  ]);
});

test('delivers the final state through sync', async () => {
  const { id } = await uploadNotes(client);
  const changes = await client.get('/sync?since=0');
  expect(changes.attachments.changed).toMatchObject([{ id, state: 'ready' }]);
});

test("stores the parser's error message", async () => {
  vi.spyOn(server.context.isolation, 'run').mockRejectedValueOnce(
    new Problem('locked', 'It is locked.'),
  );
  expect(await uploadNotes(client)).toMatchObject({
    state: 'failed',
    error: 'It is locked.',
  });
});

test('retry processes a failed file again', async () => {
  vi.spyOn(server.context.isolation, 'run').mockRejectedValueOnce(
    new Problem('too_slow', 'It took too long.'),
  );
  const attachment = await uploadNotes(client);
  await client.post(`/attachments/${attachment.id}/retry`, {});
  expect((await waitUntilProcessed(client, attachment)).state).toBe('ready');
});

test('resumes after a server restart', async () => {
  const { spy } = blockParsing();
  const attachment = await uploadFile(client, 'notes.txt', NOTES);
  await vi.waitFor(() => expect(spy).toHaveBeenCalled(), 10_000);
  await server.restart();
  expect((await waitUntilProcessed(client, attachment)).state).toBe('ready');
});

test('a run waits for a file that is still processing', async () => {
  await client.allow('files.read');
  const { unblock } = blockParsing();
  const { id } = await uploadFile(client, 'notes.txt', NOTES);
  const run = await client.ask(QUESTION, { attachmentIds: [id] });
  await client.runWhen(run, ({ state }) => state === 'running');
  unblock();
  expect(JSON.stringify((await client.settled(run)).components)).toContain(
    '£400',
  );
});

describe('a large file, which is parsed while it is stored', () => {
  const LARGE_NOTES = NOTES.padEnd(MIN_EARLY_PARSE_BYTES);

  test('is parsed once', async () => {
    const spy = vi.spyOn(server.context.isolation, 'run');
    await uploadProcessedFile(client, 'notes.txt', LARGE_NOTES);
    expect(spy).toHaveBeenCalledOnce();
  });

  test("fails with the parser's error message", async () => {
    const { error } = await uploadProcessedFile(
      client,
      'notes.json',
      LARGE_NOTES,
    );
    expect(error).toContain('isn’t valid JSON');
  });

  test('is parsed from the database after a server restart', async () => {
    blockParsing();
    const attachment = await uploadFile(client, 'notes.txt', LARGE_NOTES);
    await server.restart();
    expect((await waitUntilProcessed(client, attachment)).extractedText).toBe(
      NOTES,
    );
  });
});
