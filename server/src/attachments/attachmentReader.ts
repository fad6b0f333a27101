import type { Database } from '../db/database';
import type { Source } from '../evidence/source';
import type { Reading } from '../formats/reading';
import { loadAttachment } from './attachments';
import { readBlob, type BlobName } from './blobs';
import type { AttachmentRecord } from './tables';

/** Opens the content of attachments. A tool that opens an upload declares `reads: ['files']`. */
export interface AttachmentReader {
  loadRecord(userId: string, id: string): Promise<AttachmentRecord>;
  /** The extracted text of a ready attachment, for the evidence module. */
  loadSource(attachment: AttachmentRecord): Promise<Source>;
  /** The rows of `attachment.tables[tableIndex]`. */
  loadParquet(
    attachment: AttachmentRecord,
    tableIndex: number,
  ): Promise<Buffer>;
  /** A JPEG data URI. Requires `attachment.hasImage`. */
  loadImage(attachment: AttachmentRecord): Promise<string>;
  /** Stored for uploads and for unsupported archive members. */
  loadOriginal(attachment: AttachmentRecord): Promise<Buffer>;
}

/** The fields by which a citation identifies the file; pass them to `citeSource`. */
export function identifySource({
  id,
  fileName,
}: AttachmentRecord): Omit<Source, 'parts'> {
  return {
    attachmentId: id,
    title: fileName,
    source: fileName,
    publishedAt: null,
  };
}

export function createAttachmentReader(db: Database): AttachmentReader {
  function loadBlob(
    { id, userId }: AttachmentRecord,
    blobName: BlobName,
  ): Promise<Buffer> {
    return readBlob(db, { userId, attachmentId: id, blobName });
  }

  return {
    loadRecord: (userId, id) => loadAttachment(db, userId, id),
    async loadSource(attachment) {
      const json = await loadBlob(attachment, 'text');
      const { parts, truncated }: Reading = JSON.parse(json.toString());
      return { ...identifySource(attachment), parts, truncated };
    },
    loadParquet: (attachment, tableIndex) =>
      loadBlob(attachment, `table/${tableIndex}`),
    async loadImage(attachment) {
      const jpeg = await loadBlob(attachment, 'image');
      return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    },
    loadOriginal: attachment => loadBlob(attachment, 'original'),
  };
}
