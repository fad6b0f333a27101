import {
  linearRegression,
  linearRegressionLine,
  sum,
  variance,
} from 'simple-statistics';
import { INTERVAL_Z_SCORE, type Prediction } from './prediction';

/** The 90th percentile of Student's t for 1 to 7 degrees of freedom. */
const T_QUANTILES = [3.078, 1.886, 1.638, 1.533, 1.476, 1.44, 1.415];

const MAX_UNEXPLAINED_SHARE = 0.05;

function fitLine(values: number[]): (index: number) => number {
  return linearRegressionLine(
    linearRegression(values.map((value, index) => [index, value])),
  );
}

/** Whether a straight line explains nearly all variance, and fits better than a random walk with drift. */
export function isLinearSeries(values: number[]): boolean {
  const predictValue = fitLine(values);
  const residuals = values.map((value, index) => value - predictValue(index));
  const differences = residuals
    .slice(1)
    .map((residual, index) => residual - (residuals[index] ?? 0));
  const roundingError =
    Number.EPSILON * Math.max(...values.map(value => value ** 2));
  const limit = Math.min(
    MAX_UNEXPLAINED_SHARE * variance(values),
    variance(differences),
  );
  return variance(residuals) <= limit + roundingError;
}

/** Least-squares extrapolation of at least 3 `values`. Variances are scaled to give Student's t intervals. */
export function predictLinear(values: number[], horizon: number): Prediction[] {
  const count = values.length;
  const predictValue = fitLine(values);
  const degreesOfFreedom = count - 2;
  const residualVariance =
    sum(values.map((value, index) => (value - predictValue(index)) ** 2)) /
    degreesOfFreedom;
  const quantile = T_QUANTILES[degreesOfFreedom - 1] ?? INTERVAL_Z_SCORE;
  const scaledVariance = residualVariance * (quantile / INTERVAL_Z_SCORE) ** 2;
  const meanIndex = (count - 1) / 2;
  const indexSumOfSquares = (count * (count ** 2 - 1)) / 12;

  return Array.from({ length: horizon }, (_, step) => {
    const index = count + step;
    const leverage = 1 / count + (index - meanIndex) ** 2 / indexSumOfSquares;
    return {
      mean: predictValue(index),
      variance: scaledVariance * (1 + leverage),
    };
  });
}
