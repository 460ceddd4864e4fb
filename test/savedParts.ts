import JSZip from 'jszip';

import { createWorkbook, type Workbook } from '@/workbook/workbook';

import { saveWorkbook } from './saveWorkbook';

/** The text of each part, by path. */
export type Parts = Record<string, string | undefined>;

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const WORKBOOK_PATH = 'xl/workbook.xml';

/** Unpacks a file without the code under test, and verifies its checksums. */
export const readParts = async (
  bytes: Uint8Array,
  encoding: BufferEncoding = 'utf8',
): Promise<Parts> => {
  const parts: Parts = {};
  for (const entry of Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)) {
    if (!entry.dir) parts[entry.name] = (await entry.async('nodebuffer')).toString(encoding);
  }
  return parts;
};

/** The bytes of each inserted photo are the text `photo` followed by its content hash. */
export const listPhotoBytes = ({ sheets }: Workbook): Map<string, Uint8Array> => {
  const photos = new Map<string, Uint8Array>();
  for (const edit of sheets.flatMap(({ overlay }) => [...overlay.pictures.values()])) {
    if (edit === 'deleted' || edit.media.kind !== 'photo') continue;
    photos.set(
      edit.media.contentHash,
      new Uint8Array(Buffer.from(`photo ${edit.media.contentHash}`)),
    );
  }
  return photos;
};

export const saveParts = async (workbook: Workbook, activeSheetIndex = 0): Promise<Parts> =>
  readParts(
    await saveWorkbook(workbook, listPhotoBytes(workbook), workbook.sheets[activeSheetIndex]?.id),
  );

export const saveSheetXml = async (workbook: Workbook): Promise<string | undefined> =>
  (await saveParts(workbook))[SHEET_PATH];

/** The sorted paths of the parts that the workbook's edits add, change or remove. */
export const listChangedPaths = async (
  workbook: Workbook,
  activeSheetIndex = 0,
): Promise<string[]> => {
  const original = await saveParts(createWorkbook(workbook.source));
  const saved = await saveParts(workbook, activeSheetIndex);
  return Object.keys({ ...original, ...saved })
    .filter((path) => original[path] !== saved[path])
    .sort();
};

/** The first capture group of each match of the global `pattern`. */
export const listMatches = (xml: string | undefined, pattern: RegExp): (string | undefined)[] =>
  Array.from(xml?.matchAll(pattern) ?? [], (match) => match[1]);
