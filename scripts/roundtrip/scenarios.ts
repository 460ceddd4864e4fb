import { createJpeg } from '@test/createJpeg';
import { parseCell, parseRange } from '@test/workbooks';

import { insertPhotos } from '@/workbook/commands/insertPhotos';
import { copySheet, moveSheet } from '@/workbook/commands/sheets';
import { getCellArea } from '@/workbook/merges';
import { findPicturesInArea } from '@/workbook/pictures';
import { getCellSource, getVisibleSheets } from '@/workbook/workbook';

import { CELL_STEPS } from './cellSteps';
import type { Scenario, Step } from './step';

const COPY_SUFFIX_PATTERN = / \(\d+\)$/;
const PHOTO_SIZE = { pixelWidth: 400, pixelHeight: 300 };
const PHOTO_BYTES = createJpeg(128, PHOTO_SIZE.pixelWidth, PHOTO_SIZE.pixelHeight);
const PHOTO_FILE = { ...PHOTO_SIZE, contentHash: 'photo', sizeBytes: PHOTO_BYTES.length };

export const PHOTOS = new Map([[PHOTO_FILE.contentHash, PHOTO_BYTES]]);

const INSERT_PHOTO: Step = {
  label: 'photo in B2',
  createEntry: (sheet, workbook) => {
    const targetRange = getCellArea(sheet, parseCell('B2'));
    const insertion = { targetRange, file: PHOTO_FILE, description: '' };
    return insertPhotos(workbook, sheet, [insertion], { size: { sizeMode: 'ratio' } });
  },
  isApplied: async (sheet, { source }) => {
    const [picture] = findPicturesInArea(sheet, getCellArea(sheet, parseCell('B2')));
    if (picture?.photo?.size.sizeMode !== 'ratio') return false;
    const { media } = picture;
    const bytes = media.kind === 'photo' ? PHOTO_BYTES : await source.readMedia(media.mediaPath);
    return Buffer.compare(bytes, PHOTO_BYTES) === 0;
  },
};

const COPY_SHEET: Step = {
  label: 'copy the sheet',
  createEntry: (sheet, workbook) => copySheet(workbook, sheet.id),
  isApplied: (sheet) => COPY_SUFFIX_PATTERN.test(sheet.name),
};

const MOVE_COPY_LEFT: Step = {
  label: 'move the copy left',
  createEntry: (copy, workbook) => moveSheet(workbook, copy.id, 'left'),
  isApplied: (copy, workbook) => {
    const sheets = getVisibleSheets(workbook);
    const nextSheet = sheets[sheets.indexOf(copy) + 1];
    if (!nextSheet?.name.startsWith(copy.name.replace(COPY_SUFFIX_PATTERN, ''))) return false;
    return getCellSource(nextSheet).rowCount === getCellSource(copy).rowCount;
  },
};

export const SCENARIOS = new Map<string, Scenario>([
  ['unchanged', { steps: [] }],
  ['insert-photo', { steps: [INSERT_PHOTO] }],
  ['edit-cells', { steps: CELL_STEPS, permittedRange: parseRange('A1:G10') }],
  ['copy-sheet', { steps: [COPY_SHEET, MOVE_COPY_LEFT, INSERT_PHOTO] }],
]);
