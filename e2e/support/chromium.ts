import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromiumPath = (): string => {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return chromiumPath;
};

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};
