import type { FileNameError } from '@/actions/save/fileName';
import type { SaveErrorCode } from '@/actions/save/saveOutcome';
import type { DocumentAccess } from '@/services/documents';

export const FILE_NAME_MESSAGES: Record<FileNameError | 'nameTaken', string> = {
  empty: 'Type a name for the file.',
  reservedCharacter: 'A file name can\'t contain \\ / : * ? " < > |',
  leadingDot: "A file name can't start with a full stop.",
  reservedName: "Windows can't open a file with this name. Choose another.",
  tooLong: 'This name is too long. Make it shorter.',
  nameTaken: 'This folder already has a file with that name.',
};

export const OVERWRITE_UNAVAILABLE_REASONS: Partial<Record<DocumentAccess, string>> = {
  readOnly: "Its location can't be written to safely",
  attachment: 'This is a copy of an attachment',
  sample: "The sample report can't be changed",
};

/** A taken name is reported under the name field instead. */
type SaveNoticeCode = Exclude<SaveErrorCode, 'nameTaken'>;

export const SAVE_NOTICES: Record<SaveNoticeCode, { title: string; message: string }> = {
  originalChanged: {
    title: 'The original has changed',
    message: 'It is no longer the file that you opened. Save as new to keep both versions.',
  },
  originalMissing: {
    title: 'The original was moved or deleted',
    message: 'Your work is safe. Save it as a new file.',
  },
  originalInaccessible: {
    title: "The original can't be reached",
    message: 'Cellshot no longer has access to it. Your work is safe. Save it as a new file.',
  },
  overwriteFailed: {
    title: "The original couldn't be overwritten",
    message: "It may be read-only. It hasn't changed, and your work is safe. Save as new.",
  },
  restoreFailed: {
    title: 'The original was only partly written',
    message: 'Your work and a backup are safe. Save as new now, then repair the original on Home.',
  },
  directoryUnwritable: {
    title: "That folder couldn't be written to",
    message: 'Your work is safe. Tap Change to choose another folder.',
  },
  stagingFailed: {
    title: "The workbook couldn't be saved",
    message: 'No file was changed, and your work is safe. Restart Cellshot and try again.',
  },
  tooManyFormats: {
    title: 'Too many different cell formats',
    message: 'Excel allows 65,490 in a workbook. Undo some formatting or borders, then save again.',
  },
  storageFull: {
    title: 'Not enough space to save',
    message: 'No file was changed, and your work is safe. Free up some space, then try again.',
  },
};
