import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  drawText,
  parseFile,
  parseText,
} from '../../../../test/formatFixtures';
import { makePdf } from '../../../../test/makePdf';
import { readPdfFile } from '../pdf/readPdfFile';
import { OcrSession } from './ocrSession';

const SENTENCE = 'The ferry leaves the north pier at dawn.';

async function createScannedPdf() {
  const scan = await drawText([[SENTENCE]])
    .png()
    .toBuffer();
  return makePdf(pdf =>
    pdf.text('Cover').addPage().image(scan, { width: 400 }),
  );
}

test('reads a table with borders row by row', async () => {
  const rows = [
    ['Item', 'Count', 'Price'],
    ['Anchor', '3', '120.50'],
    ['Rope', '12', '8.99'],
  ];
  const text = await parseText(
    'table.webp',
    await drawText(rows, true).webp().toBuffer(),
  );
  expect(text.split('\n')).toEqual(rows.map(row => row.join(' ')));
});

test('returns an upright, downscaled preview of a photo without text', async () => {
  const photo = sharp({
    create: { width: 2560, height: 40, channels: 3, background: 'teal' },
  }).withMetadata({ orientation: 6 });
  const { image } = await parseFile('sea.jpg', await photo.jpeg().toBuffer());
  expect(await sharp(image.bytes).metadata()).toMatchObject({
    width: 20,
    height: 1280,
  });
});

test('recognizes the scanned pages of a PDF', async () => {
  expect((await parseFile('scan.pdf', await createScannedPdf())).parts).toEqual(
    [
      { page: 1, text: 'Cover' },
      { page: 2, text: SENTENCE },
    ],
  );
});

test('marks a PDF as truncated when the OCR time budget is exhausted', async () => {
  const content = await readPdfFile({
    bytes: await createScannedPdf(),
    ocr: new OcrSession(0),
  });
  expect(content.truncated).toBe(true);
});
