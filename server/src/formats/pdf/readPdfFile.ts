import {
  OPS,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { withPdf } from './openPdf';
import { readTextLayer } from './readPdf';

/** The part of pdf.js's Node canvas factory that is used here, which its types omit. */
interface CanvasFactory {
  create(
    width: number,
    height: number,
  ): { canvas: { encode(format: 'jpeg', quality: number): Promise<Buffer> } };
}

const MAX_PAGES = 2000;
/** A scanned page may have this much text of its own, such as a page number or a scanner's watermark. */
const MAX_WATERMARK_LENGTH = 100;
const MIN_SCAN_PIXELS = 500_000;
/** An A4 page at 200 dpi. */
const RENDER_PIXELS = 3_900_000;
const JPEG_QUALITY = 95;
const GRAPHICS_OPERATORS = [
  OPS.constructPath,
  OPS.paintImageXObject,
  OPS.paintImageMaskXObject,
  OPS.paintInlineImageXObject,
];

/** Reads the text layer, and runs OCR on the pages that have none. */
export function readPdfFile({
  bytes,
  ocr,
}: ParserInput): Promise<ParsedContent> {
  return withPdf(bytes, async pdf => {
    const content = { ...(await readTextLayer(pdf, MAX_PAGES)), tables: [] };
    for (const [index, part] of content.parts.entries()) {
      if (part.text.length > MAX_WATERMARK_LENGTH) {
        continue;
      }
      if (ocr.isExpired) {
        return { ...content, truncated: true };
      }
      const page = await pdf.getPage(index + 1);
      if (await needsOcr(page, part.text)) {
        const text = await ocr.recognizeText(await renderPage(pdf, page));
        part.text = text.length > part.text.length ? text : part.text;
      }
      page.cleanup();
    }
    return content;
  });
}

/** True for a page with a large image, or with any graphics but no text. */
async function needsOcr(page: PDFPageProxy, text: string): Promise<boolean> {
  const { fnArray, argsArray } = await page.getOperatorList();
  if (!text) {
    return fnArray.some(operator => GRAPHICS_OPERATORS.includes(operator));
  }
  return fnArray.some((operator, index) => {
    if (operator !== OPS.paintImageXObject) {
      return operator === OPS.paintImageMaskXObject;
    }
    const [, width, height] = argsArray[index];
    return width * height >= MIN_SCAN_PIXELS;
  });
}

async function renderPage(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy,
): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(RENDER_PIXELS / (width * height)),
  });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('jpeg', JPEG_QUALITY);
}
