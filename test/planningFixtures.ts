import { createTools } from '../server/src/agents/catalogue';
import type { Task, Tool } from '../server/src/agents/tool';
import type { Services } from '../server/src/context';
import type { Model } from '../server/src/model/model';
import type { PlannedStep } from '../server/src/planning/plan';
import { planTask } from '../server/src/planning/planTask';

/** Planning only reads a tool's description, so these have no services. */
export const shippedTools = createTools({
  settings: { FETCH_ALLOW: [] },
} as unknown as Services);

export function shippedTool(id: string): Tool {
  return shippedTools.find(tool => tool.id === id)!;
}

export function taskFor(question: string, fields: Partial<Task> = {}): Task {
  return {
    userId: 'ada',
    conversationId: 'conversation',
    scope: 'general',
    deviceId: null,
    question,
    earlier: [],
    attachments: [],
    askedAt: new Date('2027-01-07T23:30Z'),
    timezone: 'Europe/Oslo',
    locale: 'en-GB',
    ...fields,
  };
}

export function outputOf(...texts: string[]) {
  return { findings: texts.map(text => ({ text, citations: [] })) };
}

/** The whole plan, with each step as `onStep` heard it. */
export async function planOf(model: Model, task: Task, tools = shippedTools) {
  const steps: (PlannedStep & { number: number })[] = [];
  const outline = await planTask({
    task,
    tools,
    model,
    onStep: (number, step) => steps.push({ number, ...step }),
  });
  return { ...outline, steps };
}
