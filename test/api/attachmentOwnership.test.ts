import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUploadCleanup } from '../../server/src/attachments/uploadCleanup';
import { signIn, type ApiClient } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';
import {
  countChunks,
  NOTES,
  postMessage,
  uploadNotes,
} from './attachmentHelpers';
import { startSharedServer } from './sharedServer';

const HOUR_MS = 3_600_000;

const server = await startSharedServer();
let client: ApiClient;

beforeEach(async () => {
  client = await signIn(server);
});

describe('attachmentIds', () => {
  test('are returned on the message', async () => {
    const { id } = await uploadNotes(client);
    expect(
      (await postMessage(client, [id])).body.message.attachmentIds,
    ).toEqual([id]);
  });

  test('are limited to 5', async () => {
    const { status, body } = await postMessage(
      client,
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
    expect((await postMessage(client, [id])).status).toBe(404);
  });

  test('reject a file of another conversation', async () => {
    const { id } = await uploadNotes(client);
    await postMessage(client, [id]);
    expect((await postMessage(client, [id])).status).toBe(404);
  });

  test('accept a file sent earlier in the same conversation', async () => {
    const attachmentIds = [(await uploadNotes(client)).id];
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
    const { id } = await uploadNotes(client);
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
    await client.delete(`/attachments/${(await uploadNotes(client)).id}`);
    expect(await countChunks(server, client)).toBe(0);
  });

  test('DELETE refuses a sent file', async () => {
    const { id } = await uploadNotes(client);
    await postMessage(client, [id]);
    expect((await client.request('DELETE', `/attachments/${id}`)).status).toBe(
      409,
    );
  });

  test('deleting a conversation removes its files from the database and from sync', async () => {
    const { id } = await uploadNotes(client);
    const { body } = await postMessage(client, [id]);
    await client.delete(`/conversations/${body.run.conversationId}`);
    expect(await countChunks(server, client)).toBe(0);
    expect((await client.get('/sync?since=0')).attachments.deleted).toEqual([
      id,
    ]);
  });

  test.each([
    [23, 200],
    [25, 404],
  ])('after %i hours, an unsent upload returns %i', async (hours, status) => {
    const { id } = await uploadNotes(client);
    await runCleanupAfter(hours);
    expect((await client.request('GET', `/attachments/${id}`)).status).toBe(
      status,
    );
  });

  test('cleanup keeps a sent file', async () => {
    const { id } = await uploadNotes(client);
    await postMessage(client, [id]);
    await runCleanupAfter(25);
    expect((await client.get(`/attachments/${id}`)).state).toBe('ready');
  });
});
