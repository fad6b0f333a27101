import { cardOf } from '../../evidence/tiles/card';
import { createNoticeTile } from '../noticeTile';
import type { StepResult, Tile } from '../tool';
import { temperatureChart } from './chart';
import { comparePlaces, COMPARISON_SLOT } from './comparePlaces';
import { weatherFindings } from './findings';
import { fullName } from './findPlace';
import { buildHeadlineTile } from './headline';
import type { Lookup } from './lookUp';
import { metricTiles } from './metrics';
import { findGaps } from './notices';
import type { Outlook } from './outlook';
import { forecastTable } from './table';
import { joined, type Wording } from './wording';

const SOURCE = 'Open-Meteo (CC BY 4.0)';

/** A place asked for twice appears once, and namesakes go by their full names. */
function distinctOutlooks(lookups: Lookup[]): Outlook[] {
  const named = new Map(
    lookups
      .flatMap(({ found }) => found?.outlook ?? [])
      .map(outlook => [fullName(outlook.place), outlook]),
  );
  const shortNames = new Set([...named.values()].map(({ name }) => name));
  return [...named].map(([name, outlook]) =>
    shortNames.size < named.size ? { ...outlook, name } : outlook,
  );
}

function buildForecastResult(
  outlooks: Outlook[],
  wording: Wording,
): StepResult {
  const { say: getLabel } = wording;
  const placeNames = outlooks.map(({ name }) => name).join(' / ');
  const caption = joined([
    ...outlooks.map(({ place }) => fullName(place)),
    getLabel('localTime'),
    getLabel('credit', { source: SOURCE }),
  ]);
  const addPlaceNames = <Payload extends { title: string }>(
    payload: Payload,
  ): Payload => ({
    ...payload,
    title: joined([payload.title, placeNames]),
    caption,
  });
  const chart = addPlaceNames(temperatureChart(outlooks, wording));
  const table = addPlaceNames(forecastTable(outlooks, wording));
  const comparisons = comparePlaces(outlooks, wording);
  const periods = new Set(outlooks.map(({ period }) => wording.dates(period)));
  const [comparisonCard] = cardOf(comparisons, {
    ...COMPARISON_SLOT,
    title: getLabel('comparison'),
    caption: joined([...periods]),
    asList: true,
  });
  const answerTiles =
    outlooks.length === 1
      ? outlooks.map(outlook => buildHeadlineTile(outlook, wording))
      : (comparisonCard?.tiles ?? []);
  const tiles: Tile[] = [
    ...answerTiles,
    ...metricTiles(outlooks, wording),
    { key: 'chart', type: 'chart', section: 'data', payload: chart },
    { key: 'table', type: 'table', section: 'data', payload: table },
  ];
  return {
    tiles,
    findings: [...comparisons, ...weatherFindings(outlooks, wording)],
    tables: [{ name: table.title, columns: table.columns, rows: table.rows }],
    summary: placeNames,
    details: outlooks.flatMap(({ place, timezone }) => [
      { label: getLabel('place'), value: fullName(place) },
      { label: getLabel('timezone'), value: timezone },
    ]),
  };
}

export function buildWeatherResult(
  lookups: Lookup[],
  wording: Wording,
): StepResult {
  const outlooks = distinctOutlooks(lookups);
  const gaps = findGaps(lookups, wording);
  const noticeTiles = gaps.map((gap, index) =>
    createNoticeTile({ ...gap, key: `notice-${index}` }),
  );
  const result: StepResult =
    outlooks.length > 0
      ? buildForecastResult(outlooks, wording)
      : { tiles: [], findings: [], summary: gaps[0]?.title };
  return {
    ...result,
    tiles: [...result.tiles, ...noticeTiles],
    findings: [
      ...gaps.map(({ title, text }) => ({
        text: `${title}. ${text}`,
        citations: [],
      })),
      ...result.findings,
    ],
  };
}
