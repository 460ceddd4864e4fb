import { FileLimitError, UnsupportedFileError } from '@/workbook/fileErrors';

/**
 * Resolves to undefined when `read` rejects because a part is damaged or over a limit. Such a part
 * is saved with its original bytes, so that it cannot keep the user's edits from being saved.
 */
export const skipIfUnreadable = async <Result>(
  read: Promise<Result>,
): Promise<Result | undefined> => {
  try {
    return await read;
  } catch (error) {
    if (error instanceof UnsupportedFileError || error instanceof FileLimitError) return undefined;
    throw error;
  }
};
