/**
 * Native errors carry no code for this, only the system's text: ENOSPC on Android, and
 * NSFileWriteOutOfSpaceError (640) on iOS.
 */
const STORAGE_FULL_PATTERN = /ENOSPC|EDQUOT|No space left|enough space|Code=640\b/i;

export const isStorageFullError = (error: unknown): boolean =>
  STORAGE_FULL_PATTERN.test(String(error));
