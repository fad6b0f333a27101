import type { Finding } from '../tool';
import { fullName } from './findPlace';
import type { Reading } from './forecast';
import { conditionsOf } from './labels';
import type { Outlook } from './outlook';
import { wholeDays } from './period';
import { joined, type Wording } from './wording';

function describe(reading: Reading, { say, measure, chance }: Wording): string {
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

function headlines(
  { place, period, current, overall }: Outlook,
  words: Wording,
): string[] {
  const { say, measure } = words;
  const present = [
    conditionsOf(current.code, say),
    measure(say('now'), 'temperature', current.high),
    measure(say('wind'), 'wind', current.wind),
  ];
  const ahead = `${fullName(place)}, ${words.dates(period)}: ${describe(overall, words)}.`;
  return period.kind === 'now'
    ? [`${fullName(place)}: ${joined(present, ', ')}.`, ahead]
    : [ahead];
}

function eachDay({ name, days }: Outlook, words: Wording): string[] {
  return days.length > 1
    ? days.map(
        day =>
          `${name}, ${words.dates(wholeDays(day.at, day.at))}: ${describe(day, words)}.`,
      )
    : [];
}

/** Every place's headline comes before any single day. */
export function weatherFindings(
  outlooks: Outlook[],
  words: Wording,
): Finding[] {
  const running = words.midSentence();
  return [headlines, eachDay]
    .flatMap(sentences =>
      outlooks.flatMap(outlook => sentences(outlook, running)),
    )
    .map(text => ({ text, citations: [] }));
}
