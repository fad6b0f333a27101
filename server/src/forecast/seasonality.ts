import {
  linearRegression,
  linearRegressionLine,
  mean,
  sum,
} from 'simple-statistics';

const MIN_SEASON_COUNT = 2;

/** Above this F ratio the seasonal parameters lower the model's AIC. */
const MIN_F_RATIO = 2;

/** A centred moving average over one season, extrapolated linearly to both ends. */
function estimateTrend(values: number[], seasonLength: number): number[] {
  const radius = Math.floor(seasonLength / 2);
  const centred = values
    .slice(radius, -radius)
    .map((_, start): [number, number] => {
      const window = values.slice(start, start + 2 * radius + 1);
      const average =
        (mean(window.slice(0, seasonLength)) +
          mean(window.slice(-seasonLength))) /
        2;
      return [start + radius, average];
    });
  const extrapolateStart = linearRegressionLine(
    linearRegression(centred.slice(0, radius + 1)),
  );
  const extrapolateEnd = linearRegressionLine(
    linearRegression(centred.slice(-radius - 1)),
  );
  return values.map((_, index) =>
    index < radius
      ? extrapolateStart(index)
      : (centred[index - radius]?.[1] ?? extrapolateEnd(index)),
  );
}

/** Weights rise linearly with the index, because seasonal patterns drift over time. */
function computeRecencyWeightedMean(values: number[]): number {
  const totalWeight = (values.length * (values.length + 1)) / 2;
  return sum(values.map((value, index) => value * (index + 1))) / totalWeight;
}

/**
 * The mean deviation at each position, or undefined if the positions do not differ
 * significantly. Means get James-Stein shrinkage (Miller and Williams, 2003).
 */
function estimateSeasonalMeans(
  deviations: number[],
  seasonLength: number,
): number[] | undefined {
  const groups = Array.from({ length: seasonLength }, (_, position) => {
    const members = deviations.filter(
      (_value, index) => index % seasonLength === position,
    );
    return { members, average: mean(members) };
  });
  const grandMean = mean(groups.map(({ average }) => average));
  const betweenVariance =
    sum(
      groups.map(
        ({ members, average }) => members.length * (average - grandMean) ** 2,
      ),
    ) /
    (seasonLength - 1);
  const withinVariance =
    sum(
      groups.flatMap(({ members, average }) =>
        members.map(value => (value - average) ** 2),
      ),
    ) /
    (deviations.length - seasonLength);
  if (betweenVariance <= MIN_F_RATIO * withinVariance + Number.EPSILON) {
    return undefined;
  }
  const shrinkage =
    1 -
    (Math.max(0, seasonLength - 3) * withinVariance) /
      ((seasonLength - 1) * betweenVariance);
  const recentMeans = groups.map(({ members }) =>
    computeRecencyWeightedMean(members),
  );
  return recentMeans.map(value => shrinkage * (value - mean(recentMeans)));
}

/**
 * Classical additive decomposition. Returns one offset per position in the
 * season, or undefined for a series that is too short or not seasonal.
 */
export function estimateSeasonalOffsets(
  values: number[],
  seasonLength: number,
): number[] | undefined {
  if (seasonLength < 2 || values.length < MIN_SEASON_COUNT * seasonLength) {
    return undefined;
  }
  const trend = estimateTrend(values, seasonLength);
  const deviations = values.map(
    (value, index) => value - (trend[index] ?? value),
  );
  return estimateSeasonalMeans(deviations, seasonLength);
}
