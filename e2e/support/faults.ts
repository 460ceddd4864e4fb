import type { Page } from '@playwright/test';

import { FAULT_INJECTION_KEY, type FaultInjectionOptions } from '../../dev/faultInjection';

/** Replaces the active faults. They apply at once and survive a reload; `{}` clears them. */
export const injectFaults = async (page: Page, options: FaultInjectionOptions): Promise<void> => {
  // localStorage belongs to an origin, which a new page does not have yet.
  if (page.url() === 'about:blank') await page.goto('/');
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: FAULT_INJECTION_KEY,
    json: JSON.stringify(options),
  });
};
