import sharp, { type Sharp } from 'sharp';
import { Problem } from '../../problem';
import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { runParser } from '../problems';

const MAX_MEGAPIXELS = 110;
const PREVIEW_EDGE_LENGTH = 1280;

/** Returns the recognized text, if any, and a preview without EXIF metadata. */
export async function readImage({
  format,
  bytes,
  ocr,
}: ParserInput): Promise<ParsedContent> {
  const image = await runParser('image', () => openImage(format, bytes));
  const preview = await runParser('image', () => createPreview(image));
  const recognizer = await ocr.getRecognizer();
  const text = await recognizer?.recognizeText(image, { isEvenlyLit: false });
  return {
    parts: text ? [{ text }] : [],
    tables: [],
    image: { mimeType: 'image/jpeg', bytes: preview },
    truncated: !recognizer,
  };
}

async function openImage(format: string, bytes: Buffer): Promise<Sharp> {
  const { width, height } = await sharp(bytes, {
    limitInputPixels: false,
    unlimited: true,
  }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Problem(
      'too_large',
      `The image is larger than ${MAX_MEGAPIXELS} megapixels.`,
      422,
    );
  }
  const image =
    format === 'heic'
      ? await decodeHeic(bytes)
      : sharp(bytes, { autoOrient: true, failOn: 'error' });
  return image.flatten({ background: 'white' });
}

/** sharp's prebuilt binaries have no HEVC decoder. */
async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function createPreview(image: Sharp): Promise<Buffer> {
  return image
    .clone()
    .resize(PREVIEW_EDGE_LENGTH, PREVIEW_EDGE_LENGTH, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer();
}
