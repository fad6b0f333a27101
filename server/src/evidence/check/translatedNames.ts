import { countriesIn } from '../text/countries';
import {
  createNameMatcher,
  extractNames,
  opensSentence,
  type Name,
} from '../text/names';
import { extractWords } from '../text/words';
import type { Evidence, Statement } from './evidence';

/** Lisbon, Lisbonne and Lissabon share a prefix of this length. */
const PREFIX_LENGTH = 3;

/** German capitalises every noun, so only two capitalised words after "von" or "laut" are a name. */
function isGermanName({ before, after }: Name): boolean {
  return (
    /\b(?:von|laut|namens) \p{Lu}\p{Ll}+ $/u.test(before) ||
    (/\b(?:von|laut|namens) $/.test(before) && /^ \p{Lu}/u.test(after))
  );
}

function isUnambiguousName(name: Name, language: string): boolean {
  return (
    name.hasInnerCapital ||
    (language === 'de' ? isGermanName(name) : !opensSentence(name))
  );
}

function usesLatinScript(text: string): boolean {
  return /[a-z]{2}/i.test(text);
}

/** Names are spelled differently across languages: countries match by ISO code, others by prefix. */
export function verifyTranslatedNames(
  claim: Statement,
  evidence: Evidence,
): boolean {
  const sourceText = `${evidence.text}\n${evidence.context}`;
  const sourceLanguages = new Set(
    evidence.quotes.map(({ language }) => language),
  );
  const sourceCountryCodes = [...sourceLanguages].flatMap(language => [
    ...countriesIn(sourceText, language).keys(),
  ]);
  const claimedCountries = [...countriesIn(claim.text, claim.language)];
  const supportedCountryNames = claimedCountries
    .filter(([code]) => sourceCountryCodes.includes(code))
    .map(([, name]) => name);
  if (
    sourceCountryCodes.length > 0 &&
    claimedCountries.some(([, name]) => !supportedCountryNames.includes(name))
  ) {
    return false;
  }
  const supportedText = `${sourceText}\n${supportedCountryNames.join(' ')}`;
  const isInSource = createNameMatcher(supportedText);
  const prefixes = new Set(
    extractWords(supportedText).map(word => word.slice(0, PREFIX_LENGTH)),
  );
  const isLocation = ({ before }: Name): boolean => /\bin $/i.test(before);
  const isInClaim = createNameMatcher(claim.text);
  const omitsSourceLocation = evidence.quotes
    .flatMap(({ text, language }) => extractNames(text, language))
    .some(name => isLocation(name) && !isInClaim(name));
  return extractNames(claim.text, claim.language)
    .filter(
      name =>
        isUnambiguousName(name, claim.language) ||
        (omitsSourceLocation && isLocation(name)),
    )
    .filter(
      name => usesLatinScript(name.word) === usesLatinScript(evidence.text),
    )
    .every(
      name =>
        isInSource(name) ||
        (!name.hasInnerCapital &&
          prefixes.has(name.word.slice(0, PREFIX_LENGTH))),
    );
}
