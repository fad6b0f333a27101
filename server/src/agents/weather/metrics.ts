import type { Tile } from '../tool';
import { conditionsOf } from './labels';
import type { Outlook } from './outlook';
import type { Units } from './units';
import { joined, type Wording } from './wording';

interface Figure {
  label: string;
  quantity: keyof Units;
  value: number | null;
  notes: (string | null)[];
}

function buildTemperatureFigure(outlook: Outlook, words: Wording): Figure {
  const { name, place, period, current, overall } = outlook;
  const isNow = period.kind === 'now';
  const { high, code } = isNow ? current : overall;
  const conditions = conditionsOf(code, words.say);
  const region = [place.admin1, place.country].filter(Boolean).join(', ');
  return {
    label: joined([words.say(isNow ? 'now' : 'high'), name]),
    quantity: 'temperature',
    value: high,
    notes: isNow
      ? [conditions, region]
      : [
          words.dates(period),
          conditions,
          words.measure(words.say('low'), 'temperature', overall.low),
          region,
        ],
  };
}

function precipitation(
  { name, period, overall }: Outlook,
  words: Wording,
): Figure {
  return {
    label: joined([words.say('precipitation'), name]),
    quantity: 'precipitation',
    value: overall.precipitation,
    notes: [words.dates(period), words.chance(overall.chance)],
  };
}

function wind({ name, period, overall }: Outlook, words: Wording): Figure {
  return {
    label: joined([words.say('topWind'), name]),
    quantity: 'wind',
    value: overall.wind,
    notes: [words.dates(period)],
  };
}

/** One place gets three metrics. Compared places get two each, or one where they are many. */
function selectFigureBuilders(
  places: number,
): (typeof buildTemperatureFigure)[] {
  return [buildTemperatureFigure, precipitation, wind].slice(
    0,
    Math.max(1, 4 - places),
  );
}

export function metricKeys(places: number): string[] {
  const length = places * selectFigureBuilders(places).length;
  return Array.from({ length }, (_, index) => `metric-${index}`);
}

export function metricTiles(outlooks: Outlook[], words: Wording): Tile[] {
  const figures = selectFigureBuilders(outlooks.length).flatMap(figureOf =>
    outlooks.map(outlook => figureOf(outlook, words)),
  );
  return metricKeys(outlooks.length).flatMap((key, index) => {
    const figure = figures[index];
    const value = figure ? words.rounded(figure.quantity, figure.value) : null;
    if (!figure || value === null) {
      return [];
    }
    const { label, quantity, notes } = figure;
    const payload = {
      label,
      value,
      unit: words.units[quantity],
      caption: joined(notes),
    };
    return { key, type: 'metric', section: 'numbers', payload };
  });
}
