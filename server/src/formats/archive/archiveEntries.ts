import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { Parser, type ReadEntry } from 'tar';
import yauzl from 'yauzl';

export interface ArchiveEntry {
  path: string;
  isEncrypted?: boolean;
  openStream(): Promise<AsyncIterable<Buffer>>;
}

interface ZipEntry extends ArchiveEntry {
  /** yauzl fails the stream if the actual size differs. */
  declaredBytes: number;
}

const ZIP_UTF8_FLAG = 0x800;
const TAR_FILE_TYPES = ['File', 'OldFile', 'ContiguousFile'];

/** Yields regular files only. */
export async function* iterateZipEntries(
  bytes: Buffer,
): AsyncGenerator<ZipEntry> {
  const zip = await yauzl.fromBufferPromise(bytes, { decodeStrings: false });
  for await (const entry of zip.eachEntry()) {
    const path = decodeZipPath(entry);
    if (!path.endsWith('/')) {
      yield {
        path,
        declaredBytes: entry.uncompressedSize,
        isEncrypted: entry.isEncrypted(),
        openStream: () => zip.openReadStreamPromise(entry),
      };
    }
  }
}

/** Yields regular files only. Links are never followed. */
export async function* iterateTarEntries(
  bytes: Buffer,
): AsyncGenerator<ArchiveEntry> {
  const entries: ArchiveEntry[] = [];
  const parser = new Parser({
    strict: true,
    // Decompression here would bypass the archive limits.
    brotli: false,
    zstd: false,
    filter: (_, entry) => TAR_FILE_TYPES.includes((entry as ReadEntry).type),
    onReadEntry(entry) {
      // The chunks are views of `bytes`, not copies.
      const chunks: Buffer[] = [];
      entry.on('data', chunk => chunks.push(chunk));
      entries.push({
        path: entry.path,
        openStream: async () => Readable.from(chunks),
      });
    },
  });
  await new Promise((resolve, reject) =>
    parser.on('end', resolve).on('error', reject).end(bytes),
  );
  yield* entries;
}

export async function* iterateGzipEntries(
  bytes: Buffer,
  archivePath: string,
): AsyncGenerator<ArchiveEntry> {
  const path = posix
    .basename(archivePath)
    .replace(/\.gz(?:ip)?$/i, '')
    .replace(/\.tgz$/i, '.tar');
  yield { path, openStream: async () => createGunzip().end(bytes) };
}

/** macOS writes UTF-8 names without setting the flag for them. */
function decodeZipPath({
  generalPurposeBitFlag,
  fileNameRaw,
  extraFields,
}: yauzl.Entry): string {
  const flags = isUtf8(fileNameRaw) ? ZIP_UTF8_FLAG : generalPurposeBitFlag;
  return yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false);
}
