import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Generous limits: they end a hang, and never measure speed.
const limits = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // A file opens up to 30 database connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      {
        test: { name: 'unit', include: ['{packages/*,server,mobile}/{src,reader}/**/*.test.ts'], ...limits },
      },
      {
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/server/support/globalSetup.ts',
          ...limits,
        },
      },
      { test: { name: 'hermes', include: ['test/hermes/**/*.test.ts'], ...limits } },
    ],
  },
});
