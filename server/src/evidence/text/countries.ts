import { extractWords } from './words';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const known = new Map<string, Map<string, string>>();

function countryNames(language: string): Map<string, string> {
  const display = new Intl.DisplayNames(language, {
    type: 'region',
    fallback: 'none',
  });
  const codes = ALPHABET.flatMap(first => ALPHABET.map(last => first + last));
  return new Map(
    codes.flatMap(code => {
      const name = display.of(code);
      return name ? [[code, extractWords(name).join(' ')]] : [];
    }),
  );
}

/** The countries that a text names, from their codes to their folded names. */
export function countriesIn(
  text: string,
  language: string,
): Map<string, string> {
  const names = known.get(language) ?? countryNames(language);
  known.set(language, names);
  const words = ` ${extractWords(text).join(' ')} `;
  const capitals = new Set(
    text.replace(/\./g, '').match(/\b[A-Z]{2}(?=A?\b)/g),
  );
  return new Map(
    [...names].filter(
      ([code, name]) =>
        words.includes(` ${name} `) ||
        (/^U[SK]$/.test(code) && capitals.has(code)),
    ),
  );
}
