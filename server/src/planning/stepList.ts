import { isDeepStrictEqual } from 'node:util';
import { MAX_STEPS, PREVIOUS_ANSWER, type PlannedStep } from './plan';

export interface StepList {
  /** Takes one reply's steps, as far as they have come. */
  offer(written: PlannedStep[]): void;
  size(): number;
}

function isSameCall(a: PlannedStep, b: PlannedStep): boolean {
  return a.tool === b.tool && isDeepStrictEqual(a.args, b.args);
}

/** Numbers the steps that a model writes, and announces each distinct one once. */
export function createStepList(
  hasPreviousAnswer: boolean,
  announce: (number: number, step: PlannedStep) => void,
): StepList {
  const started: PlannedStep[] = [];

  function numberOf(step: PlannedStep): number | undefined {
    const index = started.findIndex(each => isDeepStrictEqual(each, step));
    if (index >= 0) {
      return index + 1;
    }
    if (started.length === MAX_STEPS) {
      return undefined;
    }
    announce(started.push(step), step);
    return started.length;
  }

  function offer(written: PlannedStep[]): void {
    // From the model's numbering to ours, which has no duplicates.
    const numbers = [hasPreviousAnswer ? PREVIOUS_ANSWER : undefined];
    // A second try may put a step that has started in other words.
    const reworded = new Set(
      started.filter(step => !written.some(each => isSameCall(each, step))),
    );
    for (const step of written) {
      const isNew = !started.some(each => isSameCall(each, step));
      const original = [...reworded].find(
        ({ tool }) => isNew && tool === step.tool,
      );
      if (original) {
        reworded.delete(original);
      }
      const uses = new Set(step.uses.flatMap(used => numbers[used] ?? []));
      numbers.push(
        numberOf(
          original ?? { ...step, uses: [...uses].sort((a, b) => a - b) },
        ),
      );
    }
  }

  return { offer, size: () => started.length };
}
