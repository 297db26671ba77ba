import { defineConfig } from '@playwright/test';
import browserConfig from '../../playwright.config';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  timeout: 300_000,
  projects: [
    { name: 'readme', testMatch: 'readme.spec.ts' },
    { name: 'all', testMatch: 'all.spec.ts' },
  ],
  webServer: { ...browserConfig.webServer, cwd: '../..' },
});
