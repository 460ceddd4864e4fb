import type { CellPosition } from '../range';
import type { Sheet } from '../workbook';
import { convertDateToSerial } from './dateSerial';
import { getInputFormat } from './inputFormat';

/** Whether the cell's number format shows a date, with or without a time. */
export const isDateCell = (sheet: Sheet, position: CellPosition): boolean =>
  getInputFormat(sheet, position).kind === 'date';

/** The serial number of the local date of `now`, in the workbook's date system. */
export const getTodayValue = (sheet: Sheet, now: Date): number =>
  convertDateToSerial(
    { year: now.getFullYear(), month: now.getMonth() + 1, day: now.getDate() },
    sheet.source.styles.isDate1904,
  );
