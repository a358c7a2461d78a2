import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;
const patient = { testTimeout: 3 * MINUTE, hookTimeout: 3 * MINUTE };

export default defineConfig({
  test: {
    // Each worker runs servers of its own, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { ...patient, name: 'server', include: ['test/{api,office,proof}/**/*.test.ts'] } },
      {
        test: {
          ...patient,
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['test/browser/support/setup.ts'],
        },
      },
      {
        test: {
          ...patient,
          name: 'soak',
          include: ['test/proof/**/*.test.ts'],
          env: { SOAK: '1' },
          testTimeout: 120 * MINUTE,
        },
      },
    ],
  },
});
