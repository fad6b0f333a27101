import { readFigures } from '../text/figures';
import type { Quantity } from '../text/numbers';
import { removeSentences } from '../text/removeSentences';

/**
 * Removes each sentence of `text` with an amount whose unit occurs in
 * `sourceText`, but whose value does not. Counts and other units are kept.
 */
export function removeChangedFigures(
  text: string,
  sourceText: string,
  language: string,
): string {
  const sourceAmounts = readFigures(sourceText, language).quantities.flatMap(
    ({ readings }) => readings,
  );
  const isChanged = ({ readings }: Quantity): boolean =>
    readings.some(
      ({ unit }) => unit && sourceAmounts.some(amount => amount.unit === unit),
    ) &&
    !readings.some(({ value }) =>
      sourceAmounts.some(amount => amount.value === value),
    );
  return removeSentences(text, sentence =>
    readFigures(sentence.replaceAll('*', ''), language).quantities.some(
      isChanged,
    ),
  );
}
