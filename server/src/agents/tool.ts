import type {
  Agent,
  CardAction,
  Cell,
  Citation,
  ComponentContent,
  ComponentType,
  ConversationScope,
  Detail,
  DeviceWorkspace,
  PrivateOrigin,
  Section,
  SensitiveAction,
} from '@binnacle/protocol';
import type * as z from 'zod';
import type { TaskAttachment } from '../attachments/taskAttachments';
import type { UserTransaction } from '../db/userTransaction';
import type { RecalledMemory } from '../memory/recall';
import type { Model } from '../model/model';
import type { EarlierTurn } from '../planning/plan';

/** What the user asked, and in what circumstances. */
export interface Task {
  userId: string;
  conversationId: string;
  scope: ConversationScope;
  /** The device that asked. A scheduled run has none. */
  deviceId: string | null;
  /** The workspace of `deviceId`. Undefined if that is null. */
  workspace?: DeviceWorkspace;
  question: string;
  /** The conversation's last few turns, oldest first. */
  earlier: EarlierTurn[];
  /** The conversation's files and archive members, newest message first. */
  attachments: TaskAttachment[];
  /** The memories most relevant to `question`. Undefined while memory is off. */
  memories?: RecalledMemory[];
  askedAt: Date;
  timezone: string;
  locale: string;
}

/** A place on the dashboard. Its key is unique within the step. */
export interface Slot {
  key: string;
  type: ComponentType;
  /** An `answer` moves down to the detail when a lead card heads the dashboard. */
  section: Section;
  /** The tile only restates the step's first findings, so a lead card replaces it. */
  isHeadline?: boolean;
}

export type Tile = Slot & Exclude<ComponentContent, { type: 'citations' }>;

/** Everything that one step shows. Its citations join the run's list of sources. */
export interface View {
  tiles: Tile[];
  citations?: Citation[];
}

/** A plain sentence that was checked against its citations, or computed by code. */
export interface Finding {
  text: string;
  citations: Citation[];
}

export interface DataTable {
  name: string;
  columns: string[];
  rows: Cell[][];
  citations?: Citation[];
  /** Where the complete table is stored. If set, `rows` may hold only its first rows. */
  storage?: { attachmentId: string; rowCount: number };
}

export interface TableReference {
  attachmentId: string;
  citations: Citation[];
}

/** What a step hands to later steps, the lead card and the next turn. */
export interface Output {
  /** The most important first. */
  findings: Finding[];
  tables?: DataTable[];
  /** The stored tables of the step's inputs, which stay queryable in later follow-ups. Set by the executor. */
  inheritedTables?: TableReference[];
}

/** What a step's chip says, and opens to. */
export interface Progress {
  summary?: string;
  details?: Detail[];
}

export interface StepResult extends View, Output, Progress {
  /** A side effect. It commits with the step's end, and so happens exactly once. */
  commit?: (scope: UserTransaction) => Promise<void>;
  /** Set if `commit` only stores data that the output refers to, so the findings confirm no side effect. */
  isReadOnly?: boolean;
}

/** Suspends a step until the user answers `confirm`. After a yes, the tool runs again. */
export interface StepSuspension extends Pick<StepResult, 'commit'> {
  confirm: SensitiveAction;
}

/** Ends a step as denied, for a cause that the gate could not know. */
export interface StepRefusal {
  refusal: string;
}

export interface StepContext {
  stepId: string;
  task: Task;
  /** The question's language, as an ISO 639-1 code. */
  language: string;
  /** The outputs of the earlier steps, or the earlier answer, that this step uses. */
  inputs: Output[];
  /** Set when the step resumes from a StepSuspension. */
  confirmedAction?: SensitiveAction;
  model: Model;
  signal: AbortSignal;
  /** Replaces all that the step has shown so far. Calls are saved in order. */
  show(view: View): void;
  report(progress: Progress): void;
}

/** What a call would do. The gate decides on this, before the tool acts. */
export interface Intent {
  /** The exact texts that would leave the server. */
  outgoing?: string[];
  /** The private data that it would open. */
  reads?: PrivateOrigin[];
  sensitive?: SensitiveAction;
  /** What the step's chip opens to, from when the call is allowed until the tool reports. */
  details?: Detail[];
  /** Why the call is out of bounds whatever the user has allowed. */
  refusal?: string;
  /** The button on the notice of a `refusal`. */
  refusalAction?: CardAction;
}

export type ToolArguments = Record<string, unknown>;

export interface Tool<Arguments extends ToolArguments = ToolArguments> {
  id: string;
  agent: Agent;
  name: string;
  /** Shown to the user, in prompts and on the Permissions screen. */
  purpose: string;
  /** The chip's word while it works, such as "Researching". */
  activity: string;
  /** Tells the planner when to use it and what each argument means. */
  usage: string;
  /** No field may be called `tool` or `uses`, which a plan's step has already. */
  arguments: z.ZodObject & z.ZodType<Arguments>;
  /** Its arguments are rewritten from its inputs: a place found by an earlier step. */
  derivesArguments?: boolean;
  /** Whether the planner hears of it for this task. It always does by default. */
  suits?(task: Task): boolean;
  /** The tiles that it is sure to show, held as skeletons meanwhile. */
  slots(args: Arguments): Slot[];
  intent(args: Arguments, task: Task, inputs: Output[]): Intent;
  /** Only the executor calls this. A thrown Problem is shown on the dashboard. */
  run(
    args: Arguments,
    step: StepContext,
  ): Promise<StepResult | StepSuspension | StepRefusal>;
}
