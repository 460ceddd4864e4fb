import { parseMarker } from '@test/commands';
import { parseRange } from '@test/workbooks';

import type { CellEdit } from './cell';
import type { Picture } from './drawing';
import type { WorkbookPatch } from './patch';
import { workbookPatchSchema } from './schemas';
import { DEFAULT_STYLE } from './style';

const EDITS: CellEdit[] = [
  { content: { value: 1.5 } },
  { content: { value: true } },
  { content: { value: { error: '#N/A' } } },
  {
    content: {
      value: 'ab',
      sharedStringIndex: 2,
      runs: [
        { text: 'a', font: null },
        { text: 'b', font: DEFAULT_STYLE.font },
      ],
    },
  },
  {
    content: {
      value: null,
      formula: {
        text: 'A1:A2',
        sheetIdsBySourceId: { a: 'b' },
        arraySize: { rowCount: 2, columnCount: 1 },
      },
    },
  },
  {
    format: {
      styleIndex: 3,
      overrides: { bold: false, fontColor: '#FF0000', fillColor: null, wrap: true },
    },
  },
  {
    format: {
      styleIndex: 0,
      overrides: { borders: { top: null, left: { style: 'double', color: '#000000' } } },
    },
  },
];

const PICTURE: Picture = {
  id: 'added-1',
  zIndex: 1,
  anchor: { kind: 'oneCell', from: parseMarker('B2', 1.5), size: { width: 26.5, height: 20 } },
  media: { kind: 'photo', contentHash: 'hash', sizeBytes: 10 },
  description: 'North gate',
  photo: {
    size: { sizeMode: 'custom', customWidth: 10, customHeight: 20 },
    pixelWidth: 4,
    pixelHeight: 3,
  },
};

const MOVED_PICTURE: Picture = {
  id: 'original-0',
  zIndex: 0,
  anchor: { kind: 'twoCell', from: parseMarker('A1'), to: parseMarker('C3'), editAs: 'oneCell' },
  media: { kind: 'package', mediaPath: 'xl/media/image1.png' },
  description: '',
  rotation: 12.5,
  isFlippedHorizontally: true,
  isFlippedVertically: false,
  crop: { left: 0.1, top: 0, right: -0.2, bottom: 0 },
  origin: { sourceId: 'a', pictureId: 'original-0' },
};

const PATCH: WorkbookPatch = {
  sheetOrder: ['a', 'b'],
  sheets: [
    {
      sheetId: 'b',
      creation: { sourceId: 'a', tableNames: { Assets: 'Assets_2' }, overlaySheetId: null },
      name: 'Site (2)',
      cells: [...EDITS, null].map((edit, row) => ({ row, column: 0, edit })),
      rowHeights: [{ key: 0, value: 67.5 }],
      columnWidths: [{ key: 1, value: null }],
      merges: [{ key: 'A1:B2', value: { range: parseRange('A1:B2'), isMerged: false } }],
      pictures: [
        { key: 'added-1', value: PICTURE },
        { key: 'original-0', value: MOVED_PICTURE },
        { key: 'original-2', value: 'deleted' },
      ],
    },
  ],
};

it('restores every field of a patch from JSON', () => {
  expect(workbookPatchSchema.parse(JSON.parse(JSON.stringify(PATCH)))).toEqual(PATCH);
});

it.each([
  {},
  { sheets: [{}] },
  { sheets: [{ sheetId: 'a', cells: [{ row: 0.5, column: 0, edit: null }] }] },
  { sheets: [{ sheetId: 'a', pictures: [{ key: 'added-1', value: { id: 'added-1' } }] }] },
])('rejects %j', (patch) => {
  expect(workbookPatchSchema.safeParse(patch).success).toBe(false);
});
