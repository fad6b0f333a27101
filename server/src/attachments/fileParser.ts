import type { Database } from '../db/database';
import { problemOf } from '../evidence/problemOf';
import { findActiveHandler } from '../formatHandlers/handlers';
import { runHandler } from '../formatHandlers/runHandler';
import type { FileResult } from '../formats/fileContent';
import { loadBytes, type FileSource } from '../formats/fileSource';
import type { Isolation } from '../isolation/isolation';
import { Problem } from '../problem';

/** Parses `file` with a built-in reader, or else with an active format handler of `userId`. */
export type FileParser = (
  userId: string,
  file: FileSource,
  signal: AbortSignal,
) => Promise<FileResult>;

const PARSE_TIMEOUT_MS = 180_000;

export function createFileParser(
  db: Database,
  isolation: Isolation,
): FileParser {
  return async (userId, file, signal) => {
    const result = await isolation.run('readFile', file, {
      timeoutMs: PARSE_TIMEOUT_MS,
      signal,
    });
    const handler =
      result.status === 'unsupported' &&
      (await findActiveHandler(db, userId, result.mimeType));
    if (!handler) {
      return result;
    }
    const { code, mimeType, formatName } = handler;
    const bytes = await loadBytes(file);
    try {
      const content = await runHandler(isolation, { code, bytes }, signal);
      return { ...content, status: 'ready', mimeType };
    } catch (error) {
      throw new Problem(
        'handler_failed',
        `Your ${formatName} handler couldn’t read this file. ${problemOf(error).message} To build another, remove it in Settings and retry.`,
      );
    }
  };
}
