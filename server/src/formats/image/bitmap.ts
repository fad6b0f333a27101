import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Greyscale: one byte for each pixel, row by row. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function resizeToBitmap(
  image: Sharp,
  { width, height }: Size,
  kernel?: 'nearest',
): Promise<Bitmap> {
  const pixels = await image
    .clone()
    .resize(width, height, { fit: 'fill', kernel })
    .greyscale()
    .raw()
    .toBuffer();
  return { width, height, pixels };
}

export function encodePng(bitmap: Bitmap): Promise<Buffer> {
  return openBitmap(bitmap)
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
