import {
  containsMoney,
  isIdentifierColumn,
  listMeasures,
} from '../../../server/src/analysis/columnRoles';
import { splitHeaderUnit } from '../../../server/src/analysis/columnUnits';
import { anyOf } from '../../../server/src/evidence/text/words';
import { anyWord } from '../words';
import type { PromptColumn, PromptTable } from './queryPrompt';

const FIRST_MARKER = 0xe000;
const FILLER_WORDS = `a all altogether an and are as at attached be calculate can chart compute could csv data did do does
  document file find for from get give graph had has have i in is it its just me much my of on only our overall please
  plot s see sheet show so spreadsheet table tell that the their there these they this to us was we were what what's whats
  where whose with you`;
const MONEY_WORDS =
  'sales|sell|sold|revenue|turnover|income|earn(?:ed|ings)?|spen[dt]|spending|expenses?|costs?|pay|paid|money';
const QUANTITY_WORDS =
  '(?:(?:electricity|energy|gas|water) )?(?:used?|usage|consumption)|electricity|energy|values?|figures|numbers|amounts?';

function toPhrasePattern(phrase: string): string {
  const stem = phrase.toLowerCase().replaceAll('_', ' ').trim();
  const singular = stem
    .replace(/(?<=\p{L}{2})ies$/u, 'y')
    .replace(/(?<=\p{L}{3})s$/u, '');
  return anyOf([
    stem,
    singular,
    `${singular}s`,
    `${stem}es`,
    singular.replace(/y$/, 'ies'),
  ]);
}

/** Consumes the phrases of a question. Words that remain at the end were not understood. */
export class QuestionParser {
  private text: string;

  constructor(
    question: string,
    readonly table: PromptTable,
  ) {
    const [fileName = ''] = table.displayName.toLowerCase().split(' › ');
    const lowerCase = question.toLowerCase().replaceAll('’', "'");
    this.text = (
      fileName.includes('.') ? lowerCase.replace(fileName, ' ') : lowerCase
    ).replaceAll('_', ' ');
  }

  /** Removes the first whole-word match of `pattern`, and returns its capture groups. */
  consume(pattern: string): (string | undefined)[] | undefined {
    const expression = new RegExp(
      `(?<![\\p{L}\\d'])(?:${pattern})(?![\\p{L}\\d])`,
      'u',
    );
    const match = expression.exec(this.text);
    this.text = this.text.replace(expression, ' ').replace(/ +/g, ' ');
    return match?.slice(1);
  }

  /** Consumes a cell value, unless it is also a filler word or only part of a column's name. */
  consumeValue(value: string): boolean {
    const isHeaderPart = this.table.columns
      .map(({ name }) => name.toLowerCase())
      .some(
        name => name.includes(value.toLowerCase()) && this.text.includes(name),
      );
    return (
      !isHeaderPart &&
      value.replace(anyWord(FILLER_WORDS), '') !== '' &&
      Boolean(this.consume(toPhrasePattern(value)))
    );
  }

  /** Replaces each column name with a private-use character. "Order ID" is also called "orders". */
  markColumns(): void {
    const getAliases: ((name: string) => string)[] = [
      name => name,
      name =>
        splitHeaderUnit(name).label.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '),
      name => (isIdentifierColumn(name) ? name.replace(/[ _]\S+$/, '') : name),
    ];
    for (const getAlias of getAliases) {
      const aliases = this.table.columns.map(({ name }, index) => ({
        alias: getAlias(name),
        index,
      }));
      for (const { alias, index } of aliases.sort(
        (a, b) => b.alias.length - a.alias.length,
      )) {
        const expression = new RegExp(
          `(?<![\\p{L}\\d'])${toPhrasePattern(alias)}(?![\\p{L}\\d])`,
          'gu',
        );
        this.text = this.text.replace(
          expression,
          String.fromCharCode(FIRST_MARKER + index),
        );
      }
    }
  }

  getColumn(marker: string | undefined): PromptColumn | undefined {
    return marker
      ? this.table.columns[marker.charCodeAt(0) - FIRST_MARKER]
      : undefined;
  }

  /** A pattern that captures a mention of any of `columns`. */
  getColumnPattern(columns: PromptColumn[]): string {
    const markers = columns.map(
      column => FIRST_MARKER + this.table.columns.indexOf(column),
    );
    return `([${String.fromCharCode(...markers)}])`;
  }

  /** Consumes the named number columns or, if there are none, returns the only column that can be meant. */
  consumeMeasures(filteredMeasure?: PromptColumn): PromptColumn[] {
    const measures = listMeasures(this.table.columns);
    const named = measures.filter(column =>
      this.consume(this.getColumnPattern([column])),
    );
    named.forEach(column => this.consume(this.getColumnPattern([column])));
    if (named.length > 0) {
      this.consume('sell|sold|used?|spen[dt]|paid|values?');
      return named;
    }
    const asksForMoney = this.consume(MONEY_WORDS);
    this.consume(QUANTITY_WORDS);
    this.consume('used?');
    const candidates = measures.filter(
      column =>
        !asksForMoney ||
        containsMoney(column) ||
        /^(value|total)$/i.test(column.name),
    );
    return candidates.length === 1
      ? candidates
      : candidates.filter(column => column === filteredMeasure);
  }

  /** The table's own name carries no meaning: "orders" in a question about orders.csv. */
  isComplete(): boolean {
    for (const word of this.table.displayName.match(/\p{L}{3,}/gu) ?? []) {
      this.consume(toPhrasePattern(word));
    }
    return !/[\p{L}\d\p{Co}<>=%]/u.test(
      this.text.replace(anyWord(FILLER_WORDS, 'g'), ''),
    );
  }
}
