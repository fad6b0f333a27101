export type Interval = [from: number, to: number];
export type Scale = (value: number) => number;

/** Beyond this, the distance between two numbers may itself overflow. */
const LARGEST_DRAWN = 1e300;

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

export function drawable(value: number): number {
  return clamp(value, -LARGEST_DRAWN, LARGEST_DRAWN);
}

export function extentOf(values: number[]): Interval {
  const first = values[0] ?? 0;
  return [
    drawable(values.reduce((a, b) => Math.min(a, b), first)),
    drawable(values.reduce((a, b) => Math.max(a, b), first)),
  ];
}

/** Maps a domain onto pixels. A domain of one value maps to the middle. */
export function linearScale([min, max]: Interval, [from, to]: Interval): Scale {
  return value => {
    const share = min === max ? 0.5 : (drawable(value) - min) / (max - min);
    return from + share * (to - from);
  };
}
