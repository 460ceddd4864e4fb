import type { CellValue } from '../cell';
import type { UndoEntry } from '../history';
import { getEditText } from '../input/editText';
import type { InputLocale } from '../input/inputLocale';
import { parseCellInput } from '../input/parseCellInput';
import { getCellArea } from '../merges';
import { type CellPosition, createRange, getFirstCell } from '../range';
import type { Sheet } from '../workbook';
import { applyStyleToFormat } from './applyStyle';
import { updateRange } from './cellEntries';
import { assertTextLength } from './commandLimits';
import { assertValuesEditable } from './editRestrictions';
import { refitAutomaticRows } from './refitPictures';
import { createUndoEntry } from './undoEntry';

const LABEL = 'Typing';

/** Sets the value of the cell or merged area at `position`. A line break turns wrapping on. */
export const setCellValue = (sheet: Sheet, position: CellPosition, value: CellValue): UndoEntry => {
  if (typeof value === 'string') assertTextLength(value);
  const hasLineBreak = typeof value === 'string' && value.includes('\n');
  const area = getCellArea(sheet, position);
  const cells = updateRange(sheet, createRange(getFirstCell(area)), ({ format }) => ({
    content: { value },
    format: hasLineBreak ? applyStyleToFormat(sheet.source.styles, format, { wrap: true }) : format,
  }));
  assertValuesEditable(sheet, [area], cells);
  return createUndoEntry(LABEL, sheet, [area], refitAutomaticRows(sheet, { cells }));
};

/** Commits typed `text`. The cell's own edit text changes nothing, whatever it would parse as. */
export const setCellText = (
  sheet: Sheet,
  position: CellPosition,
  text: string,
  locale: InputLocale,
): UndoEntry => {
  const area = getCellArea(sheet, position);
  const firstCell = getFirstCell(area);
  return text === getEditText(sheet, firstCell, locale)
    ? createUndoEntry(LABEL, sheet, [area], {})
    : setCellValue(sheet, firstCell, parseCellInput(sheet, firstCell, text, locale));
};
