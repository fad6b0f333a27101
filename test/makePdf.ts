import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

export function makePdf(
  draw: (pdf: PDFKit.PDFDocument) => unknown,
  options?: PDFKit.PDFDocumentOptions,
) {
  const pdf = new PdfDocument(options);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
