import { format, type FormatOptions, isDateFormat, TOKEN_DATETIME, tokenize } from 'numfmt';

interface Era {
  /** As `yyyy-mm-dd`. */
  startDate: string;
  /** For the codes `g`, `gg` and `ggg`. */
  names: [string, string, string];
}

/** Newest first. */
const JAPANESE_ERAS: Era[] = [
  { startDate: '2019-05-01', names: ['R', '令', '令和'] },
  { startDate: '1989-01-08', names: ['H', '平', '平成'] },
  { startDate: '1926-12-25', names: ['S', '昭', '昭和'] },
  { startDate: '1912-07-30', names: ['T', '大', '大正'] },
  { startDate: '1868-01-01', names: ['M', '明', '明治'] },
];
const TAIWANESE_ERAS: Era[] = [{ startDate: '1912-01-01', names: ['民國', '民國', '中華民國'] }];

const JAPANESE_TAG_PATTERN = /\[\$-(?:0?411|0?30411|ja-JP[\w-]*)\]/i;
const TAIWANESE_TAG_PATTERN = /\[\$-(?:0?404|zh-TW)\]/i;
const CURRENCY_TAG_PATTERN = /\[\$([^\]-]*)-[^\]]*\]/g;
const CHINESE_AM_PM = '上午/下午';

const getEras = (numberFormat: string, locale: FormatOptions['locale'] | undefined): Era[] => {
  if (TAIWANESE_TAG_PATTERN.test(numberFormat)) return TAIWANESE_ERAS;
  return JAPANESE_TAG_PATTERN.test(numberFormat) || locale === 'ja' ? JAPANESE_ERAS : [];
};

const replaceEraCode = (code: string, era: Era, isoDate: string): string => {
  const eraYear = parseInt(isoDate, 10) - parseInt(era.startDate, 10) + 1;
  if (/^e+$/.test(code)) return `"${String(eraYear).padStart(code.length, '0')}"`;
  return /^g+$/i.test(code) ? `"${era.names[code.length - 1] ?? ''}"` : code;
};

/** numfmt ignores the era code `g`, and shows the Gregorian year for the era year `e`. */
const insertEra = (dateFormat: string, serial: number, options: Partial<FormatOptions>): string => {
  const eras = /[ge]/i.test(dateFormat) ? getEras(dateFormat, options.locale) : [];
  if (eras.length === 0) return dateFormat;
  const isoDate = format('yyyy-mm-dd', serial, options);
  const era = eras.find(({ startDate }) => startDate <= isoDate);
  if (!era) return dateFormat;
  return tokenize(dateFormat)
    .map(({ type, raw }) => (type === TOKEN_DATETIME ? replaceEraCode(raw, era, isoDate) : raw))
    .join('');
};

/** Rewrites a valid `numberFormat` so that numfmt displays `value` as Excel does. */
export const adaptNumberFormat = (
  numberFormat: string,
  value: number,
  options: Partial<FormatOptions>,
): string => {
  if (!isDateFormat(numberFormat)) {
    // In Excel, the locale in a tag such as `[$€-407]` does not change the separators.
    return numberFormat.replace(
      CURRENCY_TAG_PATTERN,
      (_, symbol: string) => symbol && `[$${symbol}]`,
    );
  }
  const dateFormat = insertEra(numberFormat, value, options);
  return dateFormat.includes(CHINESE_AM_PM)
    ? `[$-804]${dateFormat.replaceAll(CHINESE_AM_PM, 'AM/PM')}`
    : dateFormat;
};
