import type { TaskRegistry } from './messages';
import { Pool, type PoolLimits } from './pool';
import type { Program } from './taskProcess';
import type { isolatedTasks } from './tasks';

/** Each lane has its own children, so a page never waits behind a large file. */
type Lane = 'quick' | 'long';

const LANES: Record<Lane, PoolLimits> = {
  quick: { processes: 2, memoryMiB: 768 },
  long: { processes: 2, memoryMiB: 1536 },
};

interface RunOptions {
  /** Counted from when a child has loaded the task, not while it waits its turn. */
  timeoutMs: number;
  /** Aborting kills the child. */
  signal?: AbortSignal;
  /** `long` by default. */
  lane?: Lane;
}

type Loaded<Loader extends TaskRegistry[string]> = Awaited<ReturnType<Loader>>;

/** Runs heavy or untrusted work in child processes that hold no credentials. */
export interface Isolation<Tasks extends TaskRegistry = typeof isolatedTasks> {
  /**
   * Rejects with the task's own Problem, with `too_slow`, `too_large` or
   * `worker_failed`, or with the signal's reason.
   */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Loaded<Tasks[Name]>>[0],
    options: RunOptions,
  ): Promise<Awaited<ReturnType<Loaded<Tasks[Name]>>>>;
  /** Starts children for `taskCount` tasks whose input is not available yet. */
  warm(name: keyof Tasks & string, lane: Lane, taskCount?: number): void;
  close(): Promise<void>;
}

export function createIsolation<
  Tasks extends TaskRegistry = typeof isolatedTasks,
>(program: Program): Isolation<Tasks> {
  const pools: Record<Lane, Pool> = {
    quick: new Pool(program, LANES.quick),
    long: new Pool(program, LANES.long),
  };
  const warmups: Partial<Record<Lane, Promise<unknown>>> = {};
  return {
    async run(
      name,
      input,
      { timeoutMs, signal, lane = 'long' },
    ): Promise<never> {
      // A second child would be ready later than the one that is starting, and double the memory.
      await warmups[lane];
      return pools[lane].use(
        child => child.runTask(name, input, timeoutMs, signal),
        signal,
      ) as Promise<never>;
    },

    warm(name, lane, taskCount = 1) {
      if (!pools[lane].inUse) {
        const length = Math.min(taskCount, LANES[lane].processes);
        // A load error is ignored here: the next `run` reports it.
        warmups[lane] = Promise.allSettled(
          Array.from({ length }, () =>
            pools[lane].use(child => child.loadTask(name)),
          ),
        );
      }
    },

    async close() {
      await Promise.all(Object.values(pools).map(pool => pool.close()));
    },
  };
}
