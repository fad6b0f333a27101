import type { StepResult, Tile } from '../tool';
import { temperatureChart } from './chart';
import { weatherFindings } from './findings';
import { fullName } from './findPlace';
import type { Lookup } from './lookUp';
import { metricTiles } from './metrics';
import { findGaps, noticeTile } from './notices';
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

function forecastResult(outlooks: Outlook[], words: Wording): StepResult {
  const { say } = words;
  const names = outlooks.map(({ name }) => name).join(' / ');
  const caption = joined([
    ...outlooks.map(({ place }) => fullName(place)),
    say('localTime'),
    say('credit', { source: SOURCE }),
  ]);
  const placed = <Payload extends { title: string }>(
    payload: Payload,
  ): Payload => ({
    ...payload,
    title: joined([payload.title, names]),
    caption,
  });
  const chart = placed(temperatureChart(outlooks, words));
  const table = placed(forecastTable(outlooks, words));
  const tiles: Tile[] = [
    ...metricTiles(outlooks, words),
    { key: 'chart', type: 'chart', section: 'data', payload: chart },
    { key: 'table', type: 'table', section: 'data', payload: table },
  ];
  return {
    tiles,
    findings: weatherFindings(outlooks, words),
    tables: [{ name: table.title, columns: table.columns, rows: table.rows }],
    summary: names,
    details: outlooks.flatMap(({ place, timezone }) => [
      { label: say('place'), value: fullName(place) },
      { label: say('timezone'), value: timezone },
    ]),
  };
}

export function weatherResult(lookups: Lookup[], words: Wording): StepResult {
  const outlooks = distinctOutlooks(lookups);
  const gaps = findGaps(lookups, words);
  const result: StepResult =
    outlooks.length > 0
      ? forecastResult(outlooks, words)
      : { tiles: [], findings: [], summary: gaps[0]?.title };
  return {
    ...result,
    tiles: [...result.tiles, ...gaps.map(noticeTile)],
    findings: [
      ...gaps.map(({ title, text }) => ({
        text: `${title}. ${text}`,
        citations: [],
      })),
      ...result.findings,
    ],
  };
}
