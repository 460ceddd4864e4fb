import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium';

const PORT = 8097;

/** Set `CELLSHOT_URL` to test an `npm run dev` that is already running. */
const runningServerUrl = process.env.CELLSHOT_URL;
const baseURL = runningServerUrl ?? `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // The double-tap and fling tests depend on timing, which a busy CI machine can disturb.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: runningServerUrl
    ? undefined
    : { command: `npm run dev -- --port ${PORT}`, url: baseURL, timeout: 180_000 },
});
