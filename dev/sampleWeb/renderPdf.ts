import { buffer } from 'node:stream/consumers';
import { day, daysAgo } from './calendar';
import { linesOf, type SamplePage } from './page';

/** Each heading starts a page, so that citations have page numbers to show. */
export async function renderPdf(page: SamplePage): Promise<Buffer> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A5',
    margin: 48,
    info: { Title: page.title, CreationDate: daysAgo(page.daysOld) },
  });
  pdf.fontSize(8).text('A sample with invented content');
  pdf.text(`${page.publisher}, ${day(-page.daysOld)}`).moveDown(3);
  pdf.font('Helvetica-Bold').fontSize(20).text(page.title).moveDown(0.5);
  for (const block of [page.lead, ...page.body]) {
    if (typeof block === 'object' && 'heading' in block) {
      pdf.addPage().font('Helvetica-Bold').fontSize(15);
    } else {
      pdf.font('Times-Roman').fontSize(12);
    }
    pdf.text(linesOf(block).join('\n'), { lineGap: 3 }).moveDown();
  }
  pdf.end();
  return buffer(pdf);
}
