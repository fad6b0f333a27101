import { escapeMarkdown } from '@binnacle/protocol';
import { createNoticeTile } from '../agents/noticeTile';
import { writeLead } from '../evidence/writeLead';
import { mayRead } from '../permissions/gate';
import { listPermissions } from '../permissions/permissions';
import type { PlanOutline } from '../planning/plan';
import { writeReply } from '../planning/writeReply';
import { expectsLead } from './dashboard';
import { failRun } from './endRun';
import { outputsOf } from './inputs';
import {
  getPlannedSteps,
  originsOf,
  type Contribution,
  type TracedOutput,
} from './records';
import type { RunRecord } from './tables';
import type { Work, WorkContext } from './work';

const NOTHING_WRITTEN = createNoticeTile({
  key: 'unwritten',
  title: 'The writing was left out',
  text: 'It would have had to guess at the results that are missing.',
});

function questionBack(title: string, ask: string): Contribution {
  const payload = { title, body: escapeMarkdown(ask) };
  return {
    view: {
      tiles: [{ key: 'lead', type: 'card', section: 'answer', payload }],
    },
    output: { findings: [{ text: ask, citations: [] }], origins: [] },
  };
}

async function composeClosing(
  run: RunRecord,
  outline: PlanOutline,
  { context, task, model, previousAnswer }: WorkContext,
): Promise<Contribution> {
  const { language } = run;
  const steps = getPlannedSteps(run);
  const permissions = await listPermissions(context, run.userId);
  const filterReadable = (all: TracedOutput[]): TracedOutput[] =>
    all.filter(({ origins }) => mayRead(permissions, origins));
  const outputs = filterReadable(outputsOf(run));
  const leadOutputs = filterReadable(
    outputsOf({ ...run, steps: run.steps.filter(step => !step.hasSideEffect) }),
  );
  const inputs = steps.length > 0 ? outputs : filterReadable(previousAnswer);

  // The model's recollection never stands in for a tool that was denied or failed.
  const hasAllFindings = steps.every(({ output }) => output?.findings.length);
  const needsReply = outline.write || steps.length === 0;
  const [lead, reply] = await Promise.all([
    expectsLead(run) && leadOutputs.length > 0
      ? writeLead({ task, language, outputs: leadOutputs, model })
      : undefined,
    needsReply && hasAllFindings
      ? writeReply({
          task,
          language,
          inputs,
          preservesFigures: steps.length > 0,
          model,
        })
      : undefined,
  ]);

  const replyTiles = reply?.tiles ?? (needsReply ? [NOTHING_WRITTEN] : []);
  return {
    view: {
      tiles: [...(lead?.tiles ?? []), ...replyTiles],
      citations: [lead, reply].flatMap(view => view?.citations ?? []),
    },
    output: reply && {
      findings: reply.findings,
      tables: reply.tables,
      origins: originsOf(inputs),
    },
  };
}

/** What follows the steps, if anything: a lead card, the model's own writing, or a question. */
export function createClosingWork(
  run: RunRecord,
  outline: PlanOutline,
): Work | undefined {
  if (run.closing || !(outline.write || outline.ask || expectsLead(run))) {
    return undefined;
  }
  return {
    id: 'closing',
    async perform(workContext) {
      const closing = outline.ask
        ? questionBack(outline.title, outline.ask)
        : await composeClosing(run, outline, workContext);
      return change => {
        change.run.closing = closing;
      };
    },
    fail: failRun,
  };
}
