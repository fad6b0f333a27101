import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@binnacle/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { readBlob } from '../../server/src/attachments/blobs';
import { attachments } from '../../server/src/attachments/tables';
import { signIn, type ApiClient } from '../apiClient';
import {
  createUploadForm,
  uploadFile,
  uploadProcessedFile,
} from '../attachmentClient';
import { countChunks, NOTES, postMessage } from './attachmentHelpers';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let client: ApiClient;

beforeEach(async () => {
  client = await signIn(server);
});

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
    expect(await countChunks(server, client)).toBe(0);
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
    expect(await countChunks(server, client)).toBe(0);
  });

  test('a sent file does not count as unsent', async () => {
    const [{ id }] = await insertUnsentUploads(100);
    await postMessage(client, [id]);
    expect((await postNotes()).status).toBe(200);
  });

  test('do not affect another user', async () => {
    await insertUnsentUploads(100);
    await postEmptyUploads(300);
    expect((await postNotes(await signIn(server))).status).toBe(200);
  });
});
