import { predictEts } from './ets';
import { isLinearSeries, predictLinear } from './linearFit';
import { INTERVAL_Z_SCORE, type Prediction } from './prediction';
import { estimateSeasonalOffsets } from './seasonality';
import { predictTheta } from './theta';

export interface ForecastRequest {
  /** At least 3 equally spaced observations, oldest first. */
  values: number[];
  /** Observations per season, or 1 where there is no season. */
  seasonLength: number;
  horizon: number;
}

/** `low` and `high` bound the 80% prediction interval. */
export interface ForecastPoint {
  value: number;
  low: number;
  high: number;
}

export interface Forecast {
  method: 'linear' | 'trend' | 'seasonal';
  points: ForecastPoint[];
}

/** With fewer observations, ETS cannot estimate a trend. */
const MIN_SMOOTHING_COUNT = 10;

function prefersLinearFit(values: number[]): boolean {
  return values.length < MIN_SMOOTHING_COUNT || isLinearSeries(values);
}

function toPoint(
  { mean, variance }: Prediction,
  transform: (value: number) => number,
): ForecastPoint {
  const margin = INTERVAL_Z_SCORE * Math.sqrt(variance);
  return {
    value: transform(mean),
    low: transform(mean - margin),
    high: transform(mean + margin),
  };
}

/** The equal-weight mixture of Theta and ETS. Their disagreement adds to its variance. */
function predictCombination(values: number[], horizon: number): Prediction[] {
  const etsPredictions = predictEts(values, horizon);
  return predictTheta(values, horizon).map((theta, step) => {
    const ets = etsPredictions[step] ?? theta;
    return {
      mean: (theta.mean + ets.mean) / 2,
      variance:
        (theta.variance + ets.variance) / 2 + (theta.mean - ets.mean) ** 2 / 4,
    };
  });
}

/** A series without negative values gets no negative forecast or bound. */
export function forecastValues({
  values,
  seasonLength,
  horizon,
}: ForecastRequest): Forecast {
  const isNonNegative = values.every(value => value >= 0);
  const clampValue = (value: number): number =>
    isNonNegative ? Math.max(0, value) : value;
  // The square root stabilises variation that grows with the level.
  const exponent = isNonNegative ? 0.5 : 1;
  const transformed = values.map(value => value ** exponent);
  const offsets = estimateSeasonalOffsets(transformed, seasonLength);
  if (!offsets && prefersLinearFit(values)) {
    const points = predictLinear(values, horizon).map(prediction =>
      toPoint(prediction, clampValue),
    );
    return { method: 'linear', points };
  }

  const getOffset = (index: number): number =>
    offsets?.[index % seasonLength] ?? 0;
  const adjusted = transformed.map((value, index) => value - getOffset(index));
  const predictTrend = prefersLinearFit(adjusted)
    ? predictLinear
    : predictCombination;
  // Akaike's final prediction error accounts for the estimated seasonal offsets.
  const offsetCount = offsets?.length ?? 0;
  const varianceFactor =
    (values.length + offsetCount) / (values.length - offsetCount);

  const points = predictTrend(adjusted, horizon).map(
    ({ mean, variance }, step) =>
      toPoint(
        {
          mean: mean + getOffset(values.length + step),
          variance: variance * varianceFactor,
        },
        value => clampValue(value) ** (1 / exponent),
      ),
  );
  return { method: offsets ? 'seasonal' : 'trend', points };
}
