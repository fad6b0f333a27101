import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Sharp } from 'sharp';
import Tesseract, { type Paragraph, type PSM, type Worker } from 'tesseract.js';
import { oneLine } from '../reading';
import { encodePng, resizeToBitmap, scaleSize, type Bitmap } from './bitmap';
import { removeBackground } from './removeBackground';

interface Recognition {
  text: string;
  confidentCharacterCount: number;
  lineCount: number;
  isProse: boolean;
}

const MAX_PIXELS = 5e6;
const MAX_EDGE_LENGTH = 16_000;
/** Tesseract misreads text at screen resolution unless it is enlarged. */
const MAX_SCALE = 2;
// Confidence is out of 100. Texture in a photograph is reported as low-confidence text.
const MIN_LINE_CONFIDENCE = 45;
const MIN_WORD_CONFIDENCE = 75;
/** The edge of a sheet of paper is recognized as a vertical bar. */
const PAGE_EDGE = /^\| | \|\s*$/g;
const MIN_PROSE_WORDS_PER_LINE = 5;
/** Favours the result with the better reading order. */
const LAYOUT_WEIGHT = 1.15;

export class Recognizer {
  private constructor(private readonly worker: Worker) {}

  static async startWorker(): Promise<Recognizer> {
    const dataDirectory = dirname(
      createRequire(import.meta.url).resolve(
        '@tesseract.js-data/eng/package.json',
      ),
    );
    const worker = await Tesseract.createWorker(
      'eng',
      Tesseract.OEM.LSTM_ONLY,
      {
        langPath: join(dataDirectory, '4.0.0_best_int'),
        cacheMethod: 'none',
      },
    );
    return new Recognizer(worker);
  }

  /**
   * Automatic segmentation reads columns of prose in order, but splits table
   * rows and drops lone digits. Single-block mode keeps each row on one line.
   */
  async recognizeText(
    image: Sharp,
    { isEvenlyLit }: { isEvenlyLit: boolean },
  ): Promise<string> {
    const bitmap = await createOcrBitmap(image);
    const byColumn = await this.runPass(bitmap, Tesseract.PSM.AUTO);
    if (byColumn.isProse && isEvenlyLit) {
      return byColumn.text;
    }
    const byRow = await this.runPass(
      await removeBackground(bitmap),
      Tesseract.PSM.SINGLE_BLOCK,
    );
    return selectResult(byColumn, byRow).text;
  }

  async terminateWorker(): Promise<void> {
    await this.worker.terminate();
  }

  private async runPass(bitmap: Bitmap, mode: PSM): Promise<Recognition> {
    await this.worker.setParameters({ tessedit_pageseg_mode: mode });
    const { data } = await this.worker.recognize(
      await encodePng(bitmap),
      { rotateAuto: true },
      { blocks: true, text: false },
    );
    const paragraphs = (data.blocks ?? []).flatMap(block => block.paragraphs);
    const lines = paragraphs.flatMap(paragraph => paragraph.lines);
    const words = lines
      .flatMap(line => line.words)
      .filter(word => word.confidence >= MIN_WORD_CONFIDENCE);
    return {
      text:
        words.length > 0
          ? paragraphs.map(formatParagraph).filter(Boolean).join('\n')
          : '',
      confidentCharacterCount: words.reduce(
        (count, word) => count + word.text.length,
        0,
      ),
      lineCount: lines.length,
      isProse: words.length > lines.length * MIN_PROSE_WORDS_PER_LINE,
    };
  }
}

function selectResult(byColumn: Recognition, byRow: Recognition): Recognition {
  const hasSplitRows =
    !byColumn.isProse && byColumn.lineCount > byRow.lineCount;
  const columnScore =
    byColumn.confidentCharacterCount * (byColumn.isProse ? LAYOUT_WEIGHT : 1);
  const rowScore =
    byRow.confidentCharacterCount * (hasSplitRows ? LAYOUT_WEIGHT : 1);
  return rowScore > columnScore ? byRow : byColumn;
}

async function createOcrBitmap(image: Sharp): Promise<Bitmap> {
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.min(
    MAX_SCALE,
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_EDGE_LENGTH / Math.max(width, height),
  );
  return resizeToBitmap(image, scaleSize({ width, height }, scale));
}

/** Joins a line to the previous one if it starts in lower case. */
function formatParagraph({ lines }: Paragraph): string {
  return lines
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(line => oneLine(line.text.replace(PAGE_EDGE, '')))
    .filter(Boolean)
    .join('\n')
    .replace(/\n(?=\p{Ll})/gu, ' ');
}
