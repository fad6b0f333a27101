import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import {
  createIsolation,
  type Isolation,
} from '../server/src/isolation/isolation';
import type { Program } from '../server/src/isolation/taskProcess';

/** Runs a TypeScript file as it is, with no build. */
export function sourceProgram(entry: URL): Program {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
  return { entry, execArgv: ['--import', tsx.href] };
}

export function createSourceIsolation(): Isolation {
  const entry = new URL('../server/src/isolation/child.ts', import.meta.url);
  return createIsolation(sourceProgram(entry));
}
