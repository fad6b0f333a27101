import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/seedProperties.ts'],
    // A server opens up to 14 connections, and stock PostgreSQL accepts 100.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{protocol,server,dev,bench}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/api/*.test.ts'],
          // Each file starts its own server and database, so the imported modules can be shared.
          isolate: false,
        },
      },
    ],
  },
});
