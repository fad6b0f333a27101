import { fileURLToPath } from 'node:url';

/** Laid out like dist/, and filled afresh before each run of the browser tests. */
export const BUILD_FOLDER = fileURLToPath(
  new URL('../../test-results/build', import.meta.url),
);
