import type { MetricPayload } from '@binnacle/protocol';
import { formatNumber } from '../../format';
import {
  couldBeYear,
  formatQuantity,
  namesYear,
  unitLeads,
} from '../quantities';

/** The large figure, and the unit that follows it in small type. */
export function metricFigure({ label, value, unit, isYear }: MetricPayload): {
  figure: string;
  unit: string;
} {
  if (isYear ?? (!unit && namesYear(label) && couldBeYear(value))) {
    return { figure: String(value), unit };
  }
  return unitLeads(unit)
    ? { figure: formatQuantity(value, unit), unit: '' }
    : { figure: formatNumber(value), unit };
}

/** "Up 28 kWh since December". It names a direction and passes no judgement. */
export function deltaText({ delta, deltaLabel, unit }: MetricPayload): string {
  if (delta === undefined) {
    return '';
  }
  // From 10% to 12% is a rise of 2 points, not of 2%.
  const points = Math.abs(delta) === 1 ? 'point' : 'points';
  const size = formatQuantity(Math.abs(delta), unit === '%' ? points : unit);
  const change = `${delta > 0 ? 'Up' : 'Down'} ${size}`;
  return `${delta === 0 ? 'No change' : change} ${deltaLabel ?? ''}`.trim();
}
