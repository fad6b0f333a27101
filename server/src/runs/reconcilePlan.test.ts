import { expect, test } from 'vitest';
import { findMissingSteps, isPrefixOfPlan } from './reconcilePlan';

function buildPlan(...calls: [tool: string, text: string, uses?: number[]][]) {
  return calls.map(([tool, text, uses = []], index) => ({
    number: index + 1,
    tool,
    args: { text },
    uses,
  }));
}

test('a reordered plan does not continue the saved steps', () => {
  const savedSteps = buildPlan(['weather', 'Oslo']);
  const plan = buildPlan(['weather', 'Bergen'], ['weather', 'Oslo']);
  expect(isPrefixOfPlan(savedSteps, plan)).toBe(false);
});

test('a reordered plan adds only the call that was not saved', () => {
  const savedSteps = buildPlan(['weather', 'Oslo']);
  const plan = buildPlan(['weather', 'Bergen'], ['weather', 'Oslo']);
  expect(findMissingSteps(savedSteps, plan)).toMatchObject([
    { number: 2, args: { text: 'Bergen' } },
  ]);
});

test('a reworded call is not repeated', () => {
  const savedSteps = buildPlan(['journal.write', 'Swam at dawn']);
  const plan = buildPlan(['journal.write', 'Swam at dawn.']);
  expect(findMissingSteps(savedSteps, plan)).toEqual([]);
});

test('dependencies follow the renumbered steps', () => {
  const savedSteps = buildPlan(['research', 'sales']);
  const plan = buildPlan(
    ['weather', 'Oslo'],
    ['research', 'sales'],
    ['forecast', 'sales', [0, 2]],
  );
  expect(findMissingSteps(savedSteps, plan)).toMatchObject([
    { number: 2, tool: 'weather' },
    { number: 3, tool: 'forecast', uses: [0, 1] },
  ]);
});
