/** The parts of a dashboard, from the top. A component's order encodes its part. */
const SECTIONS = [
  'answer',
  'notices',
  'numbers',
  'data',
  'detail',
  'sources',
] as const;
export type Section = (typeof SECTIONS)[number];

const SECTION_SIZE = 10_000;

export function orderIn(section: Section, position: number): number {
  return SECTIONS.indexOf(section) * SECTION_SIZE + position;
}

export function sectionOf(order: number): Section {
  return SECTIONS[Math.floor(order / SECTION_SIZE)] ?? 'detail';
}
