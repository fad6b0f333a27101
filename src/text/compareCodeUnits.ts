/** A locale-independent comparator. It sorts ISO 8601 dates chronologically. */
export function compareCodeUnits(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
