import { readDates, type DateReadings } from './dates';
import { readQuantities, type Quantity } from './numbers';
import { withDigits } from './numberWords';
import { foldText } from './words';

/** All that a text states in numbers, whatever their spelling. */
export interface Figures {
  dates: DateReadings[];
  /** Times of day, in minutes after midnight. */
  times: number[];
  quantities: Quantity[];
}

const TIME =
  /(?<![\d.,:])(\d\d?)(?:(?:[:.](\d\d))? ?(?:([ap])\.?m\b|uhr\b)|:(\d\d)(?![\d:]))/g;

export function readFigures(text: string, language: string): Figures {
  const plain = withDigits(
    foldText(text.replace(/(?<=\d)[¼½¾]/g, ' $&')),
    language,
  );
  const { dates, rest } = readDates(plain);
  const times: number[] = [];
  const untimed = rest.replace(TIME, (_time, hour, minute, half, minute24) => {
    const hours = half
      ? (Number(hour) % 12) + (half === 'p' ? 12 : 0)
      : Number(hour);
    times.push(hours * 60 + Number(minute ?? minute24 ?? 0));
    return '_';
  });
  return { dates, times, quantities: readQuantities(untimed, language) };
}

export function isYear({ readings: [{ value, unit }] }: Quantity): boolean {
  return !unit && Number.isInteger(value) && value >= 1000 && value <= 2200;
}

/** The years of its dates, and those that stand alone. */
export function yearsOf({ dates, quantities }: Figures): number[] {
  return [
    ...dates.flatMap(([date]) => date?.year ?? []),
    ...quantities.filter(isYear).map(({ readings }) => readings[0].value),
  ];
}
