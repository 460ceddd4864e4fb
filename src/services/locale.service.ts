import { getLocales } from 'expo-localization';

import type { LocaleService } from './services';

export const localeService: LocaleService = {
  getLocale: () => {
    const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
    return {
      languageTag,
      decimalSeparator: decimalSeparator ?? '.',
      groupSeparator: digitGroupingSeparator ?? ',',
    };
  },
};
