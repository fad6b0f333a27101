const PIECE = /[A-Z]?[a-z]{1,24}|\d{1,24}| (?=[A-Za-z\d])|[^]/gu;

function costOf(piece: string): number {
  if (/^\d/.test(piece)) {
    return piece.length + 1;
  }
  if (/^[a-z]/i.test(piece)) {
    return Math.ceil(piece.length / 3);
  }
  return piece === ' ' ? 0 : Math.max(1, Buffer.byteLength(piece) - 1);
}

/** An estimate that errs on the high side, since the model's tokeniser is unknown. */
export function countTokens(text: string): number {
  let tokens = 0;
  for (const piece of text.match(PIECE) ?? []) {
    tokens += costOf(piece);
  }
  return Math.ceil(tokens);
}

/** The longest start of the text that fits. It never ends inside a word or number. */
export function clipToTokens(text: string, limit: number): string {
  let tokens = 0;
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    tokens += costOf(piece);
    if (tokens > limit) {
      return text.slice(0, index);
    }
  }
  return text;
}
