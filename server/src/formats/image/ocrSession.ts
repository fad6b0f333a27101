import type { Recognizer } from './recognizer';

/** Leaves time to return the pages read so far before the task times out. */
const TIME_BUDGET_MS = 120_000;

/** Shares one lazily started Tesseract worker, and one time budget, among the pages and images of an upload. */
export class OcrSession {
  private recognizer: Recognizer | undefined;
  private readonly deadline: number;

  constructor(timeBudgetMs = TIME_BUDGET_MS) {
    this.deadline = performance.now() + timeBudgetMs;
  }

  /** Returns undefined once the time budget is exhausted. */
  async getRecognizer(): Promise<Recognizer | undefined> {
    if (performance.now() >= this.deadline) {
      return undefined;
    }
    const module = await import('./recognizer');
    this.recognizer ??= await module.Recognizer.startWorker();
    return this.recognizer;
  }

  async close(): Promise<void> {
    await this.recognizer?.terminateWorker();
  }
}
