/**
 * Each letter with those that often follow it in English, where "_" is a word's
 * edge. Tokenisers merge these pairs, and mostly split the others.
 */
const FAMILIAR_PAIRS = `_:abcfhijmopqrstuvw a:bcdfklmnprstuvyz b:aelorsuy
  c:_acehiklortu d:_adeiorsuv e:_abcdefglnoprstuvwxy
  f:_efilortu g:_aehlnors h:_aeiory i:abcdefglmnostvz
  j:au k:ins l:_adefilmostuy m:_eimopsuy n:_cdefgklostuv
  o:bcdfiklmnoprstuvw p:aehiloprstu q:u
  r:_acdegiklmnopstuvy s:_cehiklmopstu t:_cehilorstuwy
  u:abcdglmprst v:aeio w:_aehinos x:pt y:_eos`;
const FAMILIAR_PAIR_COST = 0.14;
const OTHER_PAIR_COST = 1;
const CAPITAL_COST = 0.4;

/** Tokens a character, by range of code points. Any other costs a token a byte. */
const SCRIPTS: [first: number, last: number, cost: number][] = [
  [0x00a0, 0x017f, 1], // accented Latin
  [0x0370, 0x03ff, 1.2], // Greek
  [0x0400, 0x045f, 0.65], // Cyrillic
  [0x05d0, 0x05ea, 1.25], // Hebrew
  [0x0621, 0x064a, 0.8], // Arabic
  [0x0900, 0x09ff, 1.6], // Devanagari, Bengali
  [0x0e00, 0x0e7f, 1.1], // Thai
  [0x0a00, 0x10ff, 2.3], // from Gurmukhi to Georgian
  [0x2010, 0x2026, 1], // dashes and quotation marks
  [0x3000, 0x30ff, 1.1], // kana
  [0x4e00, 0x9fff, 1.5], // Han
  [0xac00, 0xd7a3, 1.5], // Hangul
];

const SPACE = 0x20;
const EDGE = '_'.charCodeAt(0);
const ASCII = 0x80;

const pairCosts = new Float64Array(ASCII * ASCII).fill(OTHER_PAIR_COST);
pairCosts[EDGE * ASCII + EDGE] = 0;
for (const entry of FAMILIAR_PAIRS.split(/\s+/)) {
  for (const follower of entry.slice(2)) {
    pairCosts[entry.charCodeAt(0) * ASCII + follower.charCodeAt(0)] =
      FAMILIAR_PAIR_COST;
  }
}

const letters = Uint8Array.from({ length: ASCII }, (_, code) =>
  String.fromCharCode(code)
    .toLowerCase()
    .replace(/[^a-z]/, '_')
    .charCodeAt(0),
);

function letterOf(code: number): number {
  return letters[code] ?? EDGE;
}

function isDigit(code: number): boolean {
  return code >= 0x30 && code <= 0x39;
}

function costOf(code: number, previous: number): number {
  const letter = letterOf(code);
  const pair = pairCosts[letterOf(previous) * ASCII + letter] ?? 0;
  if (letter !== EDGE) {
    const joining = isDigit(previous) ? OTHER_PAIR_COST : pair;
    return joining + (letter === code ? 0 : CAPITAL_COST);
  }
  // A space is free only where it can join the word after it.
  const space = previous === SPACE ? 1 : 0;
  if (code < ASCII) {
    return pair + space + (code === SPACE ? 0 : 1);
  }
  const script = SCRIPTS.find(([first, last]) => code >= first && code <= last);
  return (
    pair +
    (script?.[2] ?? space + Buffer.byteLength(String.fromCodePoint(code)))
  );
}

/** Counts up to the end of the text, or the character that passes the limit. */
function measure(text: string, limit: number): { tokens: number; end: number } {
  let tokens = 0;
  let previous = 0;
  let end = 0;
  while (end < text.length) {
    const code = text.codePointAt(end) ?? SPACE;
    tokens += costOf(code, previous);
    if (tokens > limit) {
      break;
    }
    previous = code;
    end += code > 0xffff ? 2 : 1;
  }
  return { tokens: tokens + costOf(SPACE, previous), end };
}

/**
 * An estimate that errs on the high side, since the model's tokeniser is
 * unknown. The costs cover those of Llama 3, Qwen 3 and Gemma 3.
 */
export function countTokens(text: string): number {
  return Math.ceil(measure(text, Infinity).tokens);
}

/** The start of the text that fits. Half a number would be a different number, so it goes. */
export function clipToTokens(text: string, limit: number): string {
  if (measure(text, limit).tokens <= limit) {
    return text;
  }
  // Ending a text costs up to one token.
  const { end } = measure(text, limit - 1);
  const tail =
    /[\w.,]*$/.exec(text.slice(Math.max(0, end - 30), end))?.[0] ?? '';
  return text.slice(0, end - tail.length);
}
