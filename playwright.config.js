import { LAUNCH_OPTIONS, PHONE } from './tests/browser/support/chromium';

const PORT = Number(process.env.TEST_PORT ?? 8419);

export default {
  testDir: 'tests/browser',
  // The camera runs in real time, so tests must not compete for the processor.
  workers: 1,
  timeout: 90 * 1000,
  expect: { timeout: 10 * 1000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20 * 1000,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT: String(PORT) }, port: PORT },
};
