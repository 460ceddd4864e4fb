import clamp from 'lodash/clamp';

import type { PhotoSize, Size, SizeMode } from '@/workbook/drawing';
import { isValidCustomLength, MAX_CUSTOM_LENGTH, MIN_CUSTOM_LENGTH } from '@/workbook/photoLayout';

import { parseWholeNumber } from '../parseWholeNumber';

/** The state of the size controls, in which the custom size is text as typed. */
export interface PhotoSizeInput {
  sizeMode: SizeMode;
  widthText: string;
  heightText: string;
}

export const SIZE_MODE_LABELS: Record<SizeMode, string> = {
  fill: 'Fill cell',
  ratio: 'Keep ratio',
  original: 'Original',
  custom: 'Custom',
};

export const createPhotoSizeInput = (size: PhotoSize): PhotoSizeInput => ({
  sizeMode: size.sizeMode,
  widthText: size.sizeMode === 'custom' ? String(size.customWidth) : '',
  heightText: size.sizeMode === 'custom' ? String(size.customHeight) : '',
});

const formatCustomLength = (length: number): string =>
  String(clamp(Math.round(length), MIN_CUSTOM_LENGTH, MAX_CUSTOM_LENGTH));

export const createCustomSizeInput = ({ width, height }: Size): PhotoSizeInput => ({
  sizeMode: 'custom',
  widthText: formatCustomLength(width),
  heightText: formatCustomLength(height),
});

/** Choosing Custom for the first time fills its fields from `suggestedSize`. */
export const changeSizeMode = (
  input: PhotoSizeInput,
  sizeMode: SizeMode,
  suggestedSize: Size,
): PhotoSizeInput =>
  sizeMode === 'custom' && !input.widthText && !input.heightText
    ? createCustomSizeInput(suggestedSize)
    : { ...input, sizeMode };

/** Returns null unless `text` is a whole number within the limits of a custom size. */
export const parseCustomLength = (text: string): number | null => {
  const length = parseWholeNumber(text);
  return length !== null && isValidCustomLength(length) ? length : null;
};

/** Returns null for an invalid custom size. */
export const parsePhotoSize = (input: PhotoSizeInput): PhotoSize | null => {
  const { sizeMode } = input;
  if (sizeMode !== 'custom') return { sizeMode };
  const customWidth = parseCustomLength(input.widthText);
  const customHeight = parseCustomLength(input.heightText);
  return customWidth && customHeight ? { sizeMode, customWidth, customHeight } : null;
};
