import { createContext } from 'react';

/** The maximum number of tiles that each grid mounts. */
export const TileLimitContext = createContext(Infinity);
