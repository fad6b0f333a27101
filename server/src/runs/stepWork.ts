import { deriveArguments } from '../planning/deriveArguments';
import type { GateDecision } from './admitSteps';
import type { RunChange } from './changeRun';
import {
  abandonStep,
  auditStep,
  denyStep,
  finishStep,
  suspendStep,
} from './endStep';
import { originsOf, type StepRecord } from './records';
import type { Work } from './work';

/** Each transaction reads the run afresh, so an edit looks its step up again. */
function current({ run }: RunChange, { id }: StepRecord): StepRecord {
  return run.steps.find(step => step.id === id) as StepRecord;
}

export function deriveStep({ step, tool, inputs }: GateDecision): Work {
  return {
    id: step.id,
    async perform({ task, model }) {
      const { args } = step;
      const derived = await deriveArguments({
        tool,
        args,
        inputs,
        task,
        model,
      });
      return change => {
        current(change, step).derivedArgs = derived;
      };
    },
    fail: (change, cause) =>
      abandonStep(change, current(change, step), 'error', cause),
  };
}

/** The only caller of `Tool.run`. */
export function performStep(
  { step, tool, inputs, intent }: GateDecision,
  language: string,
): Work {
  const origins = [...new Set([...originsOf(inputs), ...(intent.reads ?? [])])];
  return {
    id: step.id,
    async perform({ task, model, signal, save }) {
      const update = (fields: Partial<StepRecord>): void =>
        save(change => {
          const record = current(change, step);
          if (record.status === 'pending') {
            Object.assign(record, fields);
          }
        });
      const result = await tool.run(step.derivedArgs ?? step.args, {
        stepId: step.id,
        task,
        language,
        inputs,
        confirmedAction: step.requestedAction,
        model,
        signal,
        show: view => update({ view }),
        report: ({ summary, details }) =>
          update({ ...(summary && { summary }), ...(details && { details }) }),
      });
      if ('refusal' in result) {
        return change =>
          denyStep(change, current(change, step), result.refusal);
      }
      return change =>
        'confirm' in result
          ? suspendStep(change, current(change, step), result)
          : finishStep(change, current(change, step), result, origins);
    },
    async fail(change, reason) {
      await auditStep(change, step, 'error', { reason });
      abandonStep(change, current(change, step), 'error', reason);
    },
  };
}
