import { fork, type ChildProcess } from 'node:child_process';
import { tmpdir } from 'node:os';
import { Problem } from '../problem';
import {
  OVER_MEMORY_SIGNAL,
  type ChildMessage,
  type TaskOutcome,
  type TaskRequest,
} from './messages';
import { tooLarge, tooSlow, workerFailed } from './problems';

export interface Program {
  /** A script that calls `serveTasks`. */
  entry: URL;
  execArgv?: string[];
}

const MIB = 2 ** 20;
/** Covers startup and module loading, which a task's `timeoutMs` excludes. */
const LOAD_TIMEOUT_MS = 60_000;
/** By default, V8 lets garbage grow to several times the live heap. */
const HEAP_GROWTH_FLAGS = [
  '--max-semi-space-size=8',
  '--heap-growing-percent=30',
];
/** V8 aborts when its heap is full. */
const MEMORY_SIGNALS: unknown[] = [OVER_MEMORY_SIGNAL, 'SIGABRT', 'SIGTRAP'];

function unwrapOutcome(outcome: TaskOutcome): unknown {
  switch (outcome.type) {
    case 'done':
      return outcome.output;
    case 'problem':
      throw new Problem(outcome.code, outcome.message, outcome.status);
    case 'bug':
      throw outcome.error;
  }
}

/** One child process, which does one task at a time. */
export class TaskProcess {
  private readonly child: ChildProcess;
  private readonly loadedTaskNames = new Set<string>();
  readonly ended: Promise<void>;

  constructor(
    { entry, execArgv = [] }: Program,
    private readonly memoryMiB: number,
  ) {
    // With a heap limit under the cap, garbage is collected before it counts.
    const heapLimit = `--max-old-space-size=${Math.floor(memoryMiB * 0.75)}`;
    this.child = fork(entry, [String(memoryMiB * MIB)], {
      execArgv: [...execArgv, ...HEAP_GROWTH_FLAGS, heapLimit],
      // Nothing is inherited: the server's environment holds its credentials.
      env: { TZ: 'UTC', TMPDIR: tmpdir() },
      // Parsers print scraps of what they read, which must stay out of the logs.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
    });
    this.child.on('error', () => this.kill());
    this.ended = new Promise(resolve => this.child.on('close', resolve));
  }

  get usable(): boolean {
    return this.child.connected && !this.child.killed;
  }

  kill(): void {
    this.child.kill('SIGKILL');
  }

  async loadTask(name: string, signal?: AbortSignal): Promise<void> {
    if (!this.loadedTaskNames.has(name)) {
      unwrapOutcome(
        await this.sendRequest({ type: 'load', name }, LOAD_TIMEOUT_MS, signal),
      );
      this.loadedTaskNames.add(name);
    }
  }

  async runTask(
    name: string,
    input: unknown,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<unknown> {
    await this.loadTask(name, signal);
    const reply = await this.sendRequest(
      { type: 'run', name, input },
      timeoutMs,
      signal,
    );
    this.killIfOversized(reply.residentBytes);
    return unwrapOutcome(reply);
  }

  /** Kills the child if `timeoutMs` passes or `signal` aborts before its reply. */
  private async sendRequest(
    request: TaskRequest,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<ChildMessage> {
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const stopListening = (): void => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', onAbort);
        this.child.off('message', onMessage).off('close', onClose);
      };
      const onMessage = (message: ChildMessage): void => {
        stopListening();
        resolve(message);
      };
      const onFailure = (error: unknown): void => {
        stopListening();
        this.kill();
        reject(error);
      };
      const onAbort = (): void => onFailure(signal?.reason);
      const onClose = (): void => onFailure(this.getExitProblem());
      const onTimeout = (): void =>
        onFailure(request.type === 'run' ? tooSlow(timeoutMs) : workerFailed());

      const timer = setTimeout(onTimeout, timeoutMs);
      signal?.addEventListener('abort', onAbort);
      this.child.on('message', onMessage).on('close', onClose).send(request);
    });
  }

  /** The next task must not be refused for memory that this one left behind. */
  private killIfOversized(residentBytes: number): void {
    if (residentBytes > (this.memoryMiB * MIB) / 2) {
      this.kill();
    }
  }

  private getExitProblem(): Problem {
    return MEMORY_SIGNALS.includes(this.child.signalCode)
      ? tooLarge(this.memoryMiB)
      : workerFailed();
  }
}
