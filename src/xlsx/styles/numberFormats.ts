import findKey from 'lodash/findKey';
import { getFormatFromId, listLocales } from 'numfmt';

import {
  findDescendants,
  getNumberAttribute,
  getXstringAttribute,
  type OptionalElement,
} from '../xml/query';

/** Format codes with the ids that denote them (ECMA-376 part 1, 18.8.30). */
type FormatIds = Record<string, number[]>;

const LAST_BUILT_IN_FORMAT_ID = 81;

const JAPANESE_FORMATS: FormatIds = {
  '[$-411]ge.m.d': [27, 36, 50, 57],
  '[$-411]ggge"年"m"月"d"日"': [28, 29, 51, 54, 58],
  'm/d/yy': [30],
  'yyyy"年"m"月"d"日"': [31],
  'h"時"mm"分"': [32],
  'h"時"mm"分"ss"秒"': [33],
  'yyyy"年"m"月"': [34, 52, 55],
  'm"月"d"日"': [35, 53, 56],
};

const KOREAN_FORMATS: FormatIds = {
  'yyyy"年" mm"月" dd"日"': [27, 36, 50, 57],
  'mm-dd': [28, 29, 51, 54, 58],
  'mm-dd-yy': [30],
  'yyyy"년" mm"월" dd"일"': [31],
  'h"시" mm"분"': [32],
  'h"시" mm"분" ss"초"': [33],
  'yyyy-mm-dd': [34, 35, 52, 53, 55, 56],
};

const SIMPLIFIED_CHINESE_FORMATS: FormatIds = {
  'yyyy"年"m"月"': [27, 36, 50, 52, 57],
  'm"月"d"日"': [28, 29, 51, 53, 54, 58],
  'm-d-yy': [30],
  'yyyy"年"m"月"d"日"': [31],
  'h"时"mm"分"': [32],
  'h"时"mm"分"ss"秒"': [33],
  'AM/PMh"时"mm"分"': [34, 55],
  'AM/PMh"时"mm"分"ss"秒"': [35, 56],
};

const TRADITIONAL_CHINESE_FORMATS: FormatIds = {
  '[$-404]e/m/d': [27, 36, 50, 57],
  '[$-404]e"年"m"月"d"日"': [28, 29, 51, 54, 58],
  'm/d/yy': [30],
  'yyyy"年"m"月"d"日"': [31],
  'hh"時"mm"分"': [32],
  'hh"時"mm"分"ss"秒"': [33],
  'AM/PMhh"時"mm"分"': [34, 52, 55],
  'AM/PMhh"時"mm"分"ss"秒"': [35, 53, 56],
};

/** numfmt gives these ids the short date and time, which is right for every other locale. */
const EAST_ASIAN_FORMATS: Record<string, FormatIds> = {
  ja: JAPANESE_FORMATS,
  ko: KOREAN_FORMATS,
  zh: SIMPLIFIED_CHINESE_FORMATS,
  'zh-CN': SIMPLIFIED_CHINESE_FORMATS,
  'zh-HK': TRADITIONAL_CHINESE_FORMATS,
  'zh-TW': TRADITIONAL_CHINESE_FORMATS,
};

/** Most regions that numfmt lacks write the day first, whereas its `en` writes the month first. */
const FALLBACK_LOCALE = 'en-GB';

/** Returns the numfmt locale closest to a BCP 47 tag such as `zh-Hant-TW`. */
export const resolveLocale = (languageTag: string): string => {
  const [language = '', ...subtags] = languageTag.split('-');
  const region = subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag));
  const candidates = [`${language}-${region}`, language === 'en' ? FALLBACK_LOCALE : language];
  return candidates.find((locale) => listLocales().includes(locale)) ?? FALLBACK_LOCALE;
};

const getBuiltInFormat = (formatId: number, locale: string): string => {
  // numfmt uses higher ids for formats of its own.
  if (formatId > LAST_BUILT_IN_FORMAT_ID) return 'General';
  const localFormat = findKey(EAST_ASIAN_FORMATS[locale], (ids) => ids.includes(formatId));
  return localFormat ?? getFormatFromId(formatId, locale);
};

/** Returns a function from a `numFmtId` to its format code. */
export const parseNumberFormats = (
  numFmts: OptionalElement,
  locale: string,
): ((formatId: number) => string) => {
  const customFormats = new Map(
    findDescendants(numFmts, 'numFmt').map((element) => [
      getNumberAttribute(element, 'numFmtId'),
      getXstringAttribute(element, 'formatCode'),
    ]),
  );
  return (formatId) => customFormats.get(formatId) || getBuiltInFormat(formatId, locale);
};
