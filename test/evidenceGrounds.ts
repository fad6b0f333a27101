import { extractSentences } from '../server/src/evidence/sentences';
import { createWebSource } from './evidenceStep';

/** Creates one source for each of `texts`. */
export function createGrounds(...texts: string[]) {
  const sentences = texts.flatMap((text, index) =>
    extractSentences(
      createWebSource(`site${index}.example`, 'Page', text),
      'en',
    ),
  );
  return { sentences, question: '', language: 'en', say: key => key };
}
