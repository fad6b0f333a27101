import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Paragraph, Worker } from 'tesseract.js';
import { oneLine } from '../reading';

/** Leaves time to return the pages read so far before the task's deadline. */
const TIME_BUDGET_MS = 120_000;
/** Tesseract reports texture in photographs as lines with a confidence below this, out of 100. */
const MIN_LINE_CONFIDENCE = 45;

/** Text recognition for one upload. The Tesseract worker starts on first use. */
export class OcrSession {
  private worker: Promise<Worker> | undefined;
  private readonly deadline: number;

  constructor(timeBudgetMs = TIME_BUDGET_MS) {
    this.deadline = performance.now() + timeBudgetMs;
  }

  get isExpired(): boolean {
    return performance.now() >= this.deadline;
  }

  /** Returns one line for each paragraph of an encoded image. */
  async recognizeText(image: Buffer): Promise<string> {
    const worker = await (this.worker ??= startWorker());
    const { data } = await worker.recognize(
      image,
      { rotateAuto: true },
      { blocks: true, text: false },
    );
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .map(formatParagraph)
      .filter(Boolean)
      .join('\n');
  }

  async close(): Promise<void> {
    await (await this.worker)?.terminate();
  }
}

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const dataDirectory = dirname(
    createRequire(import.meta.url).resolve(
      '@tesseract.js-data/eng/package.json',
    ),
  );
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dataDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  // The default mode assumes a single block, and would read across columns.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

/** Joins a line to the previous one if it starts in lower case. */
function formatParagraph({ lines }: Paragraph): string {
  return lines
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(line => oneLine(line.text))
    .filter(Boolean)
    .join('\n')
    .replace(/\n(?=\p{Ll})/gu, ' ');
}
