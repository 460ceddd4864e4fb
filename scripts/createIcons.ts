/** Renders the app icons and the splash image in assets/ from the logo's paths. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO } from '@/theme/logo';
import { colors } from '@/theme/tokens';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromium';

const IMAGE_SIZE = 1024;
/** Android shows only the middle two thirds of an adaptive icon, under a mask. */
const ADAPTIVE_ICON_MARGIN = 15;

interface IconDefinition {
  fileName: string;
  /** In view box units. */
  margin: number;
  /** Null for a transparent background. */
  cornerRadius: number | null;
  gridColor: string;
}

const { gridColor } = LOGO;
const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', margin: 0, cornerRadius: 0, gridColor },
  { fileName: 'splash-icon.png', margin: 0, cornerRadius: LOGO.cornerRadius, gridColor },
  { fileName: 'adaptive-icon.png', margin: ADAPTIVE_ICON_MARGIN, cornerRadius: null, gridColor },
  {
    fileName: 'monochrome-icon.png',
    margin: ADAPTIVE_ICON_MARGIN,
    cornerRadius: null,
    gridColor: colors.text,
  },
];

const buildSvg = (icon: IconDefinition): string => {
  const viewSize = LOGO.size + 2 * icon.margin;
  const background = `<rect width="${LOGO.size}" height="${LOGO.size}" rx="${icon.cornerRadius}" fill="${colors.primary}"/>`;
  return `<svg viewBox="${-icon.margin} ${-icon.margin} ${viewSize} ${viewSize}" style="position: fixed; inset: 0">
    ${icon.cornerRadius === null ? '' : background}
    <path d="${LOGO.gridPath}" stroke="${icon.gridColor}" stroke-opacity="${LOGO.gridOpacity}" stroke-width="${LOGO.gridWidth}" stroke-linecap="round"/>
    <path d="${LOGO.cellPath}" fill="${colors.text}" fill-rule="evenodd"/>
  </svg>`;
};

const createIcons = async (): Promise<void> => {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    await page.screenshot({
      path: path.join(__dirname, '../assets', icon.fileName),
      // The App Store refuses an icon with an alpha channel.
      omitBackground: icon.cornerRadius !== 0,
    });
  }
  await browser.close();
};

void createIcons();
