// Gives each test the app, and fails it on any page error or request beyond the app's own server.
import { test as base, expect } from '@playwright/test';

import { createDriver } from './driver';

export const test = base.extend({
  async app({ page, baseURL }, provide) {
    const troubles = [];
    page.context().on('request', (request) => {
      const url = request.url();
      if (!/^(data|blob):/.test(url) && !url.startsWith(baseURL)) troubles.push(`request: ${url}`);
    });
    page.on('pageerror', (error) => troubles.push(`error: ${error.message}`));
    // A request that the page's policy blocks shows only here.
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) troubles.push(message.text());
    });
    await provide(await createDriver(page, baseURL));
    expect(troubles).toEqual([]);
  },
});

export { expect };
export { qr } from './driver';
