import { listTableReferences } from '../agents/dataTable';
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
function getCurrentStep({ run }: RunChange, { id }: StepRecord): StepRecord {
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
        getCurrentStep(change, step).derivedArgs = derived;
      };
    },
    fail: (change, cause) =>
      abandonStep(change, getCurrentStep(change, step), 'error', cause),
  };
}

/** The only caller of `Tool.run`. */
export function performStep(
  { step, tool, inputs, intent }: GateDecision,
  language: string,
): Work {
  const origins = [...new Set([...originsOf(inputs), ...(intent.reads ?? [])])];
  const inheritedTables = listTableReferences(inputs);
  return {
    id: step.id,
    async perform({ task, model, signal, save }) {
      const updateStep = (fields: Partial<StepRecord>): void =>
        save(change => {
          const record = getCurrentStep(change, step);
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
        show: view => updateStep({ view }),
        report: ({ summary, details }) =>
          updateStep({
            ...(summary && { summary }),
            ...(details && { details }),
          }),
      });
      if ('refusal' in result) {
        return change =>
          denyStep(change, getCurrentStep(change, step), result.refusal);
      }
      return change =>
        'confirm' in result
          ? suspendStep(change, getCurrentStep(change, step), result)
          : finishStep(
              change,
              getCurrentStep(change, step),
              { ...result, inheritedTables },
              origins,
            );
    },
    async fail(change, reason) {
      await auditStep(change, step, 'error', { reason });
      abandonStep(change, getCurrentStep(change, step), 'error', reason);
    },
  };
}
