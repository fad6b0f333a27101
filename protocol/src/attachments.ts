import * as z from 'zod';
import { idSchema } from './common';

export const MAX_ATTACHMENT_BYTES = 26_214_400;
export const MAX_ATTACHMENTS_PER_MESSAGE = 5;

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const attachmentSchema = z.object({
  id: idSchema,
  /** The first message that carried it. Null until it is sent. */
  messageId: idSchema.nullable(),
  /** For an archive member, its path inside the archive. */
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  storageRef: z.string(),
  /** `uploading` exists only in the app: the server stores complete files. */
  state: z.enum(['uploading', 'processing', 'ready', 'unsupported', 'failed']),
  error: z.string().optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentState = Attachment['state'];

const attachmentTableSchema = z.object({
  name: z.string(),
  rowCount: z.int(),
  columns: z.array(
    z.object({
      name: z.string(),
      type: z.string(),
      sum: z.number().optional(),
    }),
  ),
  /** What the parser assumed or excluded. */
  notes: z.array(z.string()),
});

export const attachmentDetailSchema = attachmentSchema.extend({
  tables: z.array(attachmentTableSchema),
  /** Truncated for very long files; `POST /attachments/{id}/excerpt` reaches the rest. */
  extractedText: z.string().optional(),
  members: z.array(attachmentSchema),
});
export type AttachmentDetail = z.infer<typeof attachmentDetailSchema>;

/** A window of a file's extracted text. */
export const attachmentExcerptSchema = z.object({
  text: z.string(),
  hasTextBefore: z.boolean(),
  hasTextAfter: z.boolean(),
});
export type AttachmentExcerpt = z.infer<typeof attachmentExcerptSchema>;

export const ATTACHMENT_COUNT_MESSAGE = `A message can carry up to ${MAX_ATTACHMENTS_PER_MESSAGE} files.`;

export const attachmentIdsSchema = z
  .array(idSchema)
  .max(MAX_ATTACHMENTS_PER_MESSAGE, ATTACHMENT_COUNT_MESSAGE);

/** Rounds up, so that a size over the limit never prints as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`
    : `${Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10} MB`;
}

export function describeOversizeFile(fileName: string): string {
  return `${fileName} is too large. Each file can be up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`;
}
