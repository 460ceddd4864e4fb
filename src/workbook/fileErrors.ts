import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES } from './limits';

/** The inflated size of one part. */
export const MAX_PART_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_PART_COUNT = 20_000;
export const MAX_XML_DEPTH = 100;
/** Excel offers to repair a file that has more cell formats than this. */
export const MAX_CELL_FORMAT_COUNT = 65_490;

/** The file is not an .xlsx package, is encrypted, or has a damaged part. */
export class UnsupportedFileError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UnsupportedFileError';
  }
}

export type FileLimit = 'fileSize' | 'partSize' | 'partCount' | 'xmlDoctype' | 'xmlDepth';

export class FileLimitError extends Error {
  readonly limit: FileLimit;

  constructor(limit: FileLimit, message: string) {
    super(message);
    this.name = 'FileLimitError';
    this.limit = limit;
  }
}

/** The edited workbook cannot be saved, because it needs too many cell formats. */
export class CellFormatLimitError extends Error {
  constructor(styleIndex: number) {
    super(`styleIndex ${styleIndex} must be below MAX_CELL_FORMAT_COUNT ${MAX_CELL_FORMAT_COUNT}`);
    this.name = 'CellFormatLimitError';
  }
}

/** Whether `error` means that the file, or one of its parts, is damaged or over a limit. */
export const isUnreadableFileError = (error: unknown): boolean =>
  error instanceof UnsupportedFileError || error instanceof FileLimitError;

/**
 * Resolves to undefined when `read` rejects because a part is unreadable. Such a part is saved with
 * its original bytes, so that it cannot keep the user's edits from being saved.
 */
export const skipIfUnreadable = async <Result>(
  read: Promise<Result>,
): Promise<Result | undefined> => {
  try {
    return await read;
  } catch (error) {
    if (isUnreadableFileError(error)) return undefined;
    throw error;
  }
};

export const assertFileSize = (sizeBytes: number): void => {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  const message = `sizeBytes ${sizeBytes} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`;
  throw new FileLimitError('fileSize', message);
};
