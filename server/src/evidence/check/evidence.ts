import type { Quote } from '../sentences';
import { readFigures, type Figures } from '../text/figures';
import { shareFound, termsOf } from '../text/terms';

/** Something that the model wrote. */
export interface Statement {
  text: string;
  language: string;
}

/** The quotes that a statement cites, read once for all the checks. */
export interface Evidence {
  quotes: Quote[];
  /** The quotes' text, one to a line. */
  text: string;
  /** Their titles and headings, one to a line. */
  headings: string;
  /** The headings, and the sentence before each quote. */
  context: string;
  figures: Figures;
  getHeadingFigures(): Figures;
}

const known = new WeakMap<Quote, Figures>();

export function figuresOf(quote: Quote): Figures {
  const figures = known.get(quote) ?? readFigures(quote.text, quote.language);
  known.set(quote, figures);
  return figures;
}

export function readEvidence(quotes: Quote[]): Evidence {
  const quoteFigures = quotes.map(figuresOf);
  const headings = [
    ...new Set(quotes.flatMap(quote => quote.headings ?? [])),
  ].join('\n');
  return {
    quotes,
    text: quotes.map(({ text }) => text).join('\n'),
    headings,
    context: [headings, ...quotes.map(({ previous }) => previous)].join('\n'),
    figures: {
      dates: quoteFigures.flatMap(({ dates }) => dates),
      times: quoteFigures.flatMap(({ times }) => times),
      quantities: quoteFigures.flatMap(({ quantities }) => quantities),
    },
    getHeadingFigures: () => readFigures(headings, quotes[0]?.language ?? 'en'),
  };
}

/** A translation shares figures and names with its quotes, but not wording. */
export function isTranslated(claim: Statement, { quotes }: Evidence): boolean {
  return quotes.some(quote => quote.language !== claim.language);
}

/** Returns the quotes that contain at least half the terms of `claim`. The others only add detail. */
export function selectParaphrasedQuotes(
  claim: Statement,
  { quotes }: Evidence,
): Quote[] {
  const claimTerms = termsOf(claim.text, claim.language);
  return quotes.filter(
    ({ text, language }) =>
      shareFound(claimTerms, new Set(termsOf(text, language))) >= 0.5,
  );
}
