import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Problem } from '../../problem';

const LIBRARY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Lends the open document to `use`. A locked or damaged file is a Problem. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  use: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loading = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${LIBRARY}/cmaps/`,
    standardFontDataUrl: `${LIBRARY}/standard_fonts/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await use(await loading.promise);
  } catch (error) {
    throw explain(error);
  } finally {
    await loading.destroy();
  }
}

function explain(error: unknown): unknown {
  switch (error instanceof Error && error.name) {
    case 'PasswordException':
      return new Problem('file_locked', 'The PDF is locked with a password.');
    case 'InvalidPDFException':
    case 'UnknownErrorException':
      return new Problem('file_damaged', 'The PDF is damaged.');
    default:
      return error;
  }
}
