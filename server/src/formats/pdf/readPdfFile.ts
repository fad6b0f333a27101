import type {
  PDFDocumentProxy,
  PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Sharp } from 'sharp';
import type { ParsedContent } from '../fileContent';
import type { Size } from '../image/bitmap';
import type { ParserInput } from '../parser';
import { withPdf } from './openPdf';
import { OPS } from './pdfjs';
import { readTextLayer } from './readPdf';

/** The part of pdf.js's Node canvas factory that is used here, which its types omit. */
interface CanvasFactory {
  create(width: number, height: number): { canvas: Size & { data(): Buffer } };
}

const MAX_PAGES = 2000;
/** A scanned page may have this much text of its own, such as a page number or a scanner's watermark. */
const MAX_WATERMARK_LENGTH = 100;
const MIN_SCAN_PIXELS = 500_000;
/** An A4 page at about 230 dpi. */
const RENDER_PIXELS = 5e6;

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

      const page = await pdf.getPage(index + 1);
      if (await needsOcr(page, part.text)) {
        const recognizer = await ocr.getRecognizer();
        if (!recognizer) {
          return { ...content, truncated: true };
        }
        const text = await recognizer.recognizeText(
          await renderPage(pdf, page),
          { isEvenlyLit: true },
        );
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
): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(RENDER_PIXELS / (width * height)),
  });
  const { canvas } = (pdf.canvasFactory as CanvasFactory).create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  // Copied, because the canvas owns the memory that `data` returns.
  return sharp(Buffer.from(canvas.data()), {
    raw: { width: canvas.width, height: canvas.height, channels: 4 },
  }).removeAlpha();
}
