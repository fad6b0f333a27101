import type { Finding } from '../tool';
import { fullName } from './findPlace';
import type { Reading } from './forecast';
import { conditionsOf } from './labels';
import type { Outlook } from './outlook';
import { wholeDays } from './period';
import { joined, type Wording } from './wording';

export function describeForecast(
  reading: Reading,
  { say, measure, chance }: Wording,
): string {
  const likelihood = chance(reading.chance);
  const precipitation = measure(
    say('precipitation'),
    'precipitation',
    reading.precipitation,
  );
  return joined(
    [
      conditionsOf(reading.code, say),
      measure(say('high'), 'temperature', reading.high),
      measure(say('low'), 'temperature', reading.low),
      precipitation && likelihood
        ? `${precipitation} (${likelihood})`
        : precipitation,
      measure(say('topWind'), 'wind', reading.wind),
    ],
    ', ',
  );
}

export function describeCurrent(
  current: Reading,
  { say: getLabel, measure }: Wording,
): string {
  return joined(
    [
      conditionsOf(current.code, getLabel),
      measure(getLabel('now'), 'temperature', current.high),
      measure(getLabel('wind'), 'wind', current.wind),
    ],
    ', ',
  );
}

function summariseOutlook(
  { place, period, current, overall }: Outlook,
  wording: Wording,
): string[] {
  const forecast = `${fullName(place)}, ${wording.dates(period)}: ${describeForecast(overall, wording)}.`;
  return period.kind === 'now'
    ? [`${fullName(place)}: ${describeCurrent(current, wording)}.`, forecast]
    : [forecast];
}

function eachDay({ name, days }: Outlook, words: Wording): string[] {
  return days.length > 1
    ? days.map(
        day =>
          `${name}, ${words.dates(wholeDays(day.at, day.at))}: ${describeForecast(day, words)}.`,
      )
    : [];
}

/** Every place's headline comes before any single day. */
export function weatherFindings(
  outlooks: Outlook[],
  words: Wording,
): Finding[] {
  const running = words.midSentence();
  return [summariseOutlook, eachDay]
    .flatMap(sentences =>
      outlooks.flatMap(outlook => sentences(outlook, running)),
    )
    .map(text => ({ text, citations: [] }));
}
