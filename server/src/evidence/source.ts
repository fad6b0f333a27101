import type { Citation } from '@binnacle/protocol';

/** A stretch of a source's text. Each line is a paragraph, heading or table row. */
export interface SourcePart {
  text: string;
  /** Counts from 1, where the source has pages. */
  page?: number;
}

/** A page, file or journal entry that claims can rest on. */
export interface Source extends Omit<Citation, 'id' | 'quotes' | 'page'> {
  parts: SourcePart[];
  /** Only the start was read, because the whole is past a limit of size or time. */
  truncated?: boolean;
}
