import type { Context } from '../context';
import type { Model } from '../model/model';
import type { Briefing } from './briefing';
import type { RunChange, RunEdit } from './changeRun';

/** The dependencies that an executor passes to each Work. */
export interface WorkContext extends Briefing {
  context: Context;
  model: Model;
  signal: AbortSignal;
  /** Queues an edit for the executor's next transaction. */
  save(edit: RunEdit): void;
}

/** A slow part of a run. It happens outside any transaction, and ends in an edit. */
export interface Work {
  /** A step's id, or the name of a stage. */
  id: string;
  perform(workContext: WorkContext): Promise<RunEdit>;
  fail(change: RunChange, cause: string): void | Promise<void>;
}
