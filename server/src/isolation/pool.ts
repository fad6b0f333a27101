import { createFairQueue, type FairQueue } from '../fairQueue';
import { workerFailed } from './problems';
import { TaskProcess, type Program } from './taskProcess';

export interface PoolLimits {
  processes: number;
  memoryMiB: number;
}

const IDLE_MS = 60_000;
/** All tasks share one key, so they start in arrival order. */
const QUEUE_KEY = 'tasks';

/** Starts children on demand, runs one task at a time on each, and kills idle ones. */
export class Pool {
  private readonly children = new Set<TaskProcess>();
  private readonly idle: { child: TaskProcess; timer: NodeJS.Timeout }[] = [];
  private readonly queue: FairQueue;
  private taskCount = 0;
  private closed = false;

  constructor(
    private readonly program: Program,
    private readonly limits: PoolLimits,
  ) {
    this.queue = createFairQueue(limits.processes);
  }

  get inUse(): boolean {
    return this.taskCount > 0;
  }

  async use<Result>(
    work: (child: TaskProcess) => Promise<Result>,
    signal: AbortSignal = new AbortController().signal,
  ): Promise<Result> {
    this.taskCount += 1;
    try {
      return await this.queue(QUEUE_KEY, signal, async () => {
        const child = this.acquireChild();
        return work(child).finally(() => this.releaseChild(child));
      });
    } finally {
      this.taskCount -= 1;
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.children.forEach(child => child.kill());
    await Promise.all([...this.children].map(child => child.ended));
  }

  /** Takes the most recently used, which lets the spare ones reach their idle limit. */
  private acquireChild(): TaskProcess {
    if (this.closed) {
      throw workerFailed();
    }
    const idleEntry = this.idle.pop();
    if (idleEntry) {
      clearTimeout(idleEntry.timer);
      return idleEntry.child.usable ? idleEntry.child : this.acquireChild();
    }
    const child = new TaskProcess(this.program, this.limits.memoryMiB);
    this.children.add(child);
    void child.ended.then(() => this.children.delete(child));
    return child;
  }

  private releaseChild(child: TaskProcess): void {
    if (child.usable) {
      const timer = setTimeout(() => child.kill(), IDLE_MS).unref();
      this.idle.push({ child, timer });
    }
  }
}
