/** A position in pixels: along the stops' axis, and along the values'. */
export interface Spot {
  place: number;
  level: number;
}

/**
 * Thins ordered spots to the lowest and highest in each pixel, and the two
 * ends. The line looks the same, and no spike is averaged away.
 */
export function keepPeaks<Item extends Spot>(spots: Item[]): Item[] {
  const peaks = new Map<number, { low: Item; high: Item }>();
  for (const spot of spots) {
    const peak = peaks.get(Math.floor(spot.place));
    if (!peak) {
      peaks.set(Math.floor(spot.place), { low: spot, high: spot });
    } else if (spot.level < peak.low.level) {
      peak.low = spot;
    } else if (spot.level > peak.high.level) {
      peak.high = spot;
    }
  }
  return spots.filter((spot, index) => {
    const peak = peaks.get(Math.floor(spot.place));
    const isEnd = index === 0 || index === spots.length - 1;
    return isEnd || spot === peak?.low || spot === peak?.high;
  });
}
