import { fork, type ChildProcess } from 'node:child_process';
import { tmpdir } from 'node:os';
import { on } from 'node:events';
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
/** Starting and loading have their own allowance, so a cold child isn't blamed on its input. */
const LOAD_DEADLINE_MS = 60_000;
/** By default, V8 lets garbage grow to several times the live heap. */
const HEAP_GROWTH_FLAGS = [
  '--max-semi-space-size=4',
  '--heap-growing-percent=30',
];
/** V8 aborts when its heap is full. */
const MEMORY_SIGNALS: unknown[] = [OVER_MEMORY_SIGNAL, 'SIGABRT', 'SIGTRAP'];

function unwrap(outcome: TaskOutcome): unknown {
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

  async perform(
    request: TaskRequest,
    deadlineMs: number,
    signal?: AbortSignal,
  ): Promise<unknown> {
    signal?.throwIfAborted();
    this.child.send(request);
    return unwrap(await this.outcome(deadlineMs, signal));
  }

  private async outcome(
    deadlineMs: number,
    signal?: AbortSignal,
  ): Promise<TaskOutcome> {
    const failure = new AbortController();
    const expire = (): void => failure.abort(tooSlow(deadlineMs));
    const abandon = (): void => failure.abort(signal?.reason);
    const mourn = (): void => failure.abort(this.causeOfDeath());
    let timer = setTimeout(mourn, LOAD_DEADLINE_MS);
    signal?.addEventListener('abort', abandon);
    this.child.on('close', mourn);
    try {
      const events = on(this.child, 'message', { signal: failure.signal });
      for await (const [message] of events as AsyncIterable<[ChildMessage]>) {
        if (message.type !== 'loaded') {
          this.retireIfBloated(message.residentBytes);
          return message;
        }
        clearTimeout(timer);
        timer = setTimeout(expire, deadlineMs);
      }
    } catch {
      this.kill();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abandon);
      this.child.off('close', mourn);
    }
    throw failure.signal.reason ?? this.causeOfDeath();
  }

  /** The next task must not be refused for memory that this one left behind. */
  private retireIfBloated(residentBytes: number): void {
    if (residentBytes > (this.memoryMiB * MIB) / 2) {
      this.kill();
    }
  }

  private causeOfDeath(): Problem {
    return MEMORY_SIGNALS.includes(this.child.signalCode)
      ? tooLarge(this.memoryMiB)
      : workerFailed();
  }
}
