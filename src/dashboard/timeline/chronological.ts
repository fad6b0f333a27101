import type { TimelinePayload } from '@binnacle/protocol';

type Items = TimelinePayload['items'];

/** Wall dates sort as text: a year comes before its months, a month before its days. */
export function chronological(items: Items): Items {
  return [...items].sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}
