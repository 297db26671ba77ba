import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/phone/**'],
    setupFiles: ['test/support/setupProperties.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
  },
});
