import { posix } from 'node:path';
import { problemOf } from '../evidence/problemOf';
import { Problem } from '../problem';
import {
  isArchive,
  unpackArchive,
  type DetectedFile,
} from './archive/unpackArchive';
import { detectFormat } from './detectFormat';
import type {
  ArchiveMember,
  FileContent,
  FileInput,
  FileResult,
} from './fileContent';
import { OcrSession } from './image/ocrSession';
import { loadParser } from './parserRegistry';
import { truncateParts } from './text/truncateParts';

/** Throws a Problem for a locked, damaged or empty file, and for an archive over its limits. */
export async function readFile(input: FileInput): Promise<FileResult> {
  const bytes = Buffer.from(
    input.bytes.buffer,
    input.bytes.byteOffset,
    input.bytes.length,
  );
  const file = {
    path: input.fileName,
    bytes,
    ...(await detectFormat(input.fileName, bytes)),
  };
  assertReadable(file);
  const ocr = new OcrSession();
  try {
    return await (isArchive(file)
      ? readArchive(file, ocr)
      : parseFile(file, ocr));
  } finally {
    await ocr.close();
  }
}

function assertReadable({ problem, bytes }: DetectedFile): void {
  if (problem) {
    throw problem;
  }
  if (bytes.length === 0) {
    throw new Problem('file_empty', 'The file is empty.');
  }
}

async function parseFile(
  { path, format, mimeType, bytes }: DetectedFile,
  ocr: OcrSession,
): Promise<FileResult> {
  const parse = await loadParser(format);
  if (!parse) {
    return { status: 'unsupported', mimeType };
  }
  const content = await parse({
    baseName: posix.parse(path).name,
    format,
    bytes,
    ocr,
  });
  if (
    !content.image &&
    !content.truncated &&
    content.parts.every(part => !part.text)
  ) {
    throw new Problem(
      'file_empty',
      'The file is empty: it has no readable text.',
    );
  }
  return { status: 'ready', mimeType, ...truncateParts(content) };
}

async function readArchive(
  archive: DetectedFile,
  ocr: OcrSession,
): Promise<FileContent> {
  const files = await unpackArchive(archive);
  if (files.every(file => file.problem)) {
    throw (
      files[0]?.problem ?? new Problem('file_empty', 'The archive is empty.')
    );
  }
  const members: ArchiveMember[] = [];
  for (const file of files) {
    members.push(await readMember(file, ocr));
  }
  return {
    status: 'ready',
    mimeType: archive.mimeType,
    parts: [],
    tables: [],
    members,
  };
}

async function readMember(
  file: DetectedFile,
  ocr: OcrSession,
): Promise<ArchiveMember> {
  const { path, bytes, mimeType } = file;
  const identity = { path, sizeBytes: bytes.length };
  try {
    assertReadable(file);
    const result = await parseFile(file, ocr);
    return result.status === 'unsupported'
      ? { ...identity, ...result, bytes }
      : { ...identity, ...result };
  } catch (error) {
    const { code, message } = problemOf(error);
    return {
      ...identity,
      status: 'failed',
      mimeType,
      error: { code, message },
    };
  }
}
