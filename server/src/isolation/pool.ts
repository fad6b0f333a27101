import { workerFailed } from './problems';
import { TaskProcess, type Program } from './taskProcess';

export interface PoolLimits {
  processes: number;
  memoryMiB: number;
}

const IDLE_MS = 60_000;

/** Starts children as they are needed, lends them out in turn, and ends idle ones. */
export class Pool {
  private readonly children = new Set<TaskProcess>();
  private readonly idle: { child: TaskProcess; timer: NodeJS.Timeout }[] = [];
  private readonly waiting = new Set<() => void>();
  private lent = 0;
  private closed = false;

  constructor(
    private readonly program: Program,
    private readonly limits: PoolLimits,
  ) {}

  get inUse(): boolean {
    return this.lent > 0;
  }

  async use<Result>(
    work: (child: TaskProcess) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    await this.takeTurn(signal);
    try {
      const child = this.borrow();
      return await work(child).finally(() => this.rest(child));
    } finally {
      this.passTurn();
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.children.forEach(child => child.kill());
    await Promise.all([...this.children].map(child => child.ended));
  }

  private async takeTurn(signal?: AbortSignal): Promise<void> {
    signal?.throwIfAborted();
    if (this.lent < this.limits.processes) {
      this.lent += 1;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const leave = (): void => {
        this.waiting.delete(enter);
        reject(signal?.reason);
      };
      const enter = (): void => {
        signal?.removeEventListener('abort', leave);
        resolve();
      };
      signal?.addEventListener('abort', leave);
      this.waiting.add(enter);
    });
  }

  private passTurn(): void {
    const [enter] = this.waiting;
    if (enter) {
      this.waiting.delete(enter);
      enter();
    } else {
      this.lent -= 1;
    }
  }

  /** Takes the most recently used, which lets the spare ones reach their idle limit. */
  private borrow(): TaskProcess {
    if (this.closed) {
      throw workerFailed();
    }
    const resting = this.idle.pop();
    if (resting) {
      clearTimeout(resting.timer);
      return resting.child.usable ? resting.child : this.borrow();
    }
    const child = new TaskProcess(this.program, this.limits.memoryMiB);
    this.children.add(child);
    void child.ended.then(() => this.children.delete(child));
    return child;
  }

  private rest(child: TaskProcess): void {
    if (child.usable) {
      const timer = setTimeout(() => child.kill(), IDLE_MS).unref();
      this.idle.push({ child, timer });
    }
  }
}
