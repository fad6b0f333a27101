import { setTimeout as sleep } from 'node:timers/promises';
import type { Attachment, AttachmentDetail } from '@binnacle/protocol';
import type { ApiClient } from './apiClient';

const POLL_INTERVAL_MS = 20;

type FileContent = string | Uint8Array;

export function createUploadForm(fileName: string, content: FileContent) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), fileName);
  return form;
}

export function uploadFile(
  client: ApiClient,
  fileName: string,
  content: FileContent,
): Promise<Attachment> {
  return client.post('/attachments', createUploadForm(fileName, content));
}

export async function waitUntilProcessed(
  client: ApiClient,
  { id }: { id: string },
): Promise<AttachmentDetail> {
  for (;;) {
    const attachment = await client.get(`/attachments/${id}`);
    if (attachment.state !== 'processing') {
      return attachment;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function uploadProcessedFile(
  client: ApiClient,
  fileName: string,
  content: FileContent,
) {
  return waitUntilProcessed(
    client,
    await uploadFile(client, fileName, content),
  );
}
