import { dateToSerial } from 'numfmt';

export interface CalendarDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

const MAX_YEAR = 9999;

/** The days to add to a serial number to express it in the 1900 date system. */
export const getEpochOffset = (isDate1904: boolean): number => (isDate1904 ? 1462 : 0);

export const isValidDate = ({ year, month, day }: CalendarDate, isDate1904: boolean): boolean => {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isInCalendar = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isInCalendar && year >= (isDate1904 ? 1904 : 1900) && year <= MAX_YEAR;
};

export const convertDateToSerial = (
  { year, month, day }: CalendarDate,
  isDate1904: boolean,
): number => Number(dateToSerial([year, month, day])) - getEpochOffset(isDate1904);
