import type { Reading } from './reading';

/** Stored in Parquet as DOUBLE, DATE, TIMESTAMP and VARCHAR. Empty cells are NULL. */
export type ColumnType = 'number' | 'date' | 'datetime' | 'text';

export interface TableColumn {
  /** Non-empty, and unique within the table regardless of letter case. */
  name: string;
  type: ColumnType;
  /** Set for number columns, unless their cells have different units. */
  sum?: number;
  /** The sign or code written in the cells: `€`, `USD`, `%`. "12%" is stored as 12. */
  unit?: string;
  /** For a text column that holds each row's section heading, or its currency or other unit. */
  role?: 'section' | 'unit';
}

export interface TableSummary {
  /** The sheet name, or the file name without its extension. */
  name: string;
  rowCount: number;
  columns: TableColumn[];
  /** User-facing sentences on what was assumed or excluded. */
  notes: string[];
  /** Names the table with one column per period whose values this one repeats as rows. */
  unpivotedFrom?: string;
}

export interface Table extends TableSummary {
  parquet: Uint8Array;
}

/** A downscaled copy for a vision model. */
export interface ImagePreview {
  mimeType: 'image/jpeg';
  bytes: Uint8Array;
}

/** The output of one format's parser. `truncated` applies to `parts`; tables are always complete. */
export interface ParsedContent extends Reading {
  tables: Table[];
  image?: ImagePreview;
}

export interface FileContent extends ParsedContent {
  status: 'ready';
  mimeType: string;
  /** Set for archives, which have no parts or tables of their own. Nested archives are flattened. */
  members?: ArchiveMember[];
}

export interface UnsupportedFile {
  status: 'unsupported';
  /** Identical for all files of a format, so it can key a format handler. */
  mimeType: string;
}

export type FileResult = FileContent | UnsupportedFile;

export interface FailedFile {
  status: 'failed';
  mimeType: string;
  error: { code: string; message: string };
}

export type ArchiveMember = { path: string; sizeBytes: number } & (
  | Omit<FileContent, 'members'>
  // The bytes are the input for a format handler.
  | (UnsupportedFile & { bytes: Uint8Array })
  | FailedFile
);

export interface FileInput {
  fileName: string;
  bytes: Uint8Array;
}
