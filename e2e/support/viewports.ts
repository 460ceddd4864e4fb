import type { Page } from '@playwright/test';

interface Viewport {
  size: { width: number; height: number };
  /** The px that the status bar, the notch and the home bar cover. */
  insets: { top: number; right: number; bottom: number; left: number };
}

/** The low windows come last, because they scroll the grid to keep its selection in view. */
export const VIEWPORTS = {
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  tablet: {
    size: { width: 820, height: 1180 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  small: { size: { width: 360, height: 640 }, insets: { top: 24, right: 0, bottom: 16, left: 0 } },
  landscape: {
    size: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
} satisfies Record<string, Viewport>;

export const setViewport = async (page: Page, { size, insets }: Viewport): Promise<void> => {
  // The session stays attached, because detaching it removes the override.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
};
