const SENTENCE_END = /(?<=[.!?] |[。！？\n])/;

/** Removes each sentence or line of `text` that matches `predicate`. */
export function removeSentences(
  text: string,
  predicate: (sentence: string) => boolean,
): string {
  return text
    .split(SENTENCE_END)
    .filter(sentence => !predicate(sentence))
    .join('')
    .trim();
}
