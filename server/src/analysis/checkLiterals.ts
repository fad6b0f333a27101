import { extractNumbers, listLabelNumbers } from './extractNumbers';
import type { QueryScope } from './query';
import {
  getArguments,
  getChildEntries,
  listNodes,
  type SyntaxNode,
} from './syntaxTree';

/** A `filter` literal selects or arranges rows, a `factor` scales data, and a `value` can reach the result. */
type Role = 'filter' | 'factor' | 'value';

interface Literal {
  role: Role;
  text: string;
}

const FILTER_FIELDS = new Set([
  'where_clause',
  'having',
  'qualify',
  'condition',
  'filter',
  'when_expr',
  'modifiers',
  'group_expressions',
  'orders',
  'order_bys',
  'partitions',
  'start_expr',
  'end_expr',
  'type_expr',
  'pivots',
]);

/** Their arguments after the first are options, such as a precision or an offset. */
const FUNCTION_WITH_OPTIONS =
  /^(round|quantile\w*|approx_quantile|nullif|nth_value|substr(ing)?|left|right|split_part|regexp_extract)$/;
const FUNCTION_OF_OPTIONS =
  /^(ntile|percentile_\w+|make_date|to_(day|week|month|quarter|year|hour|minute)s)$/;

/** Conversions between percentages, magnitudes and units of time. */
const CONVERSION_FACTORS = [7, 10, 12, 24, 52, 60, 100, 365, 1000, 3600, 1e6];
const IDENTITY_VALUES = [0, 1];

function readsData(node: SyntaxNode): boolean {
  return listNodes(node).some(
    child =>
      ['COLUMN_REF', 'STAR', 'WINDOW'].includes(child.class ?? '') ||
      /^(count|count_star|sum)$/.test(child.function_name ?? ''),
  );
}

function getArgumentRole(call: SyntaxNode, index: number): Role {
  const name = call.function_name ?? '';
  const isOption =
    FUNCTION_OF_OPTIONS.test(name) ||
    (FUNCTION_WITH_OPTIONS.test(name) && index > 0) ||
    (/^(lag|lead)$/.test(name) && index === 1);
  if (isOption) {
    return 'filter';
  }
  return ['*', '/', '//'].includes(name) && readsData(call)
    ? 'factor'
    : 'value';
}

function collectLiterals(node: SyntaxNode, role: Role): Literal[] {
  if (node.class === 'CONSTANT') {
    return [{ role, text: node.literal?.text ?? '' }];
  }
  const isPredicate =
    role === 'filter' ||
    node.class === 'COMPARISON' ||
    node.class === 'BETWEEN';
  return [
    ...getArguments(node).flatMap((argument, index) =>
      collectLiterals(
        argument,
        isPredicate ? 'filter' : getArgumentRole(node, index),
      ),
    ),
    ...getChildEntries(node)
      .filter(([field]) => field !== 'arguments')
      .flatMap(([field, child]) =>
        collectLiterals(
          child,
          isPredicate || FILTER_FIELDS.has(field) ? 'filter' : role,
        ),
      ),
  ];
}

function isNumeric({ text }: Literal): boolean {
  return text.trim() !== '' && !Number.isNaN(Number(text.replaceAll('_', '')));
}

function getNumbers(literal: Literal): number[] {
  return isNumeric(literal)
    ? [Math.abs(Number(literal.text.replaceAll('_', '')))]
    : extractNumbers(literal.text);
}

function assertAllowed(numbers: number[], allowed: number[]): void {
  const unexpected = numbers.find(
    number => !allowed.some(value => Math.abs(value - number) < 1e-9),
  );
  if (unexpected !== undefined) {
    throw new Error(
      `The number ${unexpected} is not in the question. Compute every value from the table's columns.`,
    );
  }
}

/**
 * Throws if a number chosen by the model could appear in the result of `select`.
 * Returns the numbers in its filters, which labels such as "Over 500" may repeat.
 */
export function checkLiterals(select: SyntaxNode, scope: QueryScope): number[] {
  const literals = collectLiterals(select, 'value');
  const filterNumbers = literals
    .filter(({ role }) => role === 'filter')
    .flatMap(getNumbers);
  const labelNumbers = listLabelNumbers(scope, filterNumbers);
  const { userNumbers } = scope;
  const percentageFactors = userNumbers.flatMap(number => [
    number / 100,
    1 + number / 100,
    1 - number / 100,
  ]);
  const values = [...IDENTITY_VALUES, ...userNumbers, ...percentageFactors];

  for (const literal of literals.filter(({ role }) => role !== 'filter')) {
    const operands =
      literal.role === 'factor' ? [...values, ...CONVERSION_FACTORS] : values;
    const isYearLabel = /^(19|20)\d\d$/.test(literal.text);
    assertAllowed(
      getNumbers(literal),
      isNumeric(literal) && !isYearLabel ? operands : labelNumbers,
    );
  }
  for (const item of listNodes(select).flatMap(
    node => node.select_list ?? [],
  )) {
    assertAllowed(extractNumbers(item.alias ?? ''), labelNumbers);
  }
  for (const item of listOutputItems(select).filter(node => !readsData(node))) {
    assertAllowed(
      collectLiterals(item, 'value').flatMap(getNumbers),
      labelNumbers,
    );
  }
  return filterNumbers;
}

/** The select items outside of filters, so that `EXISTS (SELECT 1 …)` is not one. */
function listOutputItems(node: SyntaxNode): SyntaxNode[] {
  const nested = getChildEntries(node)
    .filter(([field]) => !FILTER_FIELDS.has(field))
    .flatMap(([, child]) => listOutputItems(child));
  return [...(node.select_list ?? []), ...nested];
}
