import { defineConfig } from 'vitest/config';

// Generous limits: they end a hang, and never measure speed.
const limits = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'unit', include: ['{packages/*,server,mobile}/{src,reader}/**/*.test.ts'], ...limits },
      },
      { test: { name: 'server', include: ['test/server/**/*.test.ts'], ...limits } },
      { test: { name: 'hermes', include: ['test/hermes/**/*.test.ts'], ...limits } },
    ],
  },
});
