import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type {
  Intent,
  StepContext,
  StepResult,
  Tool,
} from '../server/src/agents/tool';
import { Problem } from '../server/src/problem';

interface ProbeCall {
  tool: string;
  text: string;
  step: StepContext;
}

const INTENTS: Record<string, (text: string) => Intent> = {
  'research.web': text => ({ outgoing: [text] }),
  'weather.lookup': text => ({ outgoing: [text] }),
  'journal.read': () => ({ reads: ['journal'] }),
  'journal.write': () => ({}),
};

export const PROBE_TOOLS = Object.keys(INTENTS);

export function probeCard(key: string, body: string) {
  const payload = { title: key, body };
  return { key, type: 'card', section: 'answer', payload } as const;
}

/** Gives each step a side effect: a row in an `effects` table that the test made. */
export async function recordEffect({ text }: ProbeCall) {
  const commit: StepResult['commit'] = async ({ tx }) => {
    await tx.execute(sql`insert into effects values (${text})`);
  };
  return { commit };
}

/** A plan as the model would write it, from `[tool, text, uses]` steps. */
export function planOf(...steps: [string, string, number[]?][]) {
  return {
    language: 'en',
    steps: steps.map(([tool, text, uses = []]) => ({ tool, text, uses })),
    ask: null,
    write: false,
    title: 'Planned title',
  };
}

/**
 * Tools that only record their calls, for testing the executor alone. One whose
 * text starts with "fail" throws, and with "hold" waits for `release(text)`.
 */
export function createProbeTools(
  onCall?: (call: ProbeCall) => Promise<Partial<StepResult> | void>,
) {
  const calls: ProbeCall[] = [];
  const released = new Set<string>();
  const releases = new EventTarget();

  const tools = Object.entries(INTENTS).map(
    ([id, intent]): Tool<{ text: string }> => ({
      id,
      agent: id.split('.')[0] as Tool['agent'],
      name: `Probe ${id}`,
      purpose: `Stands for ${id}.`,
      activity: 'Probing',
      usage: 'Takes a text.',
      arguments: z.object({ text: z.string() }),
      derivesArguments: 'outgoing' in intent(''),
      slots: () => [{ key: 'result', type: 'card', section: 'answer' }],
      intent: ({ text }) => intent(text),
      async run({ text }, step) {
        const call = { tool: id, text, step };
        calls.push(call);
        const extra = await onCall?.(call);
        if (text.startsWith('hold') && !released.has(text)) {
          step.show({ tiles: [probeCard('early', `early ${text}`)] });
          await once(releases, text, { signal: step.signal });
        }
        if (text.startsWith('fail')) {
          throw new Problem('probe', `Because of ${text}.`);
        }
        return {
          tiles: [probeCard('result', `found ${text}`)],
          findings: [{ text: `It found ${text}.`, citations: [] }],
          ...extra,
        };
      },
    }),
  );

  return {
    createTools: () => tools,
    callsOf: (userId: string) =>
      calls.filter(({ step }) => step.task.userId === userId),
    release(text: string) {
      released.add(text);
      releases.dispatchEvent(new Event(text));
    },
  };
}
