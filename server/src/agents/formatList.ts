const MAX_LIST_ITEMS = 12;

/** Joins the first `MAX_LIST_ITEMS` of `items`, and counts the rest: "a, b (+3)". */
export function formatList(items: string[], locale: string): string {
  const omittedCount = items.length - MAX_LIST_ITEMS;
  const list = items.slice(0, MAX_LIST_ITEMS).join(', ');
  return omittedCount > 0
    ? `${list} (+${omittedCount.toLocaleString(locale)})`
    : list;
}
