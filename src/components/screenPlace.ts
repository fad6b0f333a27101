import { createContext, type ReactNode } from 'react';

/** What the navigator tells each screen about its place. */
interface ScreenPlace {
  /** Back, or the sidebar's switch. */
  leading?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabBar?: boolean;
  /** Another screen is in front. */
  covered?: boolean;
  setTitle?: (title: string) => void;
}

export const ScreenPlaceContext = createContext<ScreenPlace>({});
