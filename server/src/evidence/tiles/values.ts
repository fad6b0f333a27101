import { checkClaim } from '../check/checkClaim';
import { supportsDate } from '../check/dates';
import { readEvidence } from '../check/evidence';
import { matchAmount } from '../check/numbers';
import type { Sentence } from '../sentences';
import { toWallDate, type PartialDate } from '../text/dates';
import { readFigures } from '../text/figures';
import type { Amount, Quantity } from '../text/numbers';
import { extractWords } from '../text/words';

/** An amount as its source states it. */
export interface QuotedAmount extends Amount {
  quantity: Quantity;
}

/** The model only points at a figure: its value and unit are read from the sentence. */
export function findQuotedAmount(
  sentence: Sentence,
  written: string,
  language: string,
): QuotedAmount | undefined {
  const evidence = readEvidence([sentence]);
  const amounts = [...new Set([sentence.language, language])].flatMap(
    spelling => {
      const [claimed, another] = readFigures(written, spelling).quantities;
      return evidence.figures.quantities.flatMap(quantity => {
        const amount =
          claimed && !another && matchAmount(claimed, quantity, evidence);
        return amount ? { ...amount, quantity } : [];
      });
    },
  );
  return amounts[0];
}

/** The amount's unit, or else what it counts, such as "passengers". */
export function unitOf(
  amount: QuotedAmount,
  written: string,
  sentence: Sentence,
): string {
  const noun = written.trim().split(' ').at(-1) ?? '';
  const counts =
    extractWords(noun)[0] === amount.quantity.after &&
    !/\d/.test(noun) &&
    !checkClaim(noun, [sentence], sentence.language);
  return amount.unit ?? (counts ? noun : '');
}

function dateWritten(text: string, language: string): PartialDate | undefined {
  const [, year, month] = /^(\d{4})(?:-(\d\d))?$/.exec(text.trim()) ?? [];
  return year
    ? { year: Number(year), month: Number(month) || undefined }
    : readFigures(text, language).dates[0]?.[0];
}

/** A wall date, cut back to what the sentence states: models pad 1998 to 1998-01-01. */
export function findQuotedDate(
  sentence: Sentence,
  written: string,
  language: string,
): string | undefined {
  const { year, month, day } = dateWritten(written, language) ?? {};
  const evidence = readEvidence([sentence]);
  const date = [{ year, month, day }, { year, month }, { year }].find(
    candidate => year && supportsDate(evidence, candidate),
  );
  return date && toWallDate(date);
}
