import {
  orderIn,
  type ChartPayload,
  type ComponentContent,
  type ComponentType,
  type DashboardComponent,
  type Section,
} from '@binnacle/protocol';

const USUAL_SECTIONS: Record<ComponentType, Section> = {
  metric: 'numbers',
  chart: 'data',
  table: 'data',
  card: 'detail',
  timeline: 'detail',
  citations: 'sources',
};

let made = 0;

/** A component that follows those made before it in the same section. */
export function tile<Type extends ComponentType>(
  type: Type,
  payload: Extract<ComponentContent, { type: Type }>['payload'],
  section: Section = USUAL_SECTIONS[type],
): DashboardComponent {
  made += 1;
  const order = orderIn(section, made);
  return { id: `sample-${made}`, messageId: 'sample', type, order, payload };
}

export function series(
  name: string,
  x: (index: number) => string | number | undefined,
  values: (number | null)[],
): ChartPayload['series'][number] {
  return { name, points: values.map((y, index) => ({ x: x(index) ?? '', y })) };
}

/** Counted from January 2026. */
export function month(index: number): string {
  return new Date(Date.UTC(2026, index)).toISOString().slice(0, 7);
}

/** Counted from the start of 7 January 2027. */
export function hour(index: number): string {
  return new Date(Date.UTC(2027, 0, 7, index)).toISOString().slice(0, 16);
}

export function day(index: number): string {
  return hour(24 * index).slice(0, 10);
}
