import type { StepContext } from '../../agents/tool';
import { Problem } from '../../problem';
import { quoted, settleClaim, type Claim } from '../claims';
import { excerptOf, roomFor, windowsOf } from '../excerpt';
import type { Labels } from '../labels';
import type { Passage } from '../passages';
import { problemOf } from '../problemOf';
import { isProse, type Sentence } from '../sentences';
import { buildMetric } from '../tiles/metrics';
import { settleEvent, type DatedEvent } from '../tiles/timeline';
import type { Piece } from '../view';
import { inputOf, NOTES } from './prompts';

/** What one window of a text gave, all of it checked, the most important first. */
export interface Notes {
  claims: Claim[];
  metrics: Piece[];
  events: DatedEvent[];
}

/** As much of a text as the model can read at once. It has notes once it has been read. */
export interface Window {
  text: string;
  sentences: Sentence[];
  notes?: Notes;
}

/** About 100,000 words with the smallest window. */
const MAX_WINDOWS = 100;
/** After this many in a row, the model is taken to be down. */
const MAX_FAILURES = 2;

export function windowsFor(passages: Passage[], step: StepContext): Window[] {
  const room = roomFor({ ...NOTES, input: inputOf('', step) }, step.model);
  return [...windowsOf(passages, room)].map(excerptOf);
}

async function writeWindowNotes(
  { text, sentences }: Window,
  step: StepContext,
  say: Labels,
): Promise<Notes> {
  const reply = await step.model.ask({ ...NOTES, input: inputOf(text, step) });
  const grounds = {
    sentences,
    question: step.task.question,
    language: step.language,
    say,
  };
  const claims = reply.claims.flatMap(claim => settleClaim(claim, grounds));
  return {
    claims:
      claims.length > 0
        ? claims
        : sentences.filter(isProse).slice(0, 1).map(quoted),
    metrics: reply.figures.flatMap(figure => buildMetric(figure, grounds)),
    events: reply.events.flatMap(event => settleEvent(event, grounds)),
  };
}

/** Gives each window its notes, and returns what kept any from being read. */
export async function takeNotes(
  windows: Window[],
  step: StepContext,
  say: Labels,
  onNotes: () => void,
): Promise<Problem | undefined> {
  const waiting = windows.slice(0, MAX_WINDOWS);
  const parts = waiting.length;
  let problem: Problem | undefined;
  let failuresInARow = 0;

  async function work(): Promise<void> {
    for (
      let window;
      failuresInARow < MAX_FAILURES && (window = waiting.shift());
    ) {
      if (parts > 1) {
        step.report({
          summary: say('progress', { part: parts - waiting.length, parts }),
        });
      }
      const outcome = await writeWindowNotes(window, step, say).catch(
        problemOf,
      );
      if (outcome instanceof Problem) {
        problem = outcome;
        failuresInARow += 1;
      } else {
        window.notes = outcome;
        failuresInARow = 0;
        onNotes();
      }
    }
  }

  await Promise.all(Array.from({ length: step.model.concurrency }, work));
  return problem;
}
