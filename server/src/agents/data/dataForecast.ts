import * as z from 'zod';
import { parseHorizon, resolveHorizon } from '../../forecast/horizon';
import { getSeasonLength } from '../../forecast/spacing';
import { buildTimeSeries, MIN_PERIODS } from '../../forecast/timeSeries';
import type { Tool } from '../tool';
import {
  getDatasetIntent,
  hasAttachedTables,
  TASK_TIMEOUT_MS,
  type DataServices,
} from './dataset';
import { queryTableHistory, readMessageHistory } from './forecastHistory';
import { loadForecastLabels } from './forecastLabels';
import { listFuturePeriods } from './forecastReport';
import { buildForecastResult } from './forecastResult';
import { createFormatter } from './formatter';
import { createNoticeResult, listAttachmentErrors } from './notices';
import { createPeriodFormatter } from './periodFormatter';

const argumentsSchema = z.object({
  subject: z.string().trim().max(300),
  horizon: z.string().trim().max(40),
  typed: z.boolean(),
});

export function createDataForecast(
  services: DataServices,
): Tool<z.infer<typeof argumentsSchema>> {
  return {
    id: 'data.forecast',
    agent: 'data',
    name: 'Forecast',
    purpose:
      'Projects figures forward from your spreadsheets, from numbers that you type, or from tables that other tools found.',
    activity: 'Forecasting',
    usage:
      'Forecasts subject from an attached table, an earlier step or, if typed, numbers in the message. horizon: "" or English such as 6 months, 2030.',
    arguments: argumentsSchema,
    slots: () => [
      { key: 'summary', type: 'card', section: 'answer' },
      { key: 'metric-0', type: 'metric', section: 'numbers' },
      { key: 'metric-1', type: 'metric', section: 'numbers' },
      { key: 'chart', type: 'chart', section: 'data' },
      { key: 'table', type: 'table', section: 'data' },
    ],
    intent: ({ typed }, task) => (typed ? {} : getDatasetIntent(task)),

    async run({ subject, horizon: horizonText, typed }, step) {
      const { task, inputs, language, model, signal } = step;
      const [formatter, getLabel] = await Promise.all([
        createFormatter(step),
        loadForecastLabels(language, model),
      ]);
      const hasTables =
        hasAttachedTables(task) ||
        inputs.some(
          input => input.tables?.length || input.inheritedTables?.length,
        );
      // A follow-up refers to numbers that were typed in an earlier turn.
      const messages = [task, ...(typed ? task.earlier.toReversed() : [])].map(
        ({ question }) => question,
      );
      const history =
        hasTables && !typed
          ? await queryTableHistory(
              services,
              `Forecast ${subject}`,
              step,
              formatter,
            )
          : readMessageHistory(messages, language, formatter, getLabel);
      if ('tiles' in history) {
        return history;
      }

      const request = parseHorizon(horizonText);
      const series = buildTimeSeries(
        history.observations,
        history.aggregation,
        request?.unit,
      );
      const count = series.periods.filter(
        ({ rowCount }) => rowCount > 0,
      ).length;
      if (count < MIN_PERIODS) {
        const sentences = [
          ...listAttachmentErrors(task),
          getLabel('tooFewPointsText', { count }),
        ];
        return createNoticeResult(
          getLabel('tooFewPoints'),
          sentences.join(' '),
        );
      }
      const horizon = resolveHorizon(horizonText, series);
      const forecast = await services.isolation.run(
        'forecastValues',
        {
          values: series.periods.map(({ value }) => value),
          seasonLength: getSeasonLength(series.spacing),
          horizon: horizon.periodCount,
        },
        { timeoutMs: TASK_TIMEOUT_MS, signal },
      );
      return buildForecastResult({
        history,
        series,
        horizon,
        method: forecast.method,
        future: listFuturePeriods(forecast, series),
        formatter: {
          ...formatter,
          ...createPeriodFormatter(series, formatter, getLabel),
        },
        getLabel,
      });
    },
  };
}
