import { z } from 'zod';

import type { TaskOptions } from '@/helpers/task';

import type { DocumentTargetService } from './documentTarget';
import xlsxFileType from './xlsxFileType.json';

export const XLSX_MIME_TYPE = xlsxFileType.mimeType;

/**
 * - `writable`: `uri` is the user's file, and it can be overwritten safely.
 * - `needsDirectory`: `uri` is the app's copy; overwriting needs the original's directory (iOS).
 * - `readOnly`: `uri` is the user's file, in a location that cannot be written safely.
 * - `attachment`, `sample`: `uri` is a copy that has no original to write to.
 */
const DOCUMENT_ACCESS_KINDS = [
  'writable',
  'needsDirectory',
  'readOnly',
  'attachment',
  'sample',
] as const;

export type DocumentAccess = (typeof DOCUMENT_ACCESS_KINDS)[number];

/** A workbook file. `uri` is opaque outside the service, and stays valid after a restart. */
export interface DocumentReference {
  uri: string;
  displayName: string;
  sizeBytes: number;
  access: DocumentAccess;
}

export const documentReferenceSchema = z.object({
  uri: z.string(),
  displayName: z.string(),
  sizeBytes: z.int(),
  access: z.enum(DOCUMENT_ACCESS_KINDS),
}) satisfies z.ZodType<DocumentReference>;

export interface DirectoryReference {
  uri: string;
  displayName: string;
}

/** `inaccessible` is a lost grant or an unreachable provider: the file itself may still exist. */
export type DocumentStatus =
  { status: 'available'; sizeBytes: number } | { status: 'missing' | 'inaccessible' };

/** Getting at the files that the user opens. */
export interface DocumentSourceService {
  /** Opens the system picker. Returns null on cancel. */
  pickDocument: () => Promise<DocumentReference | null>;
  getSampleDocument: () => Promise<DocumentReference>;
  /** Reports each file that another app asks this one to open. Returns an unsubscribe function. */
  subscribeToIncomingUrls: (listener: (url: string) => void) => () => void;
  /** Keeps a copy of the file at `url`, which is readable only temporarily. */
  importIncomingDocument: (url: string) => Promise<DocumentReference>;
  /** Keeps a `needsDirectory` copy of the storage file at `path`. */
  keepCopy: (path: string, displayName: string) => Promise<DocumentReference>;
  /** Deletes every kept copy whose URI is not in `usedUris`. */
  deleteUnusedCopies: (usedUris: readonly string[]) => Promise<void>;
  getStatus: (uri: string) => Promise<DocumentStatus>;
  copyToStorage: (uri: string, path: string, options?: TaskOptions) => Promise<void>;
}

/** The user's own files. */
export type DocumentService = DocumentSourceService & DocumentTargetService;
