import { expect, test as base } from '@playwright/test';

import { serveBuild } from '../../scripts/server';
import { App } from './app';

/** Every journey runs on the exported build, and fails if it throws or asks any other host. */
export const test = base.extend<{ app: App }, { appUrl: string }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const { url, server } = await serveBuild(0);
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, appUrl }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`Uncaught: ${error.message}`));
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(appUrl) && !/^(blob|data):/.test(url)) faults.push(`Request: ${url}`);
    });
    await provide(new App(page, appUrl));
    expect(faults).toEqual([]);
  },
});
