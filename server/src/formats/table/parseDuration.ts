import { formatCell, type Cell } from './grid';
import { parseCell, type CellParser } from './parseCell';
import { createValue, type TypedValue } from './typedValue';

/** Empty if 3:45 may be hours and minutes, or minutes and seconds. It is 3.75 in both cases. */
type DurationUnit = 'h' | 'min' | '';

const DURATION =
  /^(?<sign>[-−+]?)(?<first>\d{1,5}):(?<second>[0-5]\d)(?::(?<third>[0-5]\d))?(?: ?h)?$/;
const MINUTES_LABEL = /\b(?:min(?:ute[ns]?|s)?|pace)\b|(?<![hm]:?)m?m:ss/i;
const HOURS_LABEL =
  /\b(?:hours|hrs|h|hh?:mm|worked|overtime|billable|heures|horas|ore|uren)\b|stunden|arbeitszeit/i;
const DURATION_LABEL =
  /\b(?:duration|elapsed|length|total|break|pause|spent|taken|logged|sleep|durée|duración|durata|(?:work(?:ing)?|travel|moving|run|talk|screen) ?time)\b|dauer/i;
const TIME_OF_DAY_LABEL =
  /\b(?:start|begin|end|finish|from|until|open|clos)|\bat$/i;
const HOURS_PER_DAY = 24;

/** Returns a parser if `cells` are durations. Unlike times of day, those have a telling label, or pass 24 hours. */
export function selectDurationParser(
  label: string,
  cells: Cell[],
): CellParser | undefined {
  const durations = cells
    .map(cell => DURATION.exec(formatCell(cell))?.groups)
    .filter(fields => fields !== undefined);
  const words = label.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
  const hasDurationLabel =
    [MINUTES_LABEL, HOURS_LABEL, DURATION_LABEL].some(pattern =>
      pattern.test(words),
    ) && !TIME_OF_DAY_LABEL.test(words);
  const exceedsDay = durations.some(
    ({ first }) => Number(first) > HOURS_PER_DAY,
  );
  if (durations.length === 0 || !(hasDurationLabel || exceedsDay)) {
    return undefined;
  }
  const unit = selectUnit(words, durations);
  return cell => parseDuration(cell, unit);
}

function selectUnit(
  label: string,
  durations: Record<string, string>[],
): DurationUnit {
  if (HOURS_LABEL.test(label)) {
    return 'h';
  }
  if (MINUTES_LABEL.test(label)) {
    return 'min';
  }
  if (durations.every(({ third }) => third)) {
    return 'h';
  }
  // Beside 1:02:10, the value 45:30 is minutes and seconds.
  return durations.some(({ third }) => third) ? 'min' : '';
}

function parseDuration(cell: Cell, unit: DurationUnit): TypedValue | undefined {
  const fields = DURATION.exec(formatCell(cell))?.groups;
  if (!fields) {
    const value = parseCell(cell);
    return value?.kind === 'number'
      ? { ...value, unit: value.unit || unit }
      : value;
  }
  const { sign, first, second, third } = fields;
  const leadingUnits =
    Number(first) + Number(second) / 60 + Number(third ?? 0) / 3600;
  const magnitude = unit === 'min' && third ? leadingUnits * 60 : leadingUnits;
  const duration = sign && sign !== '+' ? -magnitude : magnitude;
  return createValue('number', duration, duration, 'duration', unit);
}
