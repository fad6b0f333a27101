import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { AutoETS, initSync } from '@bsull/augurs/ets';
import {
  INTERVAL_LEVEL,
  INTERVAL_Z_SCORE,
  type Prediction,
} from './prediction';

// The package's default initialiser fetches a file: URL, which Node does not support.
const modulePath = createRequire(import.meta.url).resolve('@bsull/augurs/ets');
initSync({ module: readFileSync(join(dirname(modulePath), 'ets_bg.wasm')) });

/** Non-seasonal exponential smoothing, with the error and trend types selected by AICc. */
export function predictEts(values: number[], horizon: number): Prediction[] {
  const model = new AutoETS(1, 'ZZN');
  try {
    model.fit(values);
    const { point, intervals } = model.predict(horizon, INTERVAL_LEVEL);
    return point.map((mean, step) => {
      const margin = (intervals?.upper[step] ?? mean) - mean;
      return { mean, variance: (margin / INTERVAL_Z_SCORE) ** 2 };
    });
  } finally {
    model.free();
  }
}
