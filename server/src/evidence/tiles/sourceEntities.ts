import type { Sentence } from '../sentences';
import type { Source } from '../source';

/** A capitalised word in mid-sentence, with its model number if it has one: "the Alpha 9". */
const MID_SENTENCE_NAME =
  /(?<=\p{Ll},? )\p{Ll}?\p{Lu}[\p{L}\d]+(?: \d{1,3}\b)?/gu;
const MAX_SCANNED_LENGTH = 20_000;

const entityCache = new WeakMap<Source, string[]>();

/** Returns the words of `source.title` that the source's text uses as names. */
function getTitleEntities(source: Source): string[] {
  let entities = entityCache.get(source);
  if (!entities) {
    const text = source.parts[0]?.text.slice(0, MAX_SCANNED_LENGTH) ?? '';
    const names = text.replaceAll(source.title, '').match(MID_SENTENCE_NAME);
    entities = [...new Set(names)].filter(name => source.title.includes(name));
    entityCache.set(source, entities);
  }
  return entities;
}

function hasExclusiveEntity(sentence: Sentence, other: Sentence): boolean {
  const otherText = `${other.source.title}\n${other.text}`;
  return getTitleEntities(sentence.source).some(
    name => !otherText.includes(name),
  );
}

/** True for "Its battery lasts 14 hours" in a review of one phone and "17 hours" in a review of another. */
export function areAboutDifferentEntities(a: Sentence, b: Sentence): boolean {
  const sharesName = a.text
    .match(MID_SENTENCE_NAME)
    ?.some(name => b.text.includes(name));
  return !sharesName && hasExclusiveEntity(a, b) && hasExclusiveEntity(b, a);
}
