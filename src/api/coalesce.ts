/**
 * Runs a task one call at a time. Calls that arrive while it works share one
 * further run, so each caller's promise covers work begun after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let current: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  function begin(): Promise<void> {
    waiting = undefined;
    current = task();
    return current;
  }

  return () => (waiting ??= current.then(begin, begin));
}
