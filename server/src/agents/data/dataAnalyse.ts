import * as z from 'zod';
import { isQueryFailure } from '../../analysis/query';
import { distinctBy, inTurns } from '../../evidence/lists';
import type { Slot, StepResult, Tile, Tool } from '../tool';
import {
  ANALYSIS_FORM,
  createQueryRunner,
  repairQuery,
  type QueryOutcome,
  type QueryRunner,
} from './analysisQueries';
import {
  getDatasetIntent,
  getDisplayName,
  loadDataset,
  type DataServices,
  type DatasetTable,
} from './dataset';
import { createFormatter } from './formatter';
import { buildOverviewQueries } from './overview';
import { buildOverviewTiles, describeTable } from './overviewTiles';
import {
  createFailureTile,
  createNoTableResult,
  createUnanswerableResult,
  formatBulletList,
} from './notices';
import type { RenderContext } from './provenance';
import { buildQueryPrompt } from './queryPrompt';
import { renderResult } from './renderResult';

const argumentsSchema = z.object({
  question: z.string().trim().min(1).max(500),
});

const HEADLINE_SLOT = {
  key: 'headline',
  type: 'card',
  section: 'answer',
  isHeadline: true,
} satisfies Slot;

function buildStepResult(
  outcomes: QueryOutcome[],
  context: RenderContext,
): StepResult {
  const { getLabel, formatRowCount } = context.formatter;
  const failureTiles = outcomes
    .filter(isQueryFailure)
    .map((failure, index) =>
      createFailureTile(`failure-${index}`, failure, context.formatter),
    );
  const rendered = outcomes.flatMap((outcome, index) =>
    isQueryFailure(outcome)
      ? []
      : renderResult(`result-${index}`, outcome, context),
  );
  const sources = rendered.map(({ source }) => source);
  const notes = formatBulletList(sources.flatMap(source => source.notes));
  const notesTile: Tile = {
    key: 'notes',
    type: 'card',
    section: 'detail',
    payload: { title: getLabel('aboutData'), body: notes },
  };
  const headline = rendered.find(result => result.headline)?.headline;
  return {
    tiles: [
      ...(headline ? [{ ...HEADLINE_SLOT, payload: headline }] : []),
      ...failureTiles,
      ...rendered.flatMap(({ tiles }) => tiles),
      ...(notes ? [notesTile] : []),
    ],
    citations: sources.flatMap(({ citations }) => citations),
    findings: inTurns(
      rendered.map(({ findings, source }) =>
        findings.map(text => ({ text, citations: source.citations })),
      ),
    ),
    tables: rendered.flatMap(({ table }) => table ?? []),
    summary:
      sources.length > 0
        ? formatRowCount(Math.max(...sources.map(({ rowCount }) => rowCount)))
        : getLabel('queryFailed'),
    details: distinctBy(
      sources.flatMap(({ method }) => method),
      ({ label, value }) => `${label}: ${value}`,
    ),
  };
}

async function buildOverview(
  table: DatasetTable,
  runQueries: QueryRunner,
  context: RenderContext,
): Promise<StepResult> {
  const outcomes = await runQueries(
    buildOverviewQueries(table, context.formatter),
  );
  const results = outcomes.flatMap(outcome =>
    isQueryFailure(outcome) ? [] : outcome,
  );
  const summary = describeTable(table, results, context).join(' ');
  const { tiles, findings, ...result } = buildStepResult(outcomes, context);
  return {
    ...result,
    tiles: buildOverviewTiles(
      table,
      summary,
      tiles.filter(({ isHeadline }) => !isHeadline),
      context.formatter,
    ),
    findings: [
      {
        text: `${getDisplayName(table)}: ${summary}`,
        citations: table.citations,
      },
      ...findings,
    ],
  };
}

export function createDataAnalyse(
  services: DataServices,
): Tool<z.infer<typeof argumentsSchema>> {
  return {
    id: 'data.analyse',
    agent: 'data',
    name: 'Data analysis',
    purpose:
      'Works out totals, trends and comparisons from your spreadsheets and from tables that other tools found.',
    activity: 'Analysing',
    usage:
      "Computes figures, charts or an overview from attached tables or an earlier step's table. question: what to compute.",
    arguments: argumentsSchema,
    slots: () => [
      HEADLINE_SLOT,
      { key: 'result-0-chart', type: 'chart', section: 'data' },
    ],
    intent: (_args, task) => getDatasetIntent(task),

    async run({ question }, step) {
      const { task, language, model, signal } = step;
      const [dataset, formatter] = await Promise.all([
        loadDataset(services, question, step),
        createFormatter(step),
      ]);
      const [firstTable] = dataset.tables;
      if (!firstTable) {
        return createNoTableResult(task, formatter);
      }
      const { request, truncatedColumnCount } = buildQueryPrompt(
        ANALYSIS_FORM,
        dataset,
        question,
        step,
      );
      const context = { dataset, formatter, language, truncatedColumnCount };
      const runQueries = createQueryRunner(services.isolation, context, signal);
      const { overview, results, problem } = await model.ask(request);
      if (results.length === 0) {
        return overview
          ? buildOverview(firstTable, runQueries, context)
          : createUnanswerableResult(problem, context);
      }
      const outcomes = (await runQueries(results)).map(outcome =>
        isQueryFailure(outcome)
          ? repairQuery(outcome, request, model, runQueries)
          : outcome,
      );
      return buildStepResult(await Promise.all(outcomes), context);
    },
  };
}
