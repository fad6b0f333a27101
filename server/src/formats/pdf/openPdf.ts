import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Problem } from '../../problem';
import { getDocument, VerbosityLevel } from './pdfjs';

const PDFJS_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Opens the document for the duration of `readDocument`. Throws a Problem if it is locked or damaged. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  readDocument: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loading = getDocument({
    data: new Uint8Array(bytes),
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    // The JBIG2 and JPEG 2000 decoders, for scanned pages.
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readDocument(await loading.promise);
  } catch (error) {
    throw convertError(error);
  } finally {
    await loading.destroy();
  }
}

function convertError(error: unknown): unknown {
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
