const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes the differences of case, accents and character width that a search ignores. */
export const foldText = (text: string): string =>
  text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
