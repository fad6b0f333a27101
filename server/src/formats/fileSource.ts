import { readFile } from 'node:fs/promises';
import type { FileInput } from './fileContent';

/** A path avoids the copies that sending bytes to a child process makes on both sides. */
export type FileSource = FileInput | { fileName: string; path: string };

export async function loadBytes(source: FileSource): Promise<Buffer> {
  if ('path' in source) {
    return readFile(source.path);
  }
  const { buffer, byteOffset, length } = source.bytes;
  return Buffer.from(buffer, byteOffset, length);
}
