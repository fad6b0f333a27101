import { createFairQueue, type FairQueue } from '../../fairQueue';

const SEARCHES_AT_ONCE = 4;
const GAP_MS = 250;

/**
 * Engines block a server that searches in bursts. So only a few searches are
 * under way at once, and one user's start a gap apart. An answer ends the gap
 * early, which lets a quick search server be used as fast as it answers.
 */
export function createPacing(): FairQueue {
  const queue = createFairQueue(SEARCHES_AT_ONCE);
  const gaps = new Map<string, Promise<void>>();

  return async (userId, signal, search) => {
    const earlierGap = gaps.get(userId);
    let endGap = (): void => {};
    const gap = new Promise<void>(resolve => {
      endGap = resolve;
    });
    gaps.set(userId, gap);
    let timer: NodeJS.Timeout | undefined;
    try {
      await earlierGap;
      return await queue(userId, signal, () => {
        timer = setTimeout(endGap, GAP_MS);
        return search();
      });
    } finally {
      clearTimeout(timer);
      endGap();
      if (gaps.get(userId) === gap) {
        gaps.delete(userId);
      }
    }
  };
}
