import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { describeOversizeFile, MAX_ATTACHMENT_BYTES } from '@binnacle/protocol';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { oneLine } from '../formats/reading';
import { Problem } from '../problem';

export interface Upload {
  attachmentId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** The temporary file that holds the content. */
  path: string;
}

const MAX_NAME_LENGTH = 255;
/** With the default size, the socket pauses for each write. */
const WRITE_BUFFER_BYTES = 2 ** 20;
const nameFieldSchema = z.object({ value: z.string() });

/** Returns one storable line. Truncation drops the start, which preserves the extension. */
export function normalizeFileName(name: string): string {
  return oneLine(name.normalize().slice(-MAX_NAME_LENGTH)) || 'Untitled';
}

function rejectMalformedUpload(): never {
  throw new Problem(
    'invalid',
    'Send one complete file in the multipart field "file".',
  );
}

/** Reports a read error as the client's, whereas a write error is the server's. */
async function* readPart(
  content: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  try {
    yield* content;
  } catch {
    rejectMalformedUpload();
  }
}

/** Streams the file to `path`, so that a slow upload holds neither memory nor a database connection. */
export async function receiveUpload(
  request: FastifyRequest,
  path: string,
): Promise<Upload> {
  const part = await request
    .file({
      limits: { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10 },
      throwFileSizeLimit: false,
    })
    .catch(rejectMalformedUpload);
  if (part?.fieldname !== 'file') {
    rejectMalformedUpload();
  }
  // React Native percent-encodes a part's filename, so the app sends the name as a field.
  const nameField = nameFieldSchema.safeParse(part.fields.fileName).data;
  const fileName = normalizeFileName(nameField?.value ?? part.filename ?? '');
  const output = createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES });
  await pipeline(readPart(part.file), output);
  if (part.file.truncated) {
    throw new Problem('too_large', describeOversizeFile(fileName), 413);
  }
  return {
    attachmentId: randomUUID(),
    fileName,
    mimeType: oneLine(part.mimetype),
    sizeBytes: output.bytesWritten,
    path,
  };
}
