import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small', use: { viewport: { width: 360, height: 640 } } },
    { name: 'landscape', use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
