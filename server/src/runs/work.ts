import type { Context } from '../context';
import type { Model } from '../model/model';
import type { Briefing } from './briefing';
import type { RunChange, RunEdit } from './changeRun';

/** What an executor lends to the work that it starts. */
export interface Workshop extends Briefing {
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
  perform(workshop: Workshop): Promise<RunEdit>;
  fail(change: RunChange, cause: string): void | Promise<void>;
}
