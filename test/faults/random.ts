import fc from 'fast-check';
import { noise } from '../../dev/weather/noise';

export type Random = ReturnType<typeof createRandom>;

/** A repeatable sequence for each `streamName`, derived from the suite's seed. */
export function createRandom(streamName: string) {
  const { seed } = fc.readConfigureGlobal();
  let drawCount = 0;

  /** Returns a number in [0, 1). */
  function nextFraction() {
    drawCount += 1;
    return noise(`${seed} ${streamName} ${drawCount}`);
  }

  return {
    nextFraction,
    pickItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(nextFraction() * items.length)]!,
  };
}
