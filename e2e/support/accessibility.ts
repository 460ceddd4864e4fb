import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET_SIZE } from '@/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** The grid has the file's sizes and colors, and WCAG exempts disabled and decorative content. */
const EXEMPT_SELECTOR = '[data-testid="grid"], [aria-disabled="true"], [aria-hidden="true"]';
const AUDITED_SELECTOR = `:visible:not(:is(${EXEMPT_SELECTOR}), :is(${EXEMPT_SELECTOR}) *)`;

type Rgb = number[];

/** Paints `cssColor`, in the `rgb()` or `rgba()` notation, over `background`. */
const blendColor = (background: Rgb, cssColor: string): Rgb => {
  const channels = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
  const alpha = channels[3] ?? 1;
  return background.map((channel, index) => channel * (1 - alpha) + (channels[index] ?? 0) * alpha);
};

const getLuminance = (color: Rgb): number => {
  const [red = 0, green = 0, blue = 0] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** `backgroundColors` are ordered from the root element to the text. */
const getContrastRatio = (textColor: string, backgroundColors: string[]): number => {
  const background = backgroundColors.reduce(blendColor, [255, 255, 255]);
  const luminances = [background, blendColor(background, textColor)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listTextViolations = async (page: Page): Promise<string[]> => {
  const texts = await page.locator(`:is([dir], span)${AUDITED_SELECTOR}`).evaluateAll((elements) =>
    elements.map((element) => {
      const backgroundColors: string[] = [];
      for (let node: Element | null = element; node; node = node.parentElement)
        backgroundColors.unshift(getComputedStyle(node).backgroundColor);
      const { color } = getComputedStyle(element);
      return { text: element.ariaLabel ?? element.textContent, color, backgroundColors };
    }),
  );
  return texts.flatMap(({ text, color, backgroundColors }) => {
    const ratio = getContrastRatio(color, backgroundColors);
    const isFaint = text !== '' && ratio < MIN_CONTRAST_RATIO;
    return isFaint ? `"${text}" has contrast ${ratio.toFixed(2)}` : [];
  });
};

const listControlViolations = async (page: Page): Promise<string[]> => {
  const controls = await page
    .locator(`:is([tabindex="0"], button, input, textarea)${AUDITED_SELECTOR}`)
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        description: element.ariaLabel ?? element.outerHTML.slice(0, 200),
        hasRole: element.matches('[role], button, input, textarea'),
        hasName: !!(element.ariaLabel ?? element.textContent),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.flatMap(({ description, hasRole, hasName, width, height }) => {
    if (!hasRole) return `"${description}" has no role`;
    if (!hasName) return `"${description}" has no name`;
    const isTooSmall = Math.min(width, height) < MIN_TOUCH_TARGET_SIZE;
    return isTooSmall ? `"${description}" is ${width} × ${height} px` : [];
  });
};

/** Describes each control without a role, a name or a full touch target, and each faint text. */
export const listAccessibilityViolations = async (page: Page): Promise<string[]> => [
  ...(await listControlViolations(page)),
  ...(await listTextViolations(page)),
];
