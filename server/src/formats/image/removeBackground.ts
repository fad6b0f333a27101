import { openBitmap, resizeToBitmap, scaleSize, type Bitmap } from './bitmap';

const WHITE = 255;
const BACKGROUND_SCALE = 1 / 8;
const BACKGROUND_WINDOW = 15;
const MIN_INK_CONTRAST = 24;
// A table border is longer and thinner than any stroke of a letter.
const MIN_BORDER_LENGTH = 100;
const MAX_BORDER_THICKNESS = 8;

/** Returns dark text on white, without the shadows, cell shading and table borders that make Tesseract skip text. */
export async function removeBackground(bitmap: Bitmap): Promise<Bitmap> {
  const background = await estimateBackground(bitmap);
  const contrast = bitmap.pixels.map((value, index) =>
    Math.abs(value - (background.pixels[index] ?? 0)),
  );
  const { pixels } = eraseBorders({ ...bitmap, pixels: contrast });
  return { ...bitmap, pixels: pixels.map(value => WHITE - value) };
}

async function estimateBackground(grey: Bitmap): Promise<Bitmap> {
  const smallSize = scaleSize(grey, BACKGROUND_SCALE);
  const small = await resizeToBitmap(openBitmap(grey), smallSize, 'nearest');
  const median = await resizeToBitmap(
    openBitmap(small).median(
      Math.min(BACKGROUND_WINDOW, small.width, small.height),
    ),
    smallSize,
  );
  return resizeToBitmap(openBitmap(median), grey, 'nearest');
}

function eraseBorders(ink: Bitmap): Bitmap {
  const { width, height } = ink;
  const output = Uint8Array.from(ink.pixels);
  const isInk = (index: number): boolean =>
    (ink.pixels[index] ?? 0) >= MIN_INK_CONTRAST;

  /** `step` is the index distance along the scan line, and `crossStep` the distance across it. */
  function eraseInScanLine(
    start: number,
    length: number,
    step: number,
    crossStep: number,
  ): void {
    const margin = MAX_BORDER_THICKNESS * crossStep;
    let runLength = 0;
    let thickCount = 0;
    for (let position = 0; position <= length; position++) {
      const index = start + position * step;
      if (position < length && isInk(index)) {
        runLength += 1;
        thickCount += Number(isInk(index - margin) || isInk(index + margin));
        continue;
      }
      if (runLength >= MIN_BORDER_LENGTH && thickCount < runLength / 2) {
        for (let offset = 1; offset <= runLength; offset++) {
          output[index - offset * step] = 0;
        }
      }
      runLength = 0;
      thickCount = 0;
    }
  }

  for (let y = 0; y < height; y++) {
    eraseInScanLine(y * width, width, 1, width);
  }
  for (let x = 0; x < width; x++) {
    eraseInScanLine(x, height, width, 1);
  }
  return { width, height, pixels: output };
}
