/** Returns null unless `text` holds only digits, which may be the full-width ones of a CJK keyboard. */
export const parseWholeNumber = (text: string): number | null => {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
};
