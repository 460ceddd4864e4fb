import sumBy from 'lodash/sumBy';

import type { PhotoSize } from '../drawing';
import { estimateFileSize } from '../fileSize';
import type { UndoEntry } from '../history';
import { MAX_CELL_TEXT_LENGTH, MAX_CHANGED_CELL_COUNT, MAX_FILE_BYTES } from '../limits';
import { applyPatch } from '../patch';
import { isValidCustomLength, MAX_CUSTOM_LENGTH, MIN_CUSTOM_LENGTH } from '../photoLayout';
import { countCells, type Range } from '../range';
import { getDisjointRanges } from '../rangeUnion';
import type { Workbook } from '../workbook';
import { CommandError } from './CommandError';

export const assertCellCount = (ranges: readonly Range[]): void => {
  const cellCount = sumBy(getDisjointRanges(ranges), countCells);
  if (cellCount <= MAX_CHANGED_CELL_COUNT) return;
  throw new CommandError(
    'tooManyCells',
    `cellCount ${cellCount} exceeds MAX_CHANGED_CELL_COUNT ${MAX_CHANGED_CELL_COUNT}`,
  );
};

export const assertTextLength = ({ length }: string): void => {
  if (length <= MAX_CELL_TEXT_LENGTH) return;
  throw new CommandError(
    'textTooLong',
    `text length ${length} exceeds MAX_CELL_TEXT_LENGTH ${MAX_CELL_TEXT_LENGTH}`,
  );
};

export const assertPhotoSize = (size: PhotoSize): void => {
  if (size.sizeMode !== 'custom') return;
  const { customWidth, customHeight } = size;
  if (isValidCustomLength(customWidth) && isValidCustomLength(customHeight)) return;
  throw new CommandError(
    'customSizeOutOfRange',
    `customWidth ${customWidth} and customHeight ${customHeight} must be integers from ${MIN_CUSTOM_LENGTH} to ${MAX_CUSTOM_LENGTH}`,
  );
};

/** Throws when applying `entry` would take the saved file past `MAX_FILE_BYTES`. */
export const assertSavedFileSize = (workbook: Workbook, entry: UndoEntry): void => {
  const sizeBytes = estimateFileSize(applyPatch(workbook, entry.after));
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new CommandError(
    'fileTooLarge',
    `sizeBytes ${sizeBytes} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`,
  );
};
