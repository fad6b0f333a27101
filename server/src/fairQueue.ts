interface Line {
  waiting: Set<() => void>;
  running: number;
  lastTurn: number;
}

export type FairQueue = <Result>(
  userId: string,
  signal: AbortSignal,
  work: () => Promise<Result>,
) => Promise<Result>;

/** A free place goes to the user who has gone longest without one. */
export function createFairQueue(places: number): FairQueue {
  const lines = new Map<string, Line>();
  let free = places;
  let turn = 0;

  function admitNext(): void {
    const [line] = [...lines.values()]
      .filter(({ waiting }) => waiting.size > 0)
      .sort((a, b) => a.lastTurn - b.lastTurn);
    const [start] = line?.waiting ?? [];
    if (free > 0 && line && start) {
      free -= 1;
      turn += 1;
      line.running += 1;
      line.lastTurn = turn;
      line.waiting.delete(start);
      start();
    }
  }

  function waitForTurn(line: Line, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      function start(): void {
        signal.removeEventListener('abort', leave);
        resolve();
      }
      function leave(): void {
        line.waiting.delete(start);
        reject(signal.reason);
      }
      signal.addEventListener('abort', leave, { once: true });
      line.waiting.add(start);
      admitNext();
    });
  }

  return async (userId, signal, work) => {
    signal.throwIfAborted();
    const line = lines.get(userId) ?? {
      waiting: new Set(),
      running: 0,
      // Behind all who were waiting, but ahead of whoever went last.
      lastTurn: turn - 0.5,
    };
    lines.set(userId, line);
    try {
      // A signal of its own, or Node warns when a run has many calls waiting.
      await waitForTurn(line, AbortSignal.any([signal]));
      return await work().finally(() => {
        free += 1;
        line.running -= 1;
        admitNext();
      });
    } finally {
      if (
        line.running + line.waiting.size === 0 &&
        lines.get(userId) === line
      ) {
        lines.delete(userId);
      }
    }
  };
}
