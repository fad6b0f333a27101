import { truncateText } from '@binnacle/protocol';
import type { Task, Tool } from '../agents/tool';
import {
  MEMORY_PLANNING_NOTE,
  verifyFacts,
  type StatedFact,
} from '../memory/statedFacts';
import { languageCode } from '../model/language';
import type { Model, ModelRequest } from '../model/model';
import { withBriefing } from './briefing';
import { withoutFalseClaims } from './ownWords';
import type { PlannedStep, PlanOutline } from './plan';
import { MAX_TITLE_LENGTH, getPlanForm, type PlanReply } from './planForm';
import { createStepList } from './stepList';

interface PlanOptions {
  task: Task;
  tools: Iterable<Tool>;
  model: Model;
  /** Hears each step as soon as it is whole and valid. Steps count from 1. */
  onStep(number: number, step: PlannedStep, language: string): void;
}

interface PlanResult extends PlanOutline {
  language: string;
  facts: StatedFact[];
}

const PLAN_TOKENS = 600;
const JOURNAL_NOTE = "This conversation is about the user's journal.";

function formatTitle(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH);
}

/** Falls back to a written reply if the plan has no steps, facts or question. */
function buildOutline(
  reply: PlanReply,
  task: Task,
  { hasSteps, hasFacts }: { hasSteps: boolean; hasFacts: boolean },
): PlanOutline {
  const title =
    formatTitle(withoutFalseClaims(reply.title)) || formatTitle(task.question);
  if (hasSteps) {
    return { title, write: reply.write };
  }
  const ask = withoutFalseClaims(reply.ask ?? '');
  // Small models spell null in words too.
  const isQuestion = !/^(null|none|n\/a)?$/i.test(ask);
  return isQuestion
    ? { title, ask, write: false }
    : { title, write: reply.write || !hasFacts };
}

export async function planTask({
  task,
  tools,
  model,
  onStep,
}: PlanOptions): Promise<PlanResult> {
  const { stepSchema, ...form } = getPlanForm(
    [...tools].filter(tool => tool.suits?.(task) ?? true),
  );
  const streamed: PlannedStep[] = [];
  let language: string | undefined;
  let streaming = true;

  function settleLanguage(tag: string = ''): string {
    language ??= languageCode(tag) ?? languageCode(task.locale) ?? 'en';
    return language;
  }

  const steps = createStepList(task.earlier.length > 0, (number, step) =>
    onStep(number, step, settleLanguage()),
  );

  const onValue: ModelRequest<PlanReply>['onValue'] = (
    [field, index],
    value,
  ) => {
    if (field === 'language') {
      settleLanguage(String(value));
    } else if (field === 'steps' && index !== undefined) {
      const { data: step } = stepSchema.safeParse(value);
      // After a fault, or on a second try, the rest waits for the whole plan.
      streaming &&= Boolean(step && language) && index === streamed.length;
      if (streaming && step) {
        streamed.push(step);
        steps.offer(streamed);
      }
    }
  };

  const note = [
    task.scope === 'journal' && JOURNAL_NOTE,
    task.memories && MEMORY_PLANNING_NOTE,
  ]
    .filter(Boolean)
    .join('\n');
  const reply = await model.ask(
    withBriefing(
      { ...form, name: 'plan', maxTokens: PLAN_TOKENS, onValue },
      { task, model, note },
    ),
  );
  const planLanguage = settleLanguage(reply.language);
  steps.offer(reply.steps);
  const facts = verifyFacts(reply.remember, task, planLanguage);
  const outline = buildOutline(reply, task, {
    hasSteps: steps.size() > 0,
    hasFacts: facts.length > 0,
  });
  return { ...outline, language: planLanguage, facts };
}
