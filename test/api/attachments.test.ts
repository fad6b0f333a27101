import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { readBlob } from '../../server/src/attachments/blobs';
import {
  attachmentChunks,
  attachments,
} from '../../server/src/attachments/tables';
import { createUploadCleanup } from '../../server/src/attachments/uploadCleanup';
import { Problem } from '../../server/src/problem';
import { signIn, type ApiClient } from '../apiClient';
import {
  createUploadForm,
  uploadFile,
  uploadProcessedFile,
  waitUntilProcessed,
} from '../attachmentClient';
import { startTestServer, type TestServer } from '../testServer';

const NOTES = 'The deposit for the berth is £400, payable in advance.';
const QUESTION = 'How much is the deposit?';
const HOUR_MS = 3_600_000;

let server: TestServer;
let client: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = await signIn(server);
});
afterEach(() => {
  vi.restoreAllMocks();
});
afterAll(() => server.close());

const uploadNotes = () => uploadProcessedFile(client, 'notes.txt', NOTES);

function countChunks() {
  return server.context.db.$count(
    attachmentChunks,
    eq(attachmentChunks.userId, client.userId),
  );
}

async function postMessage(attachmentIds: string[]) {
  const { id } = await client.post('/conversations', {});
  const message = { id: randomUUID(), text: 'Hello', attachmentIds };
  return client.request('POST', `/conversations/${id}/messages`, message);
}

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

describe('upload', () => {
  test('returns the attachment in state processing', async () => {
    expect(await uploadFile(client, 'Résumé 1.txt', 'Hello')).toMatchObject({
      fileName: 'Résumé 1.txt',
      sizeBytes: 5,
      state: 'processing',
      messageId: null,
    });
  });

  test("prefers the fileName field to React Native's percent-encoded filename", async () => {
    const form = new FormData();
    form.append('fileName', 'My notes.txt');
    form.append('file', new Blob([NOTES]), 'My%20notes.txt');
    expect((await client.post('/attachments', form)).fileName).toBe(
      'My notes.txt',
    );
  });

  test('stores a file of exactly the size limit byte for byte', async () => {
    const bytes = Buffer.alloc(MAX_ATTACHMENT_BYTES, Buffer.of(1, 0, 255));
    const { id } = await uploadProcessedFile(client, 'limit.bin', bytes);
    const stored = await readBlob(server.context.db, {
      userId: client.userId,
      attachmentId: id,
      blobName: 'original',
    });
    expect(stored.equals(bytes)).toBe(true);
  });

  test('rejects a file one byte over the size limit', async () => {
    const form = createUploadForm(
      'large.bin',
      Buffer.alloc(MAX_ATTACHMENT_BYTES + 1),
    );
    const { status, body } = await client.request('POST', '/attachments', form);
    expect(status).toBe(413);
    expect(body.error.message).toBe(
      'large.bin is too large. Each file can be up to 25 MB.',
    );
    expect(await countChunks()).toBe(0);
  });

  test.each([
    ['JSON', {}],
    ['an empty form', new FormData()],
  ])('rejects %s with status 400', async (_name, body) => {
    expect((await client.request('POST', '/attachments', body)).status).toBe(
      400,
    );
  });
});

describe('upload limits', () => {
  function postNotes(sender = client) {
    return sender.request(
      'POST',
      '/attachments',
      createUploadForm('notes.txt', NOTES),
    );
  }

  /** Requests without a file count towards the rate limit, and store nothing. */
  async function postEmptyUploads(count: number) {
    for (let index = 0; index < count; index++) {
      await client.request('POST', '/attachments', {});
    }
  }

  function insertUnsentUploads(count: number) {
    const records = Array.from({ length: count }, () => ({
      id: randomUUID(),
      userId: client.userId,
      fileName: 'notes.txt',
      mimeType: 'text/plain',
      sizeBytes: 0,
      state: 'failed' as const,
      createdAt: new Date(),
    }));
    return server.context.db.insert(attachments).values(records).returning();
  }

  test.each([
    [299, 200],
    [300, 429],
  ])(
    'after %i requests in a minute, an upload returns %i',
    async (count, status) => {
      await postEmptyUploads(count);
      expect((await postNotes()).status).toBe(status);
    },
  );

  test.each([
    [99, 200],
    [100, 429],
  ])('with %i unsent files, an upload returns %i', async (count, status) => {
    await insertUnsentUploads(count);
    expect((await postNotes()).status).toBe(status);
  });

  test('an upload over the unsent limit stores no chunk', async () => {
    await insertUnsentUploads(100);
    await postNotes();
    expect(await countChunks()).toBe(0);
  });

  test('a sent file does not count as unsent', async () => {
    const [{ id }] = await insertUnsentUploads(100);
    await postMessage([id]);
    expect((await postNotes()).status).toBe(200);
  });

  test('do not affect another user', async () => {
    await insertUnsentUploads(100);
    await postEmptyUploads(300);
    expect((await postNotes(await signIn(server))).status).toBe(200);
  });
});

describe('processing', () => {
  test('extracts the text', async () => {
    expect(await uploadNotes()).toMatchObject({
      state: 'ready',
      extractedText: NOTES,
    });
  });

  test('reports the row count and sum of the complete table', async () => {
    const rows = Array.from(
      { length: 5000 },
      (_, index) => `item,${index + 1}`,
    );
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
    const { id } = await uploadNotes();
    const changes = await client.get('/sync?since=0');
    expect(changes.attachments.changed).toMatchObject([{ id, state: 'ready' }]);
  });

  test("stores the parser's error message", async () => {
    vi.spyOn(server.context.isolation, 'run').mockRejectedValueOnce(
      new Problem('locked', 'It is locked.'),
    );
    expect(await uploadNotes()).toMatchObject({
      state: 'failed',
      error: 'It is locked.',
    });
  });

  test('retry processes a failed file again', async () => {
    vi.spyOn(server.context.isolation, 'run').mockRejectedValueOnce(
      new Problem('too_slow', 'It took too long.'),
    );
    const attachment = await uploadNotes();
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
});

describe('attachmentIds', () => {
  test('are returned on the message', async () => {
    const { id } = await uploadNotes();
    expect((await postMessage([id])).body.message.attachmentIds).toEqual([id]);
  });

  test('are limited to 5', async () => {
    const { status, body } = await postMessage(
      Array.from({ length: 6 }, () => randomUUID()),
    );
    expect(status).toBe(400);
    expect(body.error.message).toContain('up to 5 files');
  });

  test("reject another user's file", async () => {
    const { id } = await uploadProcessedFile(
      await signIn(server),
      'notes.txt',
      NOTES,
    );
    expect((await postMessage([id])).status).toBe(404);
  });

  test('reject a file of another conversation', async () => {
    const { id } = await uploadNotes();
    await postMessage([id]);
    expect((await postMessage([id])).status).toBe(404);
  });

  test('accept a file sent earlier in the same conversation', async () => {
    const attachmentIds = [(await uploadNotes()).id];
    const { conversationId } = await client.answer('Hello', { attachmentIds });
    const run = await client.answer('Hello', { conversationId, attachmentIds });
    expect(run.state).toBe('completed');
  });
});

test.each([
  ['GET', '', undefined],
  ['POST', '/excerpt', {}],
  ['POST', '/retry', {}],
  ['DELETE', '', undefined],
])(
  '%s /attachments/{id}%s returns 404 to another user',
  async (method, suffix, body) => {
    const { id } = await uploadNotes();
    const otherClient = await signIn(server);
    expect(
      (await otherClient.request(method, `/attachments/${id}${suffix}`, body))
        .status,
    ).toBe(404);
  },
);

describe('deletion', () => {
  function runCleanupAfter(hours: number) {
    const clock = { now: () => new Date(Date.now() + hours * HOUR_MS) };
    return createUploadCleanup({ ...server.context, clock }).run();
  }

  test('DELETE removes the chunks of an unsent upload', async () => {
    await client.delete(`/attachments/${(await uploadNotes()).id}`);
    expect(await countChunks()).toBe(0);
  });

  test('DELETE refuses a sent file', async () => {
    const { id } = await uploadNotes();
    await postMessage([id]);
    expect((await client.request('DELETE', `/attachments/${id}`)).status).toBe(
      409,
    );
  });

  test('deleting a conversation removes its files from the database and from sync', async () => {
    const { id } = await uploadNotes();
    const { body } = await postMessage([id]);
    await client.delete(`/conversations/${body.run.conversationId}`);
    expect(await countChunks()).toBe(0);
    expect((await client.get('/sync?since=0')).attachments.deleted).toEqual([
      id,
    ]);
  });

  test.each([
    [23, 200],
    [25, 404],
  ])('after %i hours, an unsent upload returns %i', async (hours, status) => {
    const { id } = await uploadNotes();
    await runCleanupAfter(hours);
    expect((await client.request('GET', `/attachments/${id}`)).status).toBe(
      status,
    );
  });

  test('cleanup keeps a sent file', async () => {
    const { id } = await uploadNotes();
    await postMessage([id]);
    await runCleanupAfter(25);
    expect((await client.get(`/attachments/${id}`)).state).toBe('ready');
  });
});
