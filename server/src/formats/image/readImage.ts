import sharp, { type Sharp } from 'sharp';
import { Problem } from '../../problem';
import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { runParser } from '../problems';

const MAX_MEGAPIXELS = 110;
// Lengths of the longer edge, in pixels.
const PREVIEW_SIZE = 1280;
const MAX_OCR_SIZE = 16_000;

const MAX_OCR_PIXELS = 6e6;
/** Tesseract misreads text at screen resolution unless it is enlarged. */
const MAX_OCR_SCALE = 2;

/** Returns the recognized text, which may be empty, and a preview without metadata. */
export async function readImage({
  format,
  bytes,
  ocr,
}: ParserInput): Promise<ParsedContent> {
  const [preview, ocrInput] = await runParser('image', async () => {
    const image =
      format === 'heic'
        ? await decodeHeic(bytes)
        : sharp(bytes, {
            autoOrient: true,
            failOn: 'error',
            limitInputPixels: false,
          });
    const { autoOrient: size } = await image.metadata();
    assertPixelCount(size);
    image.flatten({ background: 'white' });
    return Promise.all([createPreview(image), createOcrInput(image, size)]);
  });
  const truncated = ocr.isExpired;
  const text = truncated ? '' : await ocr.recognizeText(ocrInput);
  return {
    parts: text ? [{ text }] : [],
    tables: [],
    image: { mimeType: 'image/jpeg', bytes: preview },
    truncated,
  };
}

interface Size {
  width: number;
  height: number;
}

/** sharp's prebuilt binaries have no HEVC decoder. */
async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  assertPixelCount(
    await sharp(bytes, { limitInputPixels: false, unlimited: true }).metadata(),
  );
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function assertPixelCount({ width, height }: Size): void {
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(
      'too_large',
      `The image is larger than ${MAX_MEGAPIXELS} megapixels.`,
      422,
    );
  }
}

function createPreview(image: Sharp): Promise<Buffer> {
  return image
    .clone()
    .resize(PREVIEW_SIZE, PREVIEW_SIZE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
}

function createOcrInput(
  image: Sharp,
  { width, height }: Size,
): Promise<Buffer> {
  const scale = Math.min(
    MAX_OCR_SCALE,
    Math.sqrt(MAX_OCR_PIXELS / (width * height)),
    MAX_OCR_SIZE / Math.max(width, height),
  );
  return image
    .clone()
    .resize(Math.ceil(width * scale))
    .greyscale()
    .png({ compressionLevel: 1 })
    .toBuffer();
}
