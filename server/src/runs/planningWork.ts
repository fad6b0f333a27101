import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Tool } from '../agents/tool';
import { updateConversation } from '../conversations/updateConversation';
import { loadMemoryLabels } from '../memory/memoryCards';
import { rememberFacts } from '../memory/rememberFacts';
import type { PlannedStep } from '../planning/plan';
import { planTask } from '../planning/planTask';
import type { RunChange } from './changeRun';
import { failRun } from './endRun';
import {
  findMissingSteps,
  isPrefixOfPlan,
  isSameCall,
  type NumberedStep,
} from './reconcilePlan';
import { getPlannedSteps } from './records';
import type { Work } from './work';

/** Idempotent, because replanning after a crash repeats steps that are already saved. */
export function addStep(
  { run, now }: RunChange,
  number: number,
  planned: PlannedStep,
  tool: Tool,
): void {
  const isKnown = run.steps.some(
    step =>
      step.number === number ||
      (isSameCall(step, planned) && isDeepStrictEqual(step.uses, planned.uses)),
  );
  if (!isKnown) {
    run.steps.push({
      ...planned,
      id: randomUUID(),
      number,
      agent: tool.agent,
      name: tool.name,
      activity: tool.activity,
      status: 'pending',
      startedAt: now.toISOString(),
      details: [],
      slots: tool.slots(planned.args),
      view: { tiles: [] },
    });
  }
}

export const planning: Work = {
  id: 'planning',
  async perform({ context: { tools }, task, model, save }) {
    const plan: NumberedStep[] = [];
    const { language, facts, ...outline } = await planTask({
      task,
      tools: [...tools.values()],
      model,
      onStep(number, planned, stepLanguage) {
        plan.push({ ...planned, number });
        save(change => {
          change.run.language = stepLanguage;
          // A plan that diverges from the saved steps is reconciled once it is complete.
          if (isPrefixOfPlan(getPlannedSteps(change.run), plan)) {
            addStep(change, number, planned, tools.get(planned.tool) as Tool);
          }
        });
      },
    });
    const memoryLabels =
      facts.length > 0 ? await loadMemoryLabels(language, model) : undefined;
    return async change => {
      const { run } = change;
      run.language = language;
      for (const step of findMissingSteps(getPlannedSteps(run), plan)) {
        addStep(change, step.number, step, tools.get(step.tool) as Tool);
      }
      // With steps to take, the request wasn't too vague after all.
      run.outline =
        getPlannedSteps(run).length > 0
          ? { ...outline, ask: undefined }
          : outline;
      if (memoryLabels) {
        await rememberFacts(change, facts, memoryLabels);
      }
      if (!run.outline.ask) {
        await updateConversation(change, run.conversationId, {
          suggestedTitle: outline.title,
          named: true,
        });
      }
    };
  },
  fail: failRun,
};
