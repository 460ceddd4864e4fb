import type { HexColor } from '@/workbook/style';

const HEX_COLOR_PATTERN = /^#?\s*([0-9A-F]{3}|[0-9A-F]{6})$/;
const LIGHT_LUMA_THRESHOLD = 128;

/** Parses `FFCC00` or its short form `FC0`, in any case and with an optional `#`. */
export const parseHexColor = (text: string): HexColor | null => {
  const digits = HEX_COLOR_PATTERN.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};

/** Whether black is more legible than white on `color`, by its ITU-R BT.601 luma. */
export const isLightColor = (color: HexColor): boolean => {
  const readChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return (
    0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5) >= LIGHT_LUMA_THRESHOLD
  );
};
