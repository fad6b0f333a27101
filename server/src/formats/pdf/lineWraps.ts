/** What a document's own text shows about the hyphens that end its lines. */
interface Spelling {
  /** The words that it spells out whole, in lower case. */
  words: Set<string>;
  /** Many documents never split a word, and wrap only at hyphens that belong. */
  splitsWords: boolean;
}

const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const BROKEN_WORD = /(?<!\p{L})(\p{L}+)[-‐]\n(\p{L}+)/gu;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}，。、]/u;
/** Compound words alone seldom end more than this share of lines. */
const CHANCE_HYPHENS = 0.04;

export function spellingOf(lines: string[]): Spelling {
  const text = lines.join('\n').toLowerCase();
  const words = new Set(text.replace(BROKEN_WORD, ' ').match(WORD));
  const broken = [...text.matchAll(BROKEN_WORD)];
  return {
    words,
    splitsWords:
      broken.length > lines.length * CHANCE_HYPHENS ||
      broken.some(([, head, tail]) => words.has(`${head}${tail}`)),
  };
}

/** Rejoins a paragraph: "exam-/ple" loses its hyphen, and "well-/known" keeps it. */
export function unwrap(lines: string[], spelling: Spelling): string {
  return lines
    .map((line, index) => {
      const next = lines[index + 1] ?? '';
      if (/\S[-‐]$/.test(line)) {
        return isSplitWord(line, next, spelling) ? line.slice(0, -1) : line;
      }
      const runsOn = line.endsWith('\u00ad') || UNSPACED.test(line.slice(-1));
      return runsOn ? line : `${line} `;
    })
    .join('');
}

function isSplitWord(
  line: string,
  next: string,
  { words, splitsWords }: Spelling,
): boolean {
  const head = /[\p{L}-]+$/u.exec(line.slice(-60, -1))?.[0].toLowerCase();
  const tail = /^\p{Ll}[\p{L}-]*/u.exec(next)?.[0].toLowerCase();
  if (!splitsWords || !head || !tail) {
    return false;
  }
  const isCompound =
    words.has(`${head}-${tail}`) ||
    (head + tail).includes('-') ||
    [head, tail].every(part => part.length > 2 && words.has(part));
  return words.has(head + tail) || !isCompound;
}
