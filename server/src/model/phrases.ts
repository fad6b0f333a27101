import * as z from 'zod';
import { Problem } from '../problem';
import { languageName } from './language';
import type { Model } from './model';
import { countTokens } from './tokens';

/** Gives a phrase as plain text, with its {placeholders} filled in. */
export type Say<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

type Phrases = Record<string, string>;
type Entry = [key: string, phrase: string];

const PLACEHOLDER = /\{(\w+)\}/g;
/** What a translation must carry over exactly, and may not add to. */
const FIXED_PARTS = /\{\w+\}|\p{Nd}+|:\/\/|[{}<>[\]\n]/gu;
/** Few enough for the smallest window, in the costliest script. */
const BATCH_TOKENS = 400;
const TRANSLATION_GROWTH = 3;

function fixedParts(phrase: string): string {
  return (phrase.match(FIXED_PARTS) ?? []).sort().join(' ');
}

function isFaithful(english: string, translation: string): boolean {
  return (
    translation !== '' &&
    translation.length <= english.length * TRANSLATION_GROWTH + 20 &&
    fixedParts(translation) === fixedParts(english)
  );
}

async function translateBatch(
  batch: Entry[],
  language: string,
  model: Model,
): Promise<Entry[]> {
  const input = JSON.stringify(Object.fromEntries(batch));
  const reply = await model.ask({
    name: 'phrases',
    instructions: `Translate each value into ${languageName(language)}. They are labels on a dashboard, so keep them short. Copy keys, numbers and {placeholders} unchanged.`,
    input,
    schema: z.object(
      Object.fromEntries(batch.map(([key]) => [key, z.string().trim()])),
    ),
    maxTokens: countTokens(input) * TRANSLATION_GROWTH,
  });
  return batch.map(([key, english]) => {
    const translation = reply[key] ?? '';
    return [key, isFaithful(english, translation) ? translation : english];
  });
}

function inBatches(english: Phrases): Entry[][] {
  const batches: Entry[][] = [];
  let tokens = 0;
  for (const entry of Object.entries(english)) {
    if (tokens >= batches.length * BATCH_TOKENS) {
      batches.push([]);
    }
    batches.at(-1)?.push(entry);
    tokens += countTokens(JSON.stringify(entry));
  }
  return batches;
}

async function translate(
  english: Phrases,
  language: string,
  model: Model,
): Promise<Phrases> {
  const batches = inBatches(english).map(batch =>
    translateBatch(batch, language, model),
  );
  return Object.fromEntries((await Promise.all(batches)).flat());
}

/**
 * Lets labels written in code follow the question's language. The model sees
 * only the English phrases, never their values, so all users share the result.
 */
export function definePhrases<Key extends string>(
  english: Record<Key, string>,
): (language: string, model: Model) => Promise<Say<Key>> {
  const known = new Map<string, Promise<Phrases>>([
    ['en', Promise.resolve(english)],
  ]);

  async function phrasesIn(language: string, model: Model): Promise<Phrases> {
    function translateAfresh(): Promise<Phrases> {
      const translation = translate(english, language, model);
      known.set(language, translation);
      return translation;
    }
    try {
      // An earlier try may have failed, or belonged to a run that was stopped.
      return await (known.get(language)?.catch(translateAfresh) ??
        translateAfresh());
    } catch (error) {
      if (error instanceof Problem) {
        return english;
      }
      throw error;
    }
  }

  return async (language, model) => {
    const phrases = await phrasesIn(language, model);
    return (key, values = {}) =>
      (phrases[key] ?? english[key]).replace(
        PLACEHOLDER,
        (whole, name: string) => String(values[name] ?? whole),
      );
  };
}
