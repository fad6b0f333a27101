import { EventEmitter, once, setMaxListeners } from 'node:events';
import { isFinal, type ServerFrame } from '@binnacle/protocol';
import type { Context } from '../context';
import { isDatabaseOutage } from '../db/outage';
import { hasRevokedMemory, mergeProvenance } from '../memory/provenance';
import { asProblem } from '../problem';
import { loadBriefing, type Briefing } from './briefing';
import { changeRun, type RunChange, type RunEdit } from './changeRun';
import { scheduleWork } from './scheduleWork';
import type { RunRecord } from './tables';
import type { Work, WorkContext } from './work';

/**
 * Executes one run until it ends, parks or is claimed by another job. Work runs
 * concurrently and queues edits; each iteration commits them and schedules more work.
 */
export class Executor {
  private readonly edits: RunEdit[] = [];
  private readonly activeWorkIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly emitter = new EventEmitter();
  private readonly workContext: WorkContext;
  private isWakePending = false;
  private hasOpenPrompt = false;

  constructor(
    private readonly context: Context,
    private readonly claim: Pick<RunRecord, 'id' | 'userId' | 'epoch'>,
    briefing: Briefing,
    private readonly shutdown: AbortSignal,
  ) {
    const { signal } = this.abortController;
    setMaxListeners(0, signal);
    this.workContext = {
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

  async execute(): Promise<void> {
    const { id: runId, userId } = this.claim;
    const unsubscribe = this.context.bus.subscribe(userId, {
      onFrame: frame => this.handleFrame(frame),
      onGap: () => this.wake(),
    });
    try {
      for (;;) {
        this.shutdown.throwIfAborted();
        this.isWakePending = false;
        const work = await changeRun(this.context, { userId, runId }, change =>
          this.runIteration(change),
        );
        if (!work || this.abortController.signal.aborted) {
          return;
        }
        work.forEach(each => this.startWork(each));
        if (!this.isWakePending) {
          await once(this.emitter, 'wake', { signal: this.shutdown });
        }
      }
    } finally {
      unsubscribe();
      this.abortController.abort();
    }
  }

  /** Undefined when this executor has nothing more to do with the run. */
  private async runIteration(change: RunChange): Promise<Work[] | undefined> {
    const { run } = change;
    const ownsRun = (): boolean =>
      run.epoch === this.claim.epoch && !isFinal(run.state) && !run.parked;
    while (ownsRun() && this.edits.length > 0) {
      await this.edits.shift()?.(change);
    }
    await this.refreshMemories(change);
    const work = ownsRun()
      ? await scheduleWork(change, this.workContext, this.activeWorkIds)
      : [];
    this.hasOpenPrompt = run.prompt !== null;
    return ownsRun() ? work : undefined;
  }

  /** Applies a mid-run deletion to the next prompt, and records the memories that the run depends on. */
  private async refreshMemories({ run, tx }: RunChange): Promise<void> {
    if (
      await hasRevokedMemory(tx, run.userId, this.workContext.memoryProvenance)
    ) {
      Object.assign(this.workContext, await loadBriefing(tx, run));
    }
    run.memory = mergeProvenance(run.memory, this.workContext.memoryProvenance);
  }

  private async startWork(work: Work): Promise<void> {
    this.activeWorkIds.add(work.id);
    const performing = work.perform(this.workContext);
    await Promise.allSettled([performing]);
    this.workContext.save(async change => {
      this.activeWorkIds.delete(work.id);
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

  private handleFrame(frame: ServerFrame): void {
    const isForThisRun = 'runId' in frame && frame.runId === this.claim.id;
    if (
      isForThisRun &&
      (frame.type === 'cancelled' || frame.type === 'failed')
    ) {
      this.abortController.abort();
      this.wake();
    } else if (isForThisRun && frame.type === 'prompt_closed') {
      this.wake();
    } else if (frame.type === 'changed' && this.hasOpenPrompt) {
      // The change may be a decision on the very tool that is being asked about.
      this.wake();
    }
  }

  private wake(): void {
    this.isWakePending = true;
    this.emitter.emit('wake');
  }
}
