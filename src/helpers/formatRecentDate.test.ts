import { formatRecentDate } from './formatRecentDate';

describe('formatRecentDate', () => {
  it.each([
    ['2027-01-09T00:05', 'today, 00:05'],
    ['2027-01-08T23:59', 'yesterday'],
    ['2027-01-04T14:05', '4 Jan'],
    ['2026-12-30T14:05', '30 Dec 2026'],
  ])('formats %s as "%s" on 9 January 2027', (localTime, expectedText) => {
    expect(formatRecentDate(new Date(localTime), new Date('2027-01-09T14:30'))).toBe(expectedText);
  });

  it('recognizes yesterday across the start of a year', () => {
    expect(formatRecentDate(new Date('2026-12-31T08:00'), new Date('2027-01-01T09:00'))).toBe(
      'yesterday',
    );
  });
});
