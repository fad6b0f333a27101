import type { ColumnProfile } from './columnProfile';
import type { Conversion } from './conversion';
import type { OutputColumn } from './createTable';
import {
  describeNotation,
  selectNotation,
  type NotationContext,
} from './notation';
import { isCurrency } from './numberAffixes';
import { Occurrences } from './occurrences';
import { TWO_DIGIT_YEAR_PIVOT } from './parseDate';
import type { Assumption, ValueKind } from './typedValue';

/** How one output column is computed from a column of the grid. */
export interface ColumnMapping extends OutputColumn {
  sourceIndex: number;
  conversion: Conversion;
}

export interface SourceColumn {
  name: string;
  index: number;
  profile: ColumnProfile;
  /** From the header's row of units. */
  unit?: string;
}

const IDENTIFIER_NAME =
  /^(?:(?:tele)?phone(?: number)?|zip(?: ?code)?|post(?:al)? ?code)$/i;
/** A column with values such as "12A" is numeric only if they are rare enough to be typos. */
const MAX_CODE_RATIO = 0.05;

const ASSUMPTION_NOTES: Record<Assumption, string> = {
  two_digit_year: `two-digit years were read as ${1900 + TWO_DIGIT_YEAR_PIVOT} to ${1999 + TWO_DIGIT_YEAR_PIVOT}`,
  utc_offset: 'times were read as written, without their time zones',
  serial_date: 'numbers were read as spreadsheet dates',
  duration: 'durations were read as decimals, so 7:30 is 7.5',
  credit:
    'amounts marked CR were read as credits, with the opposite sign to debits',
  debit: 'amounts marked DR were read as negative',
  triangle_sign: 'amounts marked ▲ or △ were read as negative',
};

/** Returns one mapping, or two if the cells have different units, which then get their own column. */
export function mapColumn(
  source: SourceColumn,
  context: NotationContext,
): ColumnMapping[] {
  const kind = source.profile.majorityKind;
  if (!kind || (kind === 'number' && isIdentifierColumn(source))) {
    return [mapTextColumn(source)];
  }
  const mapping = mapTypedColumn(source, kind, context);
  if (kind === 'date') {
    return [mapping];
  }
  const units = getDistinctUnits(source.profile);
  if (units.length > 1) {
    return [mapping, mapUnitColumn(source, units)];
  }
  const unit = units[0] || source.unit;
  return [
    {
      ...mapping,
      column: { ...mapping.column, ...(unit && { unit }) },
      isSummable: true,
    },
  ];
}

function isIdentifierColumn({ name, profile }: SourceColumn): boolean {
  const { primary, alternate } = profile.number.evidence;
  const hasOnlyIntegers = primary + alternate === 0;
  const hasCodes =
    profile.hasAlphanumericCode &&
    profile.text.count > profile.filledCount * MAX_CODE_RATIO;
  return (
    (hasOnlyIntegers && hasCodes) ||
    profile.hasIdentifier ||
    IDENTIFIER_NAME.test(name)
  );
}

function mapTextColumn({ name, index, profile }: SourceColumn): ColumnMapping {
  const valueCount = profile.number.cells.count + profile.date.cells.count;
  const isMixed =
    valueCount >= profile.filledCount / 3 && !profile.hasIdentifier;
  const replacements = profile.spellings.getReplacements();
  return {
    column: { name, type: 'text' },
    sourceIndex: index,
    conversion: {
      kind: 'text',
      ...(replacements.size > 0 && { replacements }),
    },
    isSummable: false,
    notes: [
      ...(isMixed
        ? profile.text.createNotes(
            `“${name}” was kept as text, because of values such as`,
          )
        : []),
      ...describeReplacements(name, replacements),
    ],
  };
}

function describeReplacements(
  name: string,
  replacements: Map<string, string>,
): string[] {
  return [...replacements]
    .slice(0, 1)
    .map(
      ([variant, spelling]) =>
        `In “${name}”, spellings of the same word were combined, such as “${variant}” with “${spelling}”.`,
    );
}

function mapTypedColumn(
  { name, index, profile }: SourceColumn,
  kind: ValueKind,
  context: NotationContext,
): ColumnMapping {
  const choice = selectNotation(profile, kind, context);
  const otherKind = kind === 'number' ? 'date' : 'number';
  const unparsed = Occurrences.merge([
    profile.text,
    profile[otherKind].cells,
    profile.missing,
  ]);
  const negatesCredits = profile.number.isCardStatement;
  return {
    column: {
      name,
      type: kind === 'date' && profile.hasTimeOfDay ? 'datetime' : kind,
    },
    sourceIndex: index,
    conversion: { kind, notation: choice.notation, negatesCredits },
    isSummable: false,
    notes: [
      ...unparsed.createNotes(
        `In “${name}”, cells that aren’t ${kind}s count as empty`,
      ),
      ...describeNotation(name, profile, kind, choice),
      ...[...profile[kind].assumptionCounts.keys()].map(
        assumption => `In “${name}”, ${ASSUMPTION_NOTES[assumption]}.`,
      ),
    ],
  };
}

/** A currency sign is often written on only some rows, whereas 0.5 beside 50% differs in scale. */
function getDistinctUnits(profile: ColumnProfile): string[] {
  const units = [...profile.number.units];
  return units.some(isCurrency) ? units.filter(Boolean) : units;
}

function mapUnitColumn(
  { name, index }: SourceColumn,
  units: string[],
): ColumnMapping {
  const unitList = units.map(unit => unit || 'no unit').join(', ');
  return {
    column: { name: `${name} unit`, type: 'text', role: 'unit' },
    sourceIndex: index,
    conversion: { kind: 'unit' },
    isSummable: false,
    notes: [
      `“${name}” mixes units (${unitList}), so it has no single total. Each row’s unit is in “${name} unit”.`,
    ],
  };
}
