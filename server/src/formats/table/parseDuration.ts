import { formatCell, type Cell } from './grid';
import { parseCell, type CellParser } from './parseCell';
import { separateWords } from './separateWords';
import { createValue, type TypedValue } from './typedValue';

interface DurationFormat {
  /** Empty if unknown. 3:45 is 3.75 both as hours and as minutes. */
  unit: 'h' | 'min' | '';
  /** Converts the first field of 45:30 to `unit`. */
  twoFieldFactor: number;
  /** Converts the hours of 1:02:10 to `unit`. */
  threeFieldFactor: number;
}

const HOURS: DurationFormat = {
  unit: 'h',
  twoFieldFactor: 1,
  threeFieldFactor: 1,
};
const MINUTES: DurationFormat = {
  unit: 'min',
  twoFieldFactor: 1,
  threeFieldFactor: 60,
};

const DURATION =
  /^(?<sign>[-−+]?)(?<first>\d{1,5}):(?<second>[0-5]\d)(?::(?<third>[0-5]\d))?(?: ?h)?$/;
const MINUTES_LABEL = /\b(?:min(?:ute[ns]?|s)?|pace)\b|(?<![hm]:?)m?m:ss/i;
const HOURS_LABEL =
  /\b(?:hours|hrs|h(?!:)|worked|overtime|billable|heures|horas|ore|uren)\b|stunden|arbeitszeit/i;
/** Gives the unit of a duration, but times of day have this format too. */
const HOURS_FORMAT_LABEL = /\bhh?:m/i;
const DURATION_LABEL =
  /\b(?:duration|elapsed|length|total|break|pause|spent|taken|logged|sleep|durée|duración|durata|(?:work(?:ing)?|travel|moving|run|talk|screen) ?time)\b|dauer/i;
const TIME_OF_DAY_LABEL =
  /\b(?:start|begin|end|finish|open|clos|arriv|depart)|\b(?:at|from|to|until|in|out)(?:$| ?[([])/i;
const RATIO_LABEL = /\b(?:score|result|ratio|split|odds|verse|ergebnis)\b/i;
const HOURS_PER_DAY = 24;

/** Returns a parser if the sampled `cells` are durations. Unlike times of day, those have a duration `label`, or exceed 24 hours. */
export function selectDurationParser(
  label: string,
  cells: Cell[],
): CellParser | undefined {
  const words = separateWords(label);
  if (TIME_OF_DAY_LABEL.test(words)) {
    return undefined;
  }
  const durations = cells
    .map(cell => DURATION.exec(formatCell(cell))?.groups)
    .filter(fields => fields !== undefined);
  const labelFormat = findLabelFormat(words);
  if (durations.length === 0) {
    // A column of whole hours may have its first 7:30 after the sample.
    return (
      labelFormat &&
      (cell =>
        parseCell(cell) ?? parseDuration(cell, { ...labelFormat, unit: '' }))
    );
  }
  const hasDurationLabel = [MINUTES_LABEL, HOURS_LABEL, DURATION_LABEL].some(
    pattern => pattern.test(words),
  );
  const exceedsDay =
    !RATIO_LABEL.test(words) &&
    durations.some(({ first }) => Number(first) > HOURS_PER_DAY);
  if (!hasDurationLabel && !exceedsDay) {
    return undefined;
  }
  const format = HOURS_FORMAT_LABEL.test(words)
    ? HOURS
    : (labelFormat ?? inferFormat(durations));
  return cell =>
    parseDuration(cell, format) ?? parseWithDefaultUnit(cell, format.unit);
}

function findLabelFormat(label: string): DurationFormat | undefined {
  if (HOURS_LABEL.test(label)) {
    return HOURS;
  }
  return MINUTES_LABEL.test(label) ? MINUTES : undefined;
}

/** Beside 1:02:10, the value 45:30 is minutes and seconds, even if one of them comes after the sampled `durations`. */
function inferFormat(durations: Record<string, string>[]): DurationFormat {
  if (durations.every(({ third }) => third)) {
    return { ...HOURS, twoFieldFactor: 1 / 60 };
  }
  return durations.some(({ third }) => third)
    ? MINUTES
    : { ...MINUTES, unit: '' };
}

function parseWithDefaultUnit(
  cell: Cell,
  unit: string,
): TypedValue | undefined {
  const value = parseCell(cell);
  return value?.kind === 'number'
    ? { ...value, unit: value.unit || unit }
    : value;
}

function parseDuration(
  cell: Cell,
  format: DurationFormat,
): TypedValue | undefined {
  const fields = DURATION.exec(formatCell(cell))?.groups;
  if (!fields) {
    return undefined;
  }
  const { sign, first, second, third } = fields;
  const magnitude =
    (Number(first) + Number(second) / 60 + Number(third ?? 0) / 3600) *
    (third ? format.threeFieldFactor : format.twoFieldFactor);
  const duration = sign && sign !== '+' ? -magnitude : magnitude;
  return createValue('number', duration, duration, 'duration', format.unit);
}
