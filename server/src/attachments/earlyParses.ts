import { LRUCache } from 'lru-cache';
import type { FileResult } from '../formats/fileContent';
import type { FileParser } from './fileParser';
import type { Upload } from './receiveUpload';

interface EarlyParse {
  result: Promise<FileResult>;
  controller: AbortController;
}

/** A smaller file is stored and read back in a few milliseconds. */
export const MIN_EARLY_PARSE_BYTES = 2 ** 20;
const MAX_UNCLAIMED_PARSES = 5;
/** A parse stays unclaimed if its upload is refused, or if another server process takes its job. */
const CLAIM_TIMEOUT_MS = 10_000;

/** Parses large uploads from their temporary files while they are being stored. Their jobs claim the results. */
export class EarlyParses {
  private readonly parses = new LRUCache<string, EarlyParse>({
    max: MAX_UNCLAIMED_PARSES,
    ttl: CLAIM_TIMEOUT_MS,
    ttlAutopurge: true,
    dispose({ controller }, _attachmentId, reason) {
      if (reason !== 'delete') {
        controller.abort();
      }
    },
  });

  constructor(private readonly parseFile: FileParser) {}

  /** Resolves when `upload.path` is no longer needed. Never rejects. */
  async parseUpload(userId: string, upload: Upload): Promise<void> {
    const { attachmentId, fileName, path, sizeBytes } = upload;
    if (sizeBytes >= MIN_EARLY_PARSE_BYTES) {
      const controller = new AbortController();
      const result = this.parseFile(
        userId,
        { fileName, path },
        controller.signal,
      );
      this.parses.set(attachmentId, { result, controller });
      await Promise.allSettled([result]);
    }
  }

  /** Returns the result once, or undefined if this process has none. `signal` aborts the parse. */
  async claimResult(
    attachmentId: string,
    signal: AbortSignal,
  ): Promise<FileResult | undefined> {
    signal.throwIfAborted();
    const parse = this.parses.get(attachmentId);
    if (!parse) {
      return undefined;
    }
    this.parses.delete(attachmentId);
    const abortParse = (): void => parse.controller.abort(signal.reason);
    signal.addEventListener('abort', abortParse);
    return parse.result.finally(() =>
      signal.removeEventListener('abort', abortParse),
    );
  }
}
