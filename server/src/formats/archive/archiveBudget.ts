import { Problem } from '../../problem';

const MAX_FILES = 200;
const MAX_MEGABYTES = 100;
const MAX_DEPTH = 8;

/** Counts files and bytes across an archive and all archives nested in it. */
export class ArchiveBudget {
  private fileCount = 0;
  private byteCount = 0;

  countFile(): void {
    this.fileCount += 1;
    if (this.fileCount > MAX_FILES) {
      throw createLimitProblem(
        `The archive holds more than ${MAX_FILES} files.`,
      );
    }
  }

  countBytes(byteCount: number): void {
    this.byteCount += byteCount;
    if (this.byteCount > MAX_MEGABYTES * 2 ** 20) {
      throw createLimitProblem(
        `The archive is larger than ${MAX_MEGABYTES} MB when unpacked.`,
      );
    }
  }

  assertDepth(depth: number): void {
    if (depth > MAX_DEPTH) {
      throw createLimitProblem(
        `The archive is nested more than ${MAX_DEPTH} levels deep.`,
      );
    }
  }
}

function createLimitProblem(cause: string): Problem {
  return new Problem(
    'archive_too_large',
    `${cause} Attach only the files you need.`,
    422,
  );
}
