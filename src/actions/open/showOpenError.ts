import { isStorageFullError } from '@/services/fileErrors';
import { type DialogRequest, showDialog } from '@/stores/dialog.store';
import {
  type FileLimit,
  FileLimitError,
  MAX_PART_BYTES,
  MAX_PART_COUNT,
  MAX_XML_DEPTH,
  UnsupportedFileError,
} from '@/workbook/fileErrors';
import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES } from '@/workbook/limits';

type ChoiceId = 'close' | 'pick';

const RESAVE_ADVICE = 'Save it again in Excel, then open that copy.';

export const LIMIT_MESSAGES: Record<FileLimit, string> = {
  fileSize: `This file is over the ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB limit. Split it, or compress its pictures, on a computer first.`,
  partSize: `Part of this file is over the ${MAX_PART_BYTES / BYTES_PER_MEGABYTE} MB limit once it is unpacked. Split its largest sheet on a computer first.`,
  partCount: `This file is over the limit of ${MAX_PART_COUNT.toLocaleString('en-GB')} parts (sheets, pictures and charts). Split it on a computer first.`,
  xmlDoctype: `This file contains a DOCTYPE declaration, which isn't safe to read. ${RESAVE_ADVICE}`,
  xmlDepth: `This file's contents are nested deeper than the limit of ${MAX_XML_DEPTH} levels. ${RESAVE_ADVICE}`,
};

const STORAGE_FULL_DIALOG: DialogRequest<ChoiceId> = {
  title: 'Your phone is out of space',
  message:
    "Cellshot needs room for a working copy of the file. Your file hasn't been changed. Free up some space, then open it again.",
  icon: 'alert-circle-outline',
  severity: 'error',
  choices: [{ id: 'close', label: 'Close' }],
};

const UNREADABLE_MESSAGES = {
  picked: "This file couldn't be read. If it is in a cloud drive, download it to your phone first.",
  incoming:
    "The other app didn't let Cellshot read this file. Save it to your phone if it isn't there yet, then choose it here.",
};

const describeRefusal = (error: unknown): string | null => {
  if (error instanceof FileLimitError) return LIMIT_MESSAGES[error.limit];
  return error instanceof UnsupportedFileError
    ? "This file can't be opened (.xlsx only, not password-protected)"
    : null;
};

interface OpenErrorContext {
  /** Absent when the error came before the name was known. */
  fileName?: string;
  origin?: keyof typeof UNREADABLE_MESSAGES;
}

/** Says why a file did not open, and resolves with whether the user asked for the picker. */
export const showOpenError = async (
  error: unknown,
  { fileName = "The file didn't open", origin = 'picked' }: OpenErrorContext = {},
): Promise<boolean> => {
  const refusalMessage = describeRefusal(error);
  const errorDialog: DialogRequest<ChoiceId> = {
    title: fileName,
    message: refusalMessage ?? UNREADABLE_MESSAGES[origin],
    icon: 'file-alert-outline',
    severity: 'error',
    choices: [
      { id: 'close', label: 'Close' },
      { id: 'pick', label: refusalMessage ? 'Choose another' : 'Choose file', variant: 'primary' },
    ],
  };
  return (
    (await showDialog(isStorageFullError(error) ? STORAGE_FULL_DIALOG : errorDialog)) === 'pick'
  );
};
