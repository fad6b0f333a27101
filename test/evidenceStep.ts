import { onTestFinished } from 'vitest';
import { parseEvidencePrompt } from '../dev/model/evidence/evidencePrompt';
import type { Progress, StepContext, View } from '../server/src/agents/tool';
import type { Source } from '../server/src/evidence/source';
import { createModelClient } from '../server/src/model/modelClient';
import {
  startScriptedModel,
  type QuirkScript,
  type ScriptedRequest,
} from './scriptedModel';

/** Returns the id of the prompt sentence that contains `substring`, or 0 if none does. */
export type SentenceIdFinder = (substring: string) => number;

/** A valid reply to the "answer" request, for tests to override fields of. */
export const EMPTY_ANSWER = {
  lines: [],
  disagree: [],
  figures: [],
  events: [],
  table: null,
  chart: null,
};

export function createSentenceIdFinder({
  input,
}: ScriptedRequest): SentenceIdFinder {
  return substring =>
    parseEvidencePrompt(input).lines.find(({ text }) =>
      text.includes(substring),
    )?.id ?? 0;
}

export function createWebSource(
  host: string,
  title: string,
  ...lines: string[]
): Source {
  return {
    title,
    source: host,
    url: `https://${host}/page`,
    publishedAt: null,
    parts: [{ text: lines.join('\n') }],
  };
}

export function findPayload({ tiles }: View, keyOrType: string): any {
  return tiles.find(({ key, type }) => [key, type].includes(keyOrType))
    ?.payload;
}

/** Creates a StepContext on the real model client and a scripted model server, and records its output. */
export async function startStep(
  question: string,
  script?: (findId: SentenceIdFinder, request: ScriptedRequest) => unknown,
  {
    language = 'en',
    context = 4096,
    concurrency = 1,
    quirks = {} as QuirkScript,
  } = {},
) {
  const server = await startScriptedModel(
    request => script?.(createSentenceIdFinder(request), request),
    quirks,
  );
  onTestFinished(() => server.close());
  const controller = new AbortController();
  const client = createModelClient({
    url: server.url,
    name: 'scripted',
    context,
    concurrency,
  });
  const views: View[] = [];
  const progressReports: Progress[] = [];
  const step = {
    task: {
      question,
      earlier: [],
      askedAt: new Date('2027-01-07T12:00Z'),
      timezone: 'UTC',
      locale: language,
    },
    language,
    inputs: [],
    model: client.for('user', controller.signal),
    signal: controller.signal,
    show: view => views.push(view),
    report: progress => progressReports.push(progress),
  } as unknown as StepContext;
  return {
    step,
    views,
    progressReports,
    requests: server.requests,
    abortStep: () => controller.abort(),
  };
}
