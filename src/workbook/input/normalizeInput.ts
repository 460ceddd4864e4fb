const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe0-\uffe6]/g;
/** Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

/**
 * Replaces the variants of digits, signs and spaces that keyboards produce with their ASCII forms.
 * NFKC of the whole text would go too far: it turns `5²` into `52`.
 */
export const normalizeCharacters = (text: string): string =>
  text
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(/\u2212/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/[^\S\n]/g, ' ');
