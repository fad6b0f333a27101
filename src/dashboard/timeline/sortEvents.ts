import type { TimelinePayload } from '@binnacle/protocol';
import { compareCodeUnits } from '../../text/compareCodeUnits';

type Items = TimelinePayload['items'];

/** Wall dates sort as text: a year comes before its months, a month before its days. */
export function sortEvents(items: Items): Items {
  return [...items].sort((a, b) => compareCodeUnits(a.at, b.at));
}
