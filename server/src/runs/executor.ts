import { EventEmitter, once, setMaxListeners } from 'node:events';
import { isFinal, type ServerFrame } from '@binnacle/protocol';
import type { Context } from '../context';
import { isDatabaseOutage } from '../db/outage';
import { hasRevokedMemory, mergeProvenance } from '../memory/provenance';
import { asProblem } from '../problem';
import { loadBriefing, type Briefing } from './briefing';
import { changeRun, type RunChange, type RunEdit } from './changeRun';
import { nextWork } from './nextWork';
import type { RunRecord } from './tables';
import type { Work, Workshop } from './work';

/**
 * Drives one run until it ends, parks or is taken over. Work goes on side by
 * side and queues edits; each turn saves those and starts what has become possible.
 */
export class Executor {
  private readonly edits: RunEdit[] = [];
  private readonly busy = new Set<string>();
  private readonly ended = new AbortController();
  private readonly bell = new EventEmitter();
  private readonly workshop: Workshop;
  private hasNews = false;
  private isAsking = false;

  constructor(
    private readonly context: Context,
    private readonly claim: Pick<RunRecord, 'id' | 'userId' | 'epoch'>,
    briefing: Briefing,
    private readonly shutdown: AbortSignal,
  ) {
    const { signal } = this.ended;
    setMaxListeners(0, signal);
    this.workshop = {
      ...briefing,
      context,
      signal,
      model: context.model.for(claim.userId, signal),
      save: edit => {
        this.edits.push(edit);
        this.wake();
      },
    };
  }

  async drive(): Promise<void> {
    const { id: runId, userId } = this.claim;
    const unsubscribe = this.context.bus.subscribe(userId, {
      onFrame: frame => this.hear(frame),
      onGap: () => this.wake(),
    });
    try {
      for (;;) {
        this.shutdown.throwIfAborted();
        this.hasNews = false;
        const work = await changeRun(this.context, { userId, runId }, change =>
          this.takeTurn(change),
        );
        if (!work || this.ended.signal.aborted) {
          return;
        }
        work.forEach(each => this.startWork(each));
        if (!this.hasNews) {
          await once(this.bell, 'ring', { signal: this.shutdown });
        }
      }
    } finally {
      unsubscribe();
      this.ended.abort();
    }
  }

  /** Undefined when this executor has nothing more to do with the run. */
  private async takeTurn(change: RunChange): Promise<Work[] | undefined> {
    const { run } = change;
    const isOurs = (): boolean =>
      run.epoch === this.claim.epoch && !isFinal(run.state) && !run.parked;
    while (isOurs() && this.edits.length > 0) {
      await this.edits.shift()?.(change);
    }
    await this.refreshMemories(change);
    const work = isOurs()
      ? await nextWork(change, this.workshop, this.busy)
      : [];
    this.isAsking = run.prompt !== null;
    return isOurs() ? work : undefined;
  }

  /** Applies a mid-run deletion to the next prompt, and records the memories that the run depends on. */
  private async refreshMemories({ run, tx }: RunChange): Promise<void> {
    if (
      await hasRevokedMemory(tx, run.userId, this.workshop.memoryProvenance)
    ) {
      Object.assign(this.workshop, await loadBriefing(tx, run));
    }
    run.memory = mergeProvenance(run.memory, this.workshop.memoryProvenance);
  }

  private async startWork(work: Work): Promise<void> {
    this.busy.add(work.id);
    const performing = work.perform(this.workshop);
    await Promise.allSettled([performing]);
    this.workshop.save(async change => {
      this.busy.delete(work.id);
      try {
        const finish = await performing;
        await finish(change);
      } catch (error) {
        // An outage restarts the job, which repeats this work.
        if (isDatabaseOutage(error)) {
          throw error;
        }
        await work.fail(change, asProblem(error, this.context.log).message);
      }
    });
  }

  private hear(frame: ServerFrame): void {
    const isOurs = 'runId' in frame && frame.runId === this.claim.id;
    if (isOurs && (frame.type === 'cancelled' || frame.type === 'failed')) {
      this.ended.abort();
      this.wake();
    } else if (isOurs && frame.type === 'prompt_closed') {
      this.wake();
    } else if (frame.type === 'changed' && this.isAsking) {
      // The change may be a decision on the very tool that is being asked about.
      this.wake();
    }
  }

  private wake(): void {
    this.hasNews = true;
    this.bell.emit('ring');
  }
}
