import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/findChromium';

const port = process.env.TEST_PORT ?? '4173';
const vite = 'vite --config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 8),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `${vite} build && ${vite} preview`,
    url: `http://127.0.0.1:${port}`,
    env: { PORT: port },
    timeout: 180_000,
  },
});
