import type { CardAction } from '@binnacle/protocol';
import { createContext, useContext } from 'react';
import type { SourceIndex } from './citations/sources';

interface Shared extends SourceIndex {
  onAction: (action: CardAction) => void;
}

export const DashboardContext = createContext<Shared | undefined>(undefined);

/** What the tiles of one dashboard share. */
export function useDashboard(): Shared {
  const shared = useContext(DashboardContext);
  if (!shared) {
    throw new Error('useDashboard needs a Dashboard above it.');
  }
  return shared;
}
