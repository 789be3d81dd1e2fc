import { LAUNCH_OPTIONS, PHONE } from './tests/browser/support/chromium';

const PORT = 8419;

export default {
  testDir: 'tests/browser',
  // The camera runs in real time, so tests must not compete for the processor.
  workers: 1,
  timeout: 90 * 1000,
  expect: { timeout: 10 * 1000 },
  forbidOnly: true,
  // A stalled machine can miss a code that is shown by the clock. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20 * 1000,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT: String(PORT) }, port: PORT },
};
