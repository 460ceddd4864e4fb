import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES } from './limits';

/** The inflated size of one part. */
export const MAX_PART_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_PART_COUNT = 20_000;
export const MAX_XML_DEPTH = 100;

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

export const assertFileSize = (sizeBytes: number): void => {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  const message = `sizeBytes ${sizeBytes} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`;
  throw new FileLimitError('fileSize', message);
};
