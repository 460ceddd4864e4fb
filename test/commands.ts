import type { CellValue } from '@/workbook/cell';
import { copyCells } from '@/workbook/clipboard';
import { CommandError, type CommandErrorCode } from '@/workbook/commands/CommandError';
import { insertPhotos, type PhotoInsertion } from '@/workbook/commands/insertPhotos';
import { pasteCells } from '@/workbook/commands/pasteCells';
import type { AnchorMarker, PhotoFile, PhotoSize, Picture } from '@/workbook/drawing';
import type { UndoEntry } from '@/workbook/history';
import { getMerges } from '@/workbook/merges';
import { applySheetPatch } from '@/workbook/patch';
import { getPictureArea, getPictures } from '@/workbook/pictures';
import { listCells, type Range } from '@/workbook/range';
import { formatRangeReference } from '@/workbook/reference';
import { getCell, getCellStyle } from '@/workbook/sheetCells';
import type { ResolvedStyle } from '@/workbook/style';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { applyCommandAt } from './applyEdits';
import { parseCell, parseRange } from './workbooks';

export const BRITISH_LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', groupSeparator: ',' };
export const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',', groupSeparator: '.' };

export const PHOTO_FILE: PhotoFile = {
  contentHash: 'hash',
  sizeBytes: 300_000,
  pixelWidth: 1600,
  pixelHeight: 1200,
};

/** Parses references that are separated by spaces, such as `A1 B2:C3`. */
export const parseRanges = (references: string): Range[] => references.split(' ').map(parseRange);

export const parseMarker = (reference: string, columnOffset = 0, rowOffset = 0): AnchorMarker => ({
  ...parseCell(reference),
  columnOffset,
  rowOffset,
});

export const applyEntry = (sheet: Sheet, entry: UndoEntry): Sheet =>
  entry.after.sheets.reduce(applySheetPatch, sheet);

/** Runs a command that takes ranges, and applies its result. */
export const applyToRanges = <Arguments extends unknown[]>(
  command: (sheet: Sheet, ranges: Range[], ...commandArguments: Arguments) => UndoEntry,
  sheet: Sheet,
  references: string,
  ...commandArguments: Arguments
): Sheet => applyEntry(sheet, command(sheet, parseRanges(references), ...commandArguments));

export const pasteRange = (sheet: Sheet, source: string, targets: string): Sheet =>
  applyToRanges(pasteCells, sheet, targets, copyCells(sheet, parseRange(source)));

export const captureCommandError = (runCommand: () => unknown): CommandError => {
  try {
    runCommand();
  } catch (error) {
    if (error instanceof CommandError) return error;
    throw error;
  }
  throw new Error('runCommand did not throw a CommandError');
};

export const expectCommandError = (code: CommandErrorCode, runCommand: () => unknown): void =>
  expect(captureCommandError(runCommand).code).toBe(code);

/** One 4:3 photo for each reference, which is also its `contentHash`. */
export const createInsertions = (references: string): PhotoInsertion[] =>
  references.split(' ').map((reference) => ({
    targetRange: parseRange(reference),
    file: { ...PHOTO_FILE, contentHash: reference },
    description: '',
  }));

/** Inserts `createInsertions(references)` into the first sheet. */
export const addPhotos = (
  workbook: Workbook,
  references: string,
  size: PhotoSize = { sizeMode: 'ratio' },
): Workbook =>
  applyCommandAt(workbook, 0, (sheet) =>
    insertPhotos(workbook, sheet, createInsertions(references), { size }),
  );

export const getValues = (sheet: Sheet, reference: string): CellValue[] =>
  listCells(parseRange(reference)).map((position) => getCell(sheet, position).content.value);

export const getStyleAt = (sheet: Sheet, reference: string): ResolvedStyle =>
  getCellStyle(sheet, parseCell(reference));

export const getMergeReferences = (sheet: Sheet): string[] =>
  getMerges(sheet).map(formatRangeReference);

/** The area of each picture, in stacking order. */
export const getPictureReferences = (sheet: Sheet): (string | null)[] =>
  getPictures(sheet)
    .map((picture) => getPictureArea(sheet, picture))
    .map((area) => area && formatRangeReference(area));

export const getLastPicture = (sheet: Sheet): Picture => {
  const picture = getPictures(sheet).at(-1);
  if (!picture) throw new Error(`sheet ${sheet.id} has no picture`);
  return picture;
};
