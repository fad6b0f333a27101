import { PREVIOUS_ANSWER } from '../planning/plan';
import type { StepRecord, TracedOutput } from './records';
import type { RunRecord } from './tables';

export function outputsOf({
  steps,
  closing,
}: Pick<RunRecord, 'steps' | 'closing'>): TracedOutput[] {
  return [...steps, closing].flatMap(part => part?.output ?? []);
}

type Inputs =
  | { state: 'ready'; outputs: TracedOutput[] }
  | { state: 'waiting' }
  | { state: 'missing'; reason: string };

/** The results that a step takes from earlier steps and from the previous answer. */
export function inputsFor(
  { uses }: StepRecord,
  steps: StepRecord[],
  previousAnswer: TracedOutput[],
): Inputs {
  const usesAnswer = uses.includes(PREVIOUS_ANSWER);
  if (usesAnswer && previousAnswer.length === 0) {
    const reason = 'It needed the earlier answer, which has no result.';
    return { state: 'missing', reason };
  }
  const needed = steps.filter(({ number }) => uses.includes(number));
  const lost = needed.find(({ error }) => error !== undefined);
  if (lost) {
    const fate = lost.status === 'denied' ? 'was denied' : 'failed';
    const reason = `It needed the result of ${lost.name}, which ${fate}.`;
    return { state: 'missing', reason };
  }
  if (needed.some(({ status }) => status === 'pending')) {
    return { state: 'waiting' };
  }
  const outputs = needed.flatMap(({ output }) => output ?? []);
  return {
    state: 'ready',
    outputs: usesAnswer ? [...previousAnswer, ...outputs] : outputs,
  };
}
