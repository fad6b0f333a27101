/** Computes the next item of `iterator` while another thread processes the previous one. */
export class Prefetcher<Item> {
  private nextResult: IteratorResult<Item, undefined> | undefined;
  private failure: { error: unknown } | undefined;

  constructor(private readonly iterator: Iterator<Item, undefined>) {}

  /** Returns undefined after the last item, or after a failure. */
  takeItem(): Item | undefined {
    const { done, value } = this.prefetchResult();
    if (!done) {
      this.nextResult = undefined;
      setImmediate(() => this.prefetchResult());
    }
    return value;
  }

  /** An error thrown from `takeItem` would lose its class in the native caller. */
  throwIfFailed(): void {
    if (this.failure) {
      throw this.failure.error;
    }
  }

  private prefetchResult(): IteratorResult<Item, undefined> {
    try {
      this.nextResult ??= this.iterator.next();
    } catch (error) {
      this.failure = { error };
      this.nextResult = { done: true, value: undefined };
    }
    return this.nextResult;
  }
}
