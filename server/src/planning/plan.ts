import type { ToolArguments } from '../agents/tool';

export const MAX_STEPS = 12;

/** In `uses`, the answer to the previous question. Steps count from 1. */
export const PREVIOUS_ANSWER = 0;

export interface PlannedStep {
  tool: string;
  args: ToolArguments;
  /** The numbers of the earlier steps whose results it needs. */
  uses: number[];
}

/** What a plan holds beside its steps. */
export interface PlanOutline {
  title: string;
  /** One question back, when the request is too vague to act on. */
  ask?: string;
  /** Whether the user wants something written that no tool provides. */
  write: boolean;
}

/** All that the planner may see of an earlier turn: never its answer. */
export interface EarlierTurn {
  question: string;
  steps: PlannedStep[];
  /** The question that the planner itself asked back. */
  ask?: string;
}
