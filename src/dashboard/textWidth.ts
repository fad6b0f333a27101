/** Upper bounds of Inter's advances, in ems. The first match counts. */
const ADVANCES: [RegExp, number][] = [
  [/[\s.,:;'’!|ijlI]/, 0.31],
  [/[frt()/]/, 0.42],
  [/[mwMW%@…]/, 1],
  [/[a-z]/, 0.62],
  [/[\d+−-]/, 0.66],
  [/[!-\u052f]/, 0.78],
];
const WIDEST_ADVANCE = 1.2;

/**
 * The room that a line of text needs. Phones can't measure text before drawing
 * it, so this is an estimate that errs on the wide side.
 */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) {
    const match = ADVANCES.find(([pattern]) => pattern.test(character));
    ems += match?.[1] ?? WIDEST_ADVANCE;
  }
  return Math.ceil(ems * fontSize);
}

export function widestOf(texts: string[], fontSize: number): number {
  return texts.reduce(
    (widest, text) => Math.max(widest, textWidth(text, fontSize)),
    0,
  );
}
