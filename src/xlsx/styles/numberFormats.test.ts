import { parseNumberFormats, resolveLocale } from './numberFormats';

it.each([
  ['en-US', 'en-US'],
  ['en-NZ', 'en-GB'],
  ['de-AT', 'de'],
  ['ja-JP', 'ja'],
  ['zh-Hant-TW', 'zh-TW'],
  ['sw-KE', 'en-GB'],
])('resolves the language tag %s to the locale %s', (languageTag, expectedLocale) => {
  expect(resolveLocale(languageTag)).toBe(expectedLocale);
});

it.each([
  [10, 'en-US', '0.00%'],
  [14, 'en-US', 'm/d/yyyy'],
  [14, 'en-GB', 'dd/mm/yyyy'],
  [31, 'en-GB', 'dd/mm/yyyy'],
  [31, 'ko', 'yyyy"년" mm"월" dd"일"'],
  [57, 'ja', '[$-411]ge.m.d'],
  [57, 'zh-CN', 'yyyy"年"m"月"'],
  [170, 'en-US', 'General'],
  [-1, 'en-US', 'General'],
])('gives built-in format %i in %s the code %s', (formatId, locale, expectedCode) => {
  expect(parseNumberFormats(undefined, locale)(formatId)).toBe(expectedCode);
});
