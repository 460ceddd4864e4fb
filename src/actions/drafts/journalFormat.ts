import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import { parseJson } from '@/helpers/parseJson';
import { yieldWhenDue } from '@/helpers/task';
import { documentReferenceSchema } from '@/services/documents';
import type { UnreadableDraft } from '@/stores/drafts.store';
import { photoQueueEventSchema } from '@/stores/photoQueueEvents';
import { workbookPatchSchema } from '@/workbook/schemas';

const JOURNAL_VERSION = 1;

const saveTargetSchema = documentReferenceSchema.extend({ expectedHash: z.string() });

const headerSchema = z.object({
  version: z.literal(JOURNAL_VERSION),
  createdAt: z.iso.datetime(),
  saveTarget: saveTargetSchema,
  activeSheetId: z.string(),
});

const newerHeaderSchema = z.object({ version: z.int().gt(JOURNAL_VERSION) });

const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('patch'), patch: workbookPatchSchema, activeSheetId: z.string() }),
  z.object({ type: z.literal('activeSheet'), activeSheetId: z.string() }),
  z.object({ type: z.literal('photoQueue'), event: photoQueueEventSchema }),
  z.object({ type: z.literal('saved'), saveTarget: saveTargetSchema }),
]);

const entrySchema = z.object({
  /** Consecutive from 1. */
  sequenceNumber: z.int(),
  createdAt: z.iso.datetime(),
  /** The workbook's state after `record`, which lets Home list a draft without opening it. */
  isDirty: z.boolean(),
  insertedPhotoCount: z.int(),
  record: recordSchema,
});

type JournalHeader = z.infer<typeof headerSchema>;
export type JournalRecord = z.infer<typeof recordSchema>;
export type JournalEntry = z.infer<typeof entrySchema>;

/** On disk, the header and each entry is one line of JSON. */
export interface Journal {
  header: JournalHeader;
  entries: JournalEntry[];
  /** True when an entry that was written completely can no longer be read. */
  hasLostEntries: boolean;
}

export class UnreadableJournalError extends Error {
  constructor(readonly reason: UnreadableDraft['reason']) {
    super(`journal header does not match version ${JOURNAL_VERSION}: ${reason}`);
    this.name = 'UnreadableJournalError';
  }
}

export const encodeHeader = (header: Omit<JournalHeader, 'version'>): Uint8Array =>
  new TextEncoder().encode(JSON.stringify({ version: JOURNAL_VERSION, ...header }));

/** The line break precedes each entry, so that a torn line never joins the next append. */
export const encodeEntries = (entries: readonly JournalEntry[]): Uint8Array =>
  new TextEncoder().encode(entries.map((entry) => `\n${JSON.stringify(entry)}`).join(''));

export const getLastSequenceNumber = (entries: readonly JournalEntry[]): number =>
  entries.at(-1)?.sequenceNumber ?? 0;

const parseHeader = (line: string): JournalHeader => {
  const header = parseJson(line, headerSchema);
  if (header) return header;
  throw new UnreadableJournalError(parseJson(line, newerHeaderSchema) ? 'newerVersion' : 'damaged');
};

const isTornLine = (line: string): boolean => parseJson(line, z.unknown()) === null;

/** Skips a torn line, and an entry that was written again after a failed append. */
export const decodeJournal = async (bytes: Uint8Array): Promise<Journal> => {
  const [headerLine = '', ...lines] = legacyHookDecode(bytes).split('\n');
  const header = parseHeader(headerLine);
  const entries: JournalEntry[] = [];
  let hasInvalidEntry = false;
  for (const line of lines) {
    const entry = parseJson(line, entrySchema);
    if (!entry) hasInvalidEntry ||= !isTornLine(line);
    else if (entry.sequenceNumber > getLastSequenceNumber(entries)) entries.push(entry);
    await yieldWhenDue();
  }
  const hasGap = entries.length < getLastSequenceNumber(entries);
  return { header, entries, hasLostEntries: hasInvalidEntry || hasGap };
};
