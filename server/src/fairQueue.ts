import { setMaxListeners } from 'node:events';

/** The tasks of one key. */
interface TaskGroup {
  waiting: Set<() => void>;
  runningCount: number;
  /** The queue's `startCount` when this group last started a task. */
  lastStartIndex: number;
}

/** `key` identifies the caller, such as a user. Tasks with the same key start in arrival order. */
export type FairQueue = <Result>(
  key: string,
  signal: AbortSignal,
  work: () => Promise<Result>,
) => Promise<Result>;

/** Runs up to `concurrency` tasks at once. A free slot goes to the key that has waited longest for one. */
export function createFairQueue(concurrency: number): FairQueue {
  const groups = new Map<string, TaskGroup>();
  let freeSlotCount = concurrency;
  let startCount = 0;

  function startNextTask(): void {
    const [group] = [...groups.values()]
      .filter(({ waiting }) => waiting.size > 0)
      .sort((a, b) => a.lastStartIndex - b.lastStartIndex);
    const [startTask] = group?.waiting ?? [];
    if (freeSlotCount > 0 && group && startTask) {
      freeSlotCount -= 1;
      startCount += 1;
      group.runningCount += 1;
      group.lastStartIndex = startCount;
      group.waiting.delete(startTask);
      startTask();
    }
  }

  function acquireSlot(group: TaskGroup, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      function startTask(): void {
        signal.removeEventListener('abort', cancelTask);
        resolve();
      }
      function cancelTask(): void {
        group.waiting.delete(startTask);
        reject(signal.reason);
      }
      // Node otherwise warns when many tasks wait on one `signal`.
      setMaxListeners(0, signal);
      signal.addEventListener('abort', cancelTask, { once: true });
      group.waiting.add(startTask);
      startNextTask();
    });
  }

  return async (key, signal, work) => {
    signal.throwIfAborted();
    const group = groups.get(key) ?? {
      waiting: new Set(),
      runningCount: 0,
      // After every waiting group, but before the one that started last.
      lastStartIndex: startCount - 0.5,
    };
    groups.set(key, group);
    try {
      await acquireSlot(group, signal);
      return await work().finally(() => {
        freeSlotCount += 1;
        group.runningCount -= 1;
        startNextTask();
      });
    } finally {
      if (
        group.runningCount + group.waiting.size === 0 &&
        groups.get(key) === group
      ) {
        groups.delete(key);
      }
    }
  };
}
