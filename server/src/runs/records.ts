import type {
  AgentStep,
  PrivateOrigin,
  SensitiveAction,
} from '@binnacle/protocol';
import type { Output, Slot, ToolArguments, View } from '../agents/tool';
import { MAX_STEPS, type PlannedStep } from '../planning/plan';

/** An output, with the private data that went into it by any route. */
export interface TracedOutput extends Output {
  origins: PrivateOrigin[];
}

export function originsOf(outputs: TracedOutput[]): PrivateOrigin[] {
  return [...new Set(outputs.flatMap(({ origins }) => origins))];
}

/** A part of the answer: a step's, or the closing that follows the steps. */
export interface Contribution {
  view: View;
  output?: TracedOutput;
}

export interface StepRecord extends AgentStep, PlannedStep, Contribution {
  number: number;
  slots: Slot[];
  /** `args` rewritten from earlier results. The planner never sees these. */
  derivedArgs?: ToolArguments;
  /** The action of the tool's last StepSuspension. */
  requestedAction?: SensitiveAction;
  confirmed?: boolean;
  /** Its findings confirm a side effect, so the model may not reword them in the lead card. */
  hasSideEffect?: boolean;
}

/** Setup steps run before planning, and are numbered above the planner's range. */
export function isSetupStep({ number }: StepRecord): boolean {
  return number > MAX_STEPS;
}

export function getPlannedSteps(run: { steps: StepRecord[] }): StepRecord[] {
  return run.steps.filter(step => !isSetupStep(step));
}
