import type { Attachment } from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { ConnectionError } from '../../src/api/httpErrors';
import type { Files, PickedFile } from '../../src/platform/files';
import type { ScriptedServer } from './scriptedServer';

export const UPLOAD_DELAY_MS = 200;
export const PROCESSING_DELAY_MS = 300;

function sleep(milliseconds: number) {
  return new Promise<void>(resolve => setTimeout(resolve, milliseconds));
}

/** An upload stand-in that keeps files in memory and reports them ready after a short delay. */
export function createMemoryUploads(server: ScriptedServer) {
  const stored = new Map<
    string,
    { file: PickedFile; attachment: Attachment }
  >();
  /** Overrides the `ready` result, by file name. */
  const results: Record<string, Partial<Attachment>> = {};

  function startProcessing(id: string) {
    const { attachment } = stored.get(id)!;
    server.put('attachments', id, attachment);
    setTimeout(() => {
      if (stored.has(id)) {
        const result = results[attachment.fileName] ?? { state: 'ready' };
        server.put('attachments', id, { ...attachment, ...result });
      }
    }, PROCESSING_DELAY_MS);
    return attachment;
  }

  const uploadFile: Files['uploadFile'] = async ({
    file,
    signal,
    onProgress,
  }) => {
    await sleep(UPLOAD_DELAY_MS / 2);
    onProgress(0.5);
    await sleep(UPLOAD_DELAY_MS / 2);
    if (signal.aborted || server.network.state !== 'up') {
      throw new ConnectionError();
    }
    const id = uuid();
    const attachment: Attachment = {
      id,
      messageId: null,
      fileName: file.name,
      mimeType: 'application/octet-stream',
      sizeBytes: file.sizeBytes ?? 0,
      storageRef: `memory/${id}`,
      state: 'processing',
    };
    stored.set(id, { file, attachment });
    return { status: 200, json: startProcessing(id) };
  };

  server.routes['POST /attachments/:id/retry'] = ({ id }) =>
    startProcessing(id);
  server.routes['DELETE /attachments/:id'] = ({ id }) => {
    stored.delete(id);
    server.put('attachments', id);
  };
  return { stored, results, uploadFile: jest.fn(uploadFile) };
}
