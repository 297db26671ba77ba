import { test as baseTest, expect } from '@playwright/test';
import { TEST_TODAY } from '../../support/nodePorts';
import { AppDriver } from './AppDriver';

export { expect };

/** A test that uses `app` fails on a console error or a request to another origin. */
export const test = baseTest.extend({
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
