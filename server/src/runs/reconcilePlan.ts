import { MAX_STEPS, type PlannedStep } from '../planning/plan';

export interface NumberedStep extends PlannedStep {
  number: number;
}

function isSameTool(a: PlannedStep, b: PlannedStep): boolean {
  return a.tool === b.tool;
}

export function isSameCall(a: PlannedStep, b: PlannedStep): boolean {
  return isSameTool(a, b) && JSON.stringify(a.args) === JSON.stringify(b.args);
}

/** False if `savedSteps` came from an interrupted attempt that planned differently. */
export function isPrefixOfPlan(
  savedSteps: NumberedStep[],
  plan: NumberedStep[],
): boolean {
  return savedSteps.every(saved =>
    plan.some(step => step.number === saved.number && isSameCall(step, saved)),
  );
}

/**
 * Returns the steps of `plan` that no saved step covers, renumbered to follow `savedSteps`.
 * A saved step covers an identical call or, failing that, a reworded call of its tool.
 */
export function findMissingSteps(
  savedSteps: NumberedStep[],
  plan: NumberedStep[],
): NumberedStep[] {
  const runNumberByPlanNumber = new Map<number, number>();
  const unmatchedSteps = new Set(savedSteps);
  const isMissing = (step: NumberedStep): boolean =>
    !runNumberByPlanNumber.has(step.number);

  for (const isMatch of [isSameCall, isSameTool]) {
    for (const saved of unmatchedSteps) {
      const match = plan.find(step => isMissing(step) && isMatch(step, saved));
      if (match) {
        runNumberByPlanNumber.set(match.number, saved.number);
        unmatchedSteps.delete(saved);
      }
    }
  }

  const missingSteps: NumberedStep[] = [];
  let number = Math.max(0, ...savedSteps.map(step => step.number));
  for (const step of plan.filter(isMissing).slice(0, MAX_STEPS - number)) {
    number += 1;
    runNumberByPlanNumber.set(step.number, number);
    const uses = step.uses.map(used => runNumberByPlanNumber.get(used) ?? used);
    missingSteps.push({ ...step, number, uses });
  }
  return missingSteps;
}
