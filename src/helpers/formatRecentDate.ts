const LOCALE = 'en-GB';

const isSameDay = (first: Date, second: Date): boolean =>
  first.toDateString() === second.toDateString();

/** Returns "today, 14:05", "yesterday", "4 Jan" or, for another year, "4 Jan 2025". */
export const formatRecentDate = (date: Date, now = new Date()): string => {
  if (isSameDay(date, now)) {
    return `today, ${date.toLocaleTimeString(LOCALE, { hour: '2-digit', minute: '2-digit' })}`;
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameDay(date, yesterday)) return 'yesterday';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(LOCALE, { day: 'numeric', month: 'short', year });
};
