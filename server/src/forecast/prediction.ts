/** A normal predictive distribution for one future period. */
export interface Prediction {
  mean: number;
  variance: number;
}

export const INTERVAL_LEVEL = 0.8;

/** The standard normal quantile that bounds a central interval of `INTERVAL_LEVEL`. */
export const INTERVAL_Z_SCORE = 1.281552;
