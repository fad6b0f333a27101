import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that looks random, and is always the same for one seed. */
export function noise(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** Noise that drifts smoothly from one whole position to the next. */
export function drift(seed: string): (position: number) => number {
  const knots = new Map<number, number>();
  const knot = (index: number): number => {
    const value = knots.get(index) ?? noise(`${seed} ${index}`);
    knots.set(index, value);
    return value;
  };
  return position => {
    const index = Math.floor(position);
    const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
    return knot(index) * (1 - weight) + knot(index + 1) * weight;
  };
}
