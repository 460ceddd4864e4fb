import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
