import { test as baseTest, expect } from '@playwright/test';
import { TEST_TODAY } from '../../support/nodePorts';
import { AppDriver } from './AppDriver';

export { expect };

const DISABLED_FEATURES = [
  // Chromium loads these two address bar pages for every context, at about 1 s of CPU per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list. These would make the browser contact other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These would interfere with navigation and with closing a context.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

/** A test that uses `app` fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, runWorker) =>
      runWorker({ ...launchOptions, args: [`--disable-features=${DISABLED_FEATURES}`] }),
    { scope: 'worker' },
  ],
  app: async ({ page, context, baseURL }, runTest) => {
    const app = new AppDriver(page);
    const problems = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      const isExpected = app.expectedConsoleError?.test(message.text());
      if (message.type() === 'error' && !isExpected) problems.push(message.text());
    });
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
    });
    await page.clock.setSystemTime(`${TEST_TODAY}T15:00:00Z`);

    await runTest(app);

    expect(problems).toEqual([]);
  },
});
