import { attachmentSchema, type Attachment } from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import { sendAuthorized, type HttpClient } from '../api/http';
import { messageOf } from '../api/httpErrors';
import { parseResponse } from '../api/httpRequest';
import { createSerialQueue } from '../api/serialQueue';
import type { Files, PickedFile } from '../platform/files';
import type { Collection } from './collection';
import type { Drafts } from './drafts';
import type { Sync } from './sync';

/** A file that the server has not stored yet. `error` is set once the upload has failed. */
export interface Upload {
  id: string;
  draftKey: string;
  file: PickedFile;
  progress: number;
  error?: string;
  controller: AbortController;
}

export interface Attachments {
  store: Collection<Attachment>['store'];
  uploads: StoreApi<Upload[]>;
  /** Uploads `file`, then moves it from `uploads` to the draft's `attachmentIds`. */
  addFile(draftKey: string, file: PickedFile): void;
  retryUpload(upload: Upload): Promise<void>;
  cancelUpload(upload: Upload): void;
  retryProcessing(id: string): Promise<void>;
  removeFromDraft(draftKey: string, id: string): void;
}

interface AttachmentDependencies {
  http: HttpClient;
  sync: Sync;
  drafts: Drafts;
  collection: Collection<Attachment>;
  uploadFile: Files['uploadFile'];
}

export function createAttachments({
  http,
  sync,
  drafts,
  collection,
  uploadFile,
}: AttachmentDependencies): Attachments {
  const uploads = createStore<Upload[]>(() => []);
  // Sequential uploads keep the files in the order in which they were picked.
  const enqueueUpload = createSerialQueue();

  function updateUpload({ id }: Upload, fields: Partial<Upload>): void {
    uploads.setState(
      all =>
        all.map(upload =>
          upload.id === id ? { ...upload, ...fields } : upload,
        ),
      true,
    );
  }

  function removeUpload(upload: Upload): void {
    uploads.setState(all => all.filter(({ id }) => id !== upload.id), true);
  }

  function postFile(upload: Upload): Promise<Attachment> {
    return sendAuthorized(http, async accessToken => {
      const response = await uploadFile({
        url: http.url('/attachments'),
        accessToken,
        file: upload.file,
        signal: upload.controller.signal,
        onProgress: progress => updateUpload(upload, { progress }),
      });
      return parseResponse(response, attachmentSchema);
    });
  }

  async function runUpload(upload: Upload): Promise<void> {
    updateUpload(upload, { progress: 0, error: undefined });
    try {
      const attachment = await postFile(upload);
      const { items } = collection.store.getState();
      // Sync may already have delivered a newer state.
      if (!items.some(({ id }) => id === attachment.id)) {
        collection.apply({ changed: [attachment], deleted: [] });
      }
      drafts.addAttachment(upload.draftKey, attachment.id);
      removeUpload(upload);
    } catch (error) {
      updateUpload(upload, { error: messageOf(error) });
    }
  }

  return {
    store: collection.store,
    uploads,
    addFile(draftKey, file) {
      const controller = new AbortController();
      const upload = { id: uuid(), draftKey, file, progress: 0, controller };
      uploads.setState(all => [...all, upload], true);
      void enqueueUpload(() => runUpload(upload));
    },
    retryUpload: runUpload,
    cancelUpload(upload) {
      upload.controller.abort();
      removeUpload(upload);
    },
    async retryProcessing(id) {
      await http.post(`/attachments/${id}/retry`, {}, attachmentSchema);
      await sync.pull();
    },
    removeFromDraft(draftKey, id) {
      drafts.removeAttachments(draftKey, [id]);
      // If the request fails, the server's cleanup of unsent uploads deletes the file.
      http.delete(`/attachments/${id}`).catch(() => undefined);
    },
  };
}
