import { format } from 'numfmt';

import type { TimeFormat } from './inputFormat';

const SECONDS_PER_DAY = 86_400;

export const CLOCK_FORMAT: TimeFormat = { kind: 'time', isDuration: false, hasHours: true };

/** `14:30`, `14.30`, `14h30`, `1430`, `14:30:15`, `14` and `2:30 pm`. */
const CLOCK_PATTERN = /^(\d{1,2})(?:h|[:.h]?([0-5]\d)(?::([0-5]\d))?)? ?(?:([ap])\.? ?m\.?)?$/i;
/** `37`, `37:30` and `37:30:15.5`. `7.30` could be decimal hours, and does not match. */
const DURATION_PATTERN = /^(\d{1,7})(?::([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?)?$/;
const MINUTES_PATTERN = /^(\d{1,4}):([0-5]\d(?:\.\d+)?)$/;

const convertToDays = (hours: number, minutes = '0', seconds = '0'): number =>
  (hours * 3600 + Number(minutes) * 60 + Number(seconds)) / SECONDS_PER_DAY;

const parseClockTime = (text: string): number | null => {
  const [, hourText, minutes, seconds, meridiem] = CLOCK_PATTERN.exec(text) ?? [];
  const hours = Number(hourText);
  if (!hourText || hours > (meridiem ? 12 : 24)) return null;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const days = convertToDays(meridiem ? (hours % 12) + afternoonHours : hours, minutes, seconds);
  return days <= 1 ? days : null;
};

const parseDuration = (text: string): number | null => {
  const [, hours, minutes, seconds] = DURATION_PATTERN.exec(text) ?? [];
  return hours ? convertToDays(Number(hours), minutes, seconds) : null;
};

const parseMinutes = (text: string): number | null => {
  const [, minutes, seconds] = MINUTES_PATTERN.exec(text) ?? [];
  return minutes ? convertToDays(0, minutes, seconds) : null;
};

/** Returns the time as a number of days. */
export const parseTime = (text: string, { isDuration, hasHours }: TimeFormat): number | null => {
  if (!hasHours) return parseMinutes(text);
  return isDuration ? parseDuration(text) : parseClockTime(text);
};

/** The inverse of `parseTime`, to the nearest second. */
export const formatTime = (days: number, { isDuration, hasHours }: TimeFormat): string => {
  if (!hasHours) return format('[mm]:ss', days);
  const hasSeconds = Math.round(days * SECONDS_PER_DAY) % 60 !== 0;
  return format(`${isDuration ? '[h]' : 'hh'}:mm${hasSeconds ? ':ss' : ''}`, days);
};
