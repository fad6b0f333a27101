import type { ParsedContent } from './fileContent';
import type { OcrSession } from './image/ocrSession';

export interface ParserInput {
  /** The file name without directory or extension. */
  baseName: string;
  /** The detected format's usual extension, in lower case. */
  format: string;
  bytes: Buffer;
  ocr: OcrSession;
}

export type Parser = (input: ParserInput) => Promise<ParsedContent>;
