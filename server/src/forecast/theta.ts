import { linearRegression } from 'simple-statistics';
import type { Prediction } from './prediction';

interface SmoothingFit {
  alpha: number;
  finalLevel: number;
  squaredError: number;
}

const ALPHA_GRID = Array.from({ length: 100 }, (_, index) => (index + 1) / 100);

/** Each one-step error is linear in the initial level, so its least-squares value has a closed form. */
function estimateInitialLevel(values: number[], alpha: number): number {
  let level = 0;
  let weight = 1;
  let numerator = 0;
  let denominator = 0;
  for (const value of values) {
    numerator += weight * (value - level);
    denominator += weight ** 2;
    level += alpha * (value - level);
    weight *= 1 - alpha;
  }
  return numerator / denominator;
}

function fitSimpleSmoothing(values: number[], alpha: number): SmoothingFit {
  let level = estimateInitialLevel(values, alpha);
  let squaredError = 0;
  for (const value of values) {
    squaredError += (value - level) ** 2;
    level += alpha * (value - level);
  }
  return { alpha, finalLevel: level, squaredError };
}

/** The Theta method, as simple exponential smoothing with drift (Hyndman and Billah, 2003). */
export function predictTheta(values: number[], horizon: number): Prediction[] {
  const { alpha, finalLevel, squaredError } = ALPHA_GRID.map(candidate =>
    fitSimpleSmoothing(values, candidate),
  ).reduce((best, fit) => (fit.squaredError < best.squaredError ? fit : best));
  const slope = linearRegression(
    values.map((value, index) => [index, value]),
  ).m;
  const levelLag = (1 - (1 - alpha) ** values.length) / alpha;
  const residualVariance = squaredError / (values.length - 2);

  return Array.from({ length: horizon }, (_, step) => ({
    mean: finalLevel + (slope / 2) * (step + levelLag),
    variance: residualVariance * (1 + step * alpha ** 2),
  }));
}
