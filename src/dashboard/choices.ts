import { create } from 'zustand';
import type { Sort } from './table/sorting';

/** What the user has chosen in one tile. */
interface Choices {
  sort?: Sort;
  hiddenSeries?: number[];
}

// Kept by component id, so that they hold in the full view and outlive a tile
// that scrolls out of a long conversation.
const useAllChoices = create<Record<string, Choices>>(() => ({}));

export function useChoices(id: string): Choices {
  return useAllChoices(all => all[id]) ?? {};
}

export function choose(id: string, change: Choices): void {
  useAllChoices.setState(all => ({ [id]: { ...all[id], ...change } }));
}
