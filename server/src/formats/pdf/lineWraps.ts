const WORD = /\p{L}+(?:-\p{L}+)*/gu;
const BROKEN_WORD = /(?<!\p{L})\p{L}+[-‐]\n\p{L}+/gu;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}，。、]/u;

/** The words that a document spells out whole, in lower case. */
export function vocabularyOf(lines: string[]): Set<string> {
  const text = lines.join('\n').replace(BROKEN_WORD, ' ');
  return new Set(text.toLowerCase().match(WORD));
}

/** Rejoins a paragraph: "exam-/ple" loses its hyphen, and "well-/known" keeps it. */
export function unwrap(lines: string[], vocabulary: Set<string>): string {
  return lines
    .map((line, index) => {
      const next = lines[index + 1] ?? '';
      if (/\S[-‐]$/.test(line)) {
        return splitsWord(line, next, vocabulary) ? line.slice(0, -1) : line;
      }
      const runsOn = line.endsWith('\u00ad') || UNSPACED.test(line.slice(-1));
      return runsOn ? line : `${line} `;
    })
    .join('');
}

function splitsWord(line: string, next: string, words: Set<string>): boolean {
  const lastWord = line.slice(line.lastIndexOf(' ') + 1, -1).slice(-60);
  const head = /[\p{L}-]+$/u.exec(lastWord)?.[0].toLowerCase();
  const tail = /^\p{Ll}[\p{L}-]*/u.exec(next)?.[0].toLowerCase();
  if (!head || !tail) {
    return false;
  }
  const isCompound =
    words.has(`${head}-${tail}`) ||
    (head + tail).includes('-') ||
    [head, tail].every(part => part.length > 2 && words.has(part));
  return words.has(head + tail) || !isCompound;
}
