import { formatCount } from '@/helpers/formatCount';
import { showAlert } from '@/stores/dialog.store';
import { CommandError, type CommandErrorCode } from '@/workbook/commands/CommandError';
import {
  BYTES_PER_MEGABYTE,
  MAX_CELL_TEXT_LENGTH,
  MAX_CHANGED_CELL_COUNT,
  MAX_FILE_BYTES,
  MAX_SHEET_NAME_LENGTH,
} from '@/workbook/limits';
import { MAX_CUSTOM_LENGTH, MIN_CUSTOM_LENGTH } from '@/workbook/photoLayout';

export const COMMAND_ERROR_MESSAGES: Record<CommandErrorCode, string> = {
  tooManyCells: `That is more than ${formatCount(MAX_CHANGED_CELL_COUNT, 'cell')} at once. Select fewer cells and try again.`,
  textTooLong: `A cell holds at most ${formatCount(MAX_CELL_TEXT_LENGTH, 'character')}.`,
  invalidDate: 'This cell takes a date.',
  invalidTime: 'This cell takes a time.',
  tableHeader: "A table's column headings can't be changed here, because formulas depend on them.",
  partialArray:
    'That is part of a formula that fills several cells. Select all of those cells to change them.',
  pivotTable: 'Those cells belong to a pivot table, which only Excel can change.',
  mergeInTable: "Cells inside a table can't be merged. Use Size to make a cell bigger instead.",
  partialMerge:
    'That would cover only part of a merged cell. Choose another place, or unmerge the cell first.',
  rowLimit: 'That would go past the last row of the sheet.',
  columnLimit: 'That would go past the last column of the sheet.',
  columnWidthOutOfRange: "Excel doesn't allow a column of that width.",
  rowHeightOutOfRange: "Excel doesn't allow a row of that height.",
  customSizeOutOfRange: `A photo's width and height must be whole numbers from ${MIN_CUSTOM_LENGTH} to ${MAX_CUSTOM_LENGTH} px.`,
  fileTooLarge: `That would take the file past ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB. Use fewer photos, or a smaller photo size in Settings.`,
  groupedPicture: 'This picture is part of a group, which only Excel can change.',
  noAdjacentSheet: "The sheet can't move any further that way.",
  lastVisibleSheet: 'A workbook needs at least one sheet.',
  sheetNameEmpty: 'Enter a name.',
  sheetNameTooLong: `Use at most ${MAX_SHEET_NAME_LENGTH} characters.`,
  sheetNameInvalidCharacter: "A sheet name can't contain : \\ / ? * [ or ]",
  sheetNameApostrophe: "A sheet name can't start or end with an apostrophe.",
  sheetNameReserved: 'Excel keeps that name for itself. Choose another.',
  sheetNameDuplicate: 'Another sheet already has that name.',
};

const UNEXPECTED_ERROR_MESSAGE =
  "Cellshot couldn't do that to these cells. The rest of your work is safe.";

export const getCommandErrorMessage = ({ code, example }: CommandError): string =>
  COMMAND_ERROR_MESSAGES[code] + (example ? ` Type it like ${example}.` : '');

/**
 * Returns the result of the pure `runOperation`, or null after a `CommandError`. It tells the user
 * about every error, and rethrows any other kind, which is a defect.
 */
export const catchCommandError = <Result>(runOperation: () => Result): Result | null => {
  try {
    return runOperation();
  } catch (error) {
    const isCommandError = error instanceof CommandError;
    void showAlert({
      title: 'Nothing was changed',
      message: isCommandError ? getCommandErrorMessage(error) : UNEXPECTED_ERROR_MESSAGE,
      icon: 'alert-circle-outline',
      severity: 'warning',
    });
    if (!isCommandError) throw error;
    return null;
  }
};
