import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { attachmentChunks } from '../../server/src/attachments/tables';
import type { ApiClient } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';
import type { TestServer } from '../testServer';

export const NOTES = 'The deposit for the berth is £400, payable in advance.';

export function uploadNotes(client: ApiClient) {
  return uploadProcessedFile(client, 'notes.txt', NOTES);
}

export function countChunks(server: TestServer, client: ApiClient) {
  return server.context.db.$count(
    attachmentChunks,
    eq(attachmentChunks.userId, client.userId),
  );
}

export async function postMessage(client: ApiClient, attachmentIds: string[]) {
  const { id } = await client.post('/conversations', {});
  const message = { id: randomUUID(), text: 'Hello', attachmentIds };
  return client.request('POST', `/conversations/${id}/messages`, message);
}
