import { posix } from 'node:path';
import { Problem } from '../../problem';
import { detectFormat, type DetectedFormat } from '../detectFormat';
import { createLockedProblem, runParser } from '../problems';
import { oneLine } from '../reading';
import { ArchiveBudget } from './archiveBudget';
import {
  iterateGzipEntries,
  iterateTarEntries,
  iterateZipEntries,
  type ArchiveEntry,
} from './archiveEntries';

export interface DetectedFile extends DetectedFormat {
  /** Only a label: nothing is written to disk. */
  path: string;
  bytes: Buffer;
  /** Set if the file could not be unpacked. */
  problem?: Problem;
}

type EntryIterator = (
  bytes: Buffer,
  archivePath: string,
) => AsyncIterable<ArchiveEntry>;

const ENTRY_ITERATORS = new Map<string, EntryIterator>([
  ['zip', iterateZipEntries],
  ['tar', iterateTarEntries],
  ['gz', iterateGzipEntries],
]);
const SYSTEM_METADATA =
  /(?:^|\/)(?:__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$)/;

export function isArchive({ format }: DetectedFormat): boolean {
  return ENTRY_ITERATORS.has(format);
}

/** Returns the files of `archive` and of the archives nested in it. Throws a Problem as soon as a limit is exceeded. */
export function unpackArchive(archive: DetectedFile): Promise<DetectedFile[]> {
  const budget = new ArchiveBudget();
  if (archive.format === 'tar') {
    budget.countBytes(archive.bytes.length);
  }
  return unpackEntries(archive, budget, 1);
}

function unpackEntries(
  archive: DetectedFile,
  budget: ArchiveBudget,
  depth: number,
): Promise<DetectedFile[]> {
  return runParser('archive', async () => {
    budget.assertDepth(depth);
    const files: DetectedFile[] = [];
    for await (const entry of ENTRY_ITERATORS.get(archive.format)?.(
      archive.bytes,
      archive.path,
    ) ?? []) {
      if (SYSTEM_METADATA.test(entry.path)) {
        continue;
      }
      const file = await extractEntry(entry, archive, budget);
      if (archive.format === 'gz' && file.format === 'tar') {
        return unpackEntries(file, budget, depth);
      }
      budget.countFile();
      files.push(
        ...(isArchive(file) && !file.problem
          ? await unpackNested(file, budget, depth + 1)
          : [file]),
      );
    }
    return files;
  });
}

/** A damaged nested archive fails alone, whereas an exceeded limit fails the whole upload. */
async function unpackNested(
  archive: DetectedFile,
  budget: ArchiveBudget,
  depth: number,
): Promise<DetectedFile[]> {
  try {
    const files = await unpackEntries(archive, budget, depth);
    return files.map(file => ({
      ...file,
      path: `${archive.path}/${file.path}`,
    }));
  } catch (error) {
    if (error instanceof Problem && error.code === 'file_damaged') {
      return [{ ...archive, problem: error }];
    }
    throw error;
  }
}

async function extractEntry(
  entry: ArchiveEntry,
  archive: DetectedFile,
  budget: ArchiveBudget,
): Promise<DetectedFile> {
  const path = posix.join('/', oneLine(entry.path).normalize()).slice(1);
  if (entry.isEncrypted) {
    const bytes = Buffer.alloc(0);
    return {
      path,
      bytes,
      ...(await detectFormat(path, bytes)),
      problem: createLockedProblem('archive'),
    };
  }
  const chunks: Buffer[] = [];
  for await (const chunk of await entry.openStream()) {
    // A tar file is uncompressed, so its content was counted with the tar file itself.
    if (archive.format !== 'tar') {
      budget.countBytes(chunk.length);
    }
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  return { path, bytes, ...(await detectFormat(path, bytes)) };
}
