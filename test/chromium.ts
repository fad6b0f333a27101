import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';
import { loadEnvironment } from '../server/src/startup/environment';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/snap/bin/chromium',
];
const INSTALL =
  process.platform === 'darwin'
    ? 'npx playwright install chromium'
    : 'sudo apt-get install chromium';

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = loadEnvironment();
  const onPath = NAMES.flatMap(name =>
    PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...onPath, ...USUAL_PLACES, chromium.executablePath()];
  const found = candidates.find(existsSync);
  if (!found) {
    console.error(
      [
        `Chromium wasn't found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it:`,
        `  ${INSTALL}`,
        'Or say in .env where Chromium or Chrome is:',
        '  CHROMIUM_PATH=/path/to/chromium',
      ].join('\n'),
    );
    process.exit(1);
  }
  return found;
}

/** The machine's own Chromium. Playwright's defaults already keep it from calling home. */
export function chromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}
