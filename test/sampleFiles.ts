import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { create as createTar } from 'tar';

const SAMPLES_DIRECTORY = fileURLToPath(
  new URL('../dev/samples/files', import.meta.url),
);

export function getSamplePath(fileName: string) {
  return join(SAMPLES_DIRECTORY, fileName);
}

export function archiveSampleFiles(fileNames: string[]) {
  return createTar({ cwd: SAMPLES_DIRECTORY }, fileNames).concat();
}
