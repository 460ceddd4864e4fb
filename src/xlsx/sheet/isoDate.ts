const ISO_DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d)?[T ]?(?:(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?)?(?:Z|[+-]\d\d:?\d\d)?$/;
const SECONDS_PER_DAY = 86_400;
const UNIX_EPOCH_SERIAL_1900 = 25_569;
const UNIX_EPOCH_SERIAL_1904 = 24_107;
/** 1 March 1900. The 1900 date system counts a 29 February before it that never existed. */
const FIRST_REGULAR_SERIAL = 61;

const convertDateToSerial = (isoDate: string, isDate1904: boolean): number => {
  const unixDays = Date.parse(isoDate) / 1000 / SECONDS_PER_DAY;
  if (isDate1904) return unixDays + UNIX_EPOCH_SERIAL_1904;
  const serial = unixDays + UNIX_EPOCH_SERIAL_1900;
  return serial > 0 && serial < FIRST_REGULAR_SERIAL ? serial - 1 : serial;
};

/**
 * Converts the value of a cell of type `d` to a serial number, ignoring any time zone. Returns
 * undefined when `text` is not an ISO 8601 date or time.
 */
export const parseIsoDate = (text: string, isDate1904: boolean): number | undefined => {
  const [, date, hours, minutes = 0, seconds = 0] = ISO_DATE_PATTERN.exec(text.trim()) ?? [];
  if (!date && !hours) return undefined;
  const secondOfDay = Number(hours ?? 0) * 3600 + Number(minutes) * 60 + Number(seconds);
  const serial = (date ? convertDateToSerial(date, isDate1904) : 0) + secondOfDay / SECONDS_PER_DAY;
  return Number.isNaN(serial) ? undefined : serial;
};
