const EXTENSION = '.xlsx';
const EXTENSION_PATTERN = /(\.xlsx|[.\s])+$/i;
/** The limit of Android's and iOS's file systems, in UTF-8. */
const MAX_FILE_NAME_BYTES = 255;
/** Android replaces these, and Windows, where the file is opened next, refuses them. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\u0000-\u001f\u007f]/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)\./i;

export type FileNameError =
  'empty' | 'reservedCharacter' | 'leadingDot' | 'reservedName' | 'tooLong';

const getBaseName = (fileName: string): string => fileName.trim().replace(EXTENSION_PATTERN, '');

/** Trims `input` and ends it with exactly one `.xlsx`. */
export const normalizeFileName = (input: string): string => getBaseName(input) + EXTENSION;

/** A cloud provider's display name may contain any character, and may lack the extension. */
export const sanitizeFileName = (displayName: string): string =>
  normalizeFileName(displayName).replace(RESERVED_CHARACTER_PATTERN, '_');

export const getDefaultFileName = (originalName: string): string =>
  sanitizeFileName(`${getBaseName(originalName)}_edited`);

export const findFileNameError = (input: string): FileNameError | null => {
  const fileName = normalizeFileName(input);
  if (fileName === EXTENSION) return 'empty';
  if (fileName.match(RESERVED_CHARACTER_PATTERN)) return 'reservedCharacter';
  if (fileName.startsWith('.')) return 'leadingDot';
  if (WINDOWS_DEVICE_PATTERN.test(fileName)) return 'reservedName';
  return new TextEncoder().encode(fileName).length > MAX_FILE_NAME_BYTES ? 'tooLong' : null;
};

/** Shared storage and iCloud Drive ignore case, and iOS lists names with decomposed accents. */
export const isSameFileName = (first: string, second: string): boolean =>
  first.normalize().toLowerCase() === second.normalize().toLowerCase();

/** Returns `fileName` if it is free, or else the first free one of "name (2).xlsx", "name (3).xlsx"… */
export const findAvailableFileName = (fileName: string, takenNames: readonly string[]): string => {
  const baseName = getBaseName(fileName).replace(/ \(\d{1,3}\)$/, '');
  const isTaken = (name: string): boolean =>
    takenNames.some((taken) => isSameFileName(taken, name));
  let candidate = fileName;
  for (let number = 2; isTaken(candidate); number += 1) {
    candidate = `${baseName} (${number})${EXTENSION}`;
  }
  return candidate;
};
