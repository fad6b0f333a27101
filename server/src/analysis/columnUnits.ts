import { UNITS } from '../evidence/text/units';
import { foldText } from '../evidence/text/words';
import type { TableColumn } from '../formats/fileContent';
import { isCurrency as isCellCurrency } from '../formats/table/numberAffixes';
import {
  getArguments,
  getChildEntries,
  listNodes,
  type SyntaxNode,
} from './syntaxTree';

const BRACKETED_SUFFIX = /^(.*?)\s*[([]([^()[\]]+)[)\]]$/;
const WORD_SUFFIX =
  /^(?:(.*?)[\s_,]+)?(\p{Sc}|%|[kmg]wh|kg|km|eur|usd|gbp|chf|pct|percent)$/iu;

/** Their result has the unit of their first argument. */
const UNIT_PRESERVING_FUNCTION =
  /^(f?sum|avg|mean|min|max|median|mode|quantile\w*|stddev\w*|round|abs|lag|lead|first|last|any_value|arg_?(min|max))$/;

/** Splits a header such as "Usage (kWh)" or "amount_eur" into its label and unit. */
export function splitHeaderUnit(header: string): {
  label: string;
  unit?: string;
} {
  const [, label, suffix = ''] =
    BRACKETED_SUFFIX.exec(header) ?? WORD_SUFFIX.exec(header) ?? [];
  // "(m)" can mean metres or millions.
  const unit = suffix === 'm' ? undefined : UNITS.get(foldText(suffix))?.[0];
  return { label: (unit && label ? label : header).replaceAll('_', ' '), unit };
}

export function getColumnUnit({
  name,
  unit,
}: Pick<TableColumn, 'name' | 'unit'>): string | undefined {
  return unit ?? splitHeaderUnit(name).unit;
}

/** Appends `unit` to `name`, unless `name` already states it. */
export function formatColumnHeader({
  name,
  unit,
}: Pick<TableColumn, 'name' | 'unit'>): string {
  if (!unit || splitHeaderUnit(name).unit) {
    return name;
  }
  // A unit with letters must be a whole word: "Weight" does not state "g".
  const statesUnit = /\p{L}/u.test(unit)
    ? ` ${name.replace(/[_,()[\]]/g, ' ')} `.includes(` ${unit} `)
    : name.includes(unit);
  return statesUnit ? name : `${name} (${unit})`;
}

/** Also accepts the free-form units of a header row, such as "NGN" and "€k". */
export function isCurrency(unit: string = ''): boolean {
  return isCellCurrency(unit) || /\p{Sc}|^[A-Z]{3}$/u.test(unit);
}

function getCommonUnit(units: (string | undefined)[]): string | undefined {
  return new Set(units).size === 1 ? units[0] : undefined;
}

function inferUnit(
  node: SyntaxNode,
  unitsByName: Map<string, string | undefined>,
): string | undefined {
  if (node.class === 'COLUMN_REF') {
    return unitsByName.get(node.column_names?.at(-1)?.toLowerCase() ?? '');
  }
  const name = node.function_name;
  if (name === undefined) {
    const operands = getChildEntries(node).filter(
      ([field, child]) =>
        !['when_expr', 'type_expr'].includes(field) &&
        child.class !== 'CONSTANT',
    );
    return getCommonUnit(
      operands.map(([, child]) => inferUnit(child, unitsByName)),
    );
  }
  const operands = getArguments(node);
  const units = operands.map(operand => inferUnit(operand, unitsByName));
  if (name === '+' || name === '-') {
    return getCommonUnit(units);
  }
  const isPriceTimesQuantity =
    name === '*' &&
    units.includes(undefined) &&
    operands.every(operand => operand.class === 'COLUMN_REF');
  if (isPriceTimesQuantity) {
    return units.find(isCurrency);
  }
  return UNIT_PRESERVING_FUNCTION.test(name) ? units[0] : undefined;
}

/** Returns the unit of each of `resultNames`, where the expressions of `select` preserve one. */
export function inferResultUnits(
  select: SyntaxNode,
  sourceColumns: TableColumn[],
  resultNames: string[],
): (string | undefined)[] {
  const unitsByName = new Map<string, string | undefined>();
  for (const column of sourceColumns) {
    const key = column.name.toLowerCase();
    const unit = getColumnUnit(column);
    unitsByName.set(
      key,
      unitsByName.has(key) ? getCommonUnit([unit, unitsByName.get(key)]) : unit,
    );
  }
  const [outerItems = [], ...innerLists] = listNodes(select).flatMap(node =>
    node.select_list ? [node.select_list] : [],
  );
  for (const item of [...innerLists.flat(), ...outerItems]) {
    if (item.alias) {
      unitsByName.set(item.alias.toLowerCase(), inferUnit(item, unitsByName));
    }
  }
  return resultNames.map((name, index) => {
    const item =
      outerItems.length === resultNames.length ? outerItems[index] : undefined;
    const unit =
      item && !item.alias
        ? inferUnit(item, unitsByName)
        : unitsByName.get(name.toLowerCase());
    return unit ?? splitHeaderUnit(name).unit;
  });
}
