import type { ColumnFacts } from '../../../server/src/analysis/columnRoles';
import { lineAfter } from '../briefing';

export interface PromptColumn extends ColumnFacts {
  /** The quoted SQL identifier. */
  identifier: string;
}

export interface PromptTable {
  identifier: string;
  displayName: string;
  columns: PromptColumn[];
}

export interface QueryPrompt {
  tables: PromptTable[];
  today: string;
  question: string;
}

const HEADING = /^Table ("[^"]+") \(("(?:[^"\\]|\\.)*")/;
const COLUMN =
  /^(?<identifier>"(?:[^"]|"")+") (?<type>[A-Z]+)(?:: (?:(?:such as )?(?<values>\[.*\])|(?<minimum>.+) to (?<maximum>.+?)(?: \((?<unit>.+)\))?))?$/gm;
const COLUMN_TYPES: Record<string, ColumnFacts['type']> = {
  DOUBLE: 'number',
  DATE: 'date',
  TIMESTAMP: 'datetime',
};

function parseColumn({ groups = {} }: RegExpMatchArray): PromptColumn {
  const {
    identifier = '',
    type = '',
    values = '[]',
    minimum = null,
    maximum = null,
    unit,
  } = groups;
  return {
    identifier,
    name: identifier.slice(1, -1).replaceAll('""', '"'),
    type: COLUMN_TYPES[type] ?? 'text',
    frequentValues: JSON.parse(values),
    minimum,
    maximum,
    unit,
  };
}

export function parseQueryPrompt(input: string): QueryPrompt {
  const tables = input.split('\n\n').flatMap(block => {
    const [, identifier, displayName] = HEADING.exec(block) ?? [];
    return identifier && displayName
      ? {
          identifier,
          displayName: JSON.parse(displayName),
          columns: [...block.matchAll(COLUMN)].map(parseColumn),
        }
      : [];
  });
  return {
    tables,
    today: lineAfter('Today', input) ?? '',
    question: lineAfter('Question', input) ?? '',
  };
}
