import { existsSync } from 'node:fs';

/** The environment, with whatever it lacks filled in from `.env`. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
