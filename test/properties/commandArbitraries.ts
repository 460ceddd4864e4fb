import fc from 'fast-check';

import { copyCells } from '@/workbook/clipboard';
import { applyBorders } from '@/workbook/commands/applyBorders';
import { clearCells } from '@/workbook/commands/clearCells';
import { deletePicture, replacePictureMedia, resizePicture } from '@/workbook/commands/editPicture';
import { formatCells } from '@/workbook/commands/formatCells';
import { insertPhotos } from '@/workbook/commands/insertPhotos';
import { toggleMerge } from '@/workbook/commands/mergeCells';
import { pasteCells } from '@/workbook/commands/pasteCells';
import { resizeCells } from '@/workbook/commands/resizeCells';
import { setCellValue } from '@/workbook/commands/setCellValue';
import { copySheet, deleteSheet, moveSheet, renameSheet } from '@/workbook/commands/sheets';
import type { PhotoSize } from '@/workbook/drawing';
import type { UndoEntry } from '@/workbook/history';
import { getCellArea } from '@/workbook/merges';
import { getPictures } from '@/workbook/pictures';
import { createRange, getFirstCell, type Range } from '@/workbook/range';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { PHOTO_FILE } from '../commands';

interface CommandTarget {
  workbook: Workbook;
  sheet: Sheet;
  /** The selection, grown to whole merged areas. */
  range: Range;
}

/** Returns undefined when the sheet has nothing for the command to act on. */
type Command = (target: CommandTarget) => UndoEntry | undefined;

/** `name` and `parameters` are there to be printed in a counterexample. */
const defineCommand = <Parameters>(
  name: string,
  arbitrary: fc.Arbitrary<Parameters>,
  createEntry: (target: CommandTarget, parameters: Parameters) => UndoEntry | undefined,
): fc.Arbitrary<{ name: string; parameters: unknown; createEntry: Command }> =>
  arbitrary.map((parameters) => ({
    name,
    parameters,
    createEntry: (target) => createEntry(target, parameters),
  }));

const definePictureCommand = <Parameters>(
  name: string,
  arbitrary: fc.Arbitrary<Parameters>,
  createEntry: (target: CommandTarget, pictureId: string, parameters: Parameters) => UndoEntry,
) =>
  defineCommand(name, fc.tuple(fc.nat(9), arbitrary), (target, [index, parameters]) => {
    const pictures = getPictures(target.sheet);
    const picture = pictures[index % pictures.length];
    return picture && createEntry(target, picture.id, parameters);
  });

const ranges = fc
  .tuple(fc.nat(9), fc.nat(5), fc.nat(2), fc.nat(2))
  .map(([row, column, height, width]) =>
    createRange({ row, column }, { row: row + height, column: column + width }),
  );
const specialTexts = fc.string({
  unit: fc.constantFrom('📷', '&', '<', '"', ' ', '\r', '\n', '\u0001', '_x000D_', '_', 'a'),
});
const values = fc.oneof(
  specialTexts,
  fc.string({ unit: 'binary' }),
  fc.integer(),
  fc.constant(0.1),
  fc.boolean(),
);
const colors = fc.constantFrom('#FFFF00', '#1F4E79');
const styles = fc.record(
  { bold: fc.boolean(), wrap: fc.boolean(), fontColor: colors, fillColor: fc.option(colors) },
  { requiredKeys: [] },
);
const borders = fc.tuple(
  fc.constantFrom('top', 'bottom', 'left', 'right', 'outer', 'inner', 'all', 'none'),
  fc.constantFrom('thin', 'thick'),
);
const lengths = fc.integer({ min: 10, max: 300 });
const cellSizes = fc.record({ width: lengths, height: lengths }, { requiredKeys: [] });
const photoSizes: fc.Arbitrary<PhotoSize> = fc.oneof(
  fc.record({ sizeMode: fc.constantFrom('fill', 'ratio', 'original') }),
  fc.record({ sizeMode: fc.constant('custom'), customWidth: lengths, customHeight: lengths }),
);
const photoFiles = fc
  .constantFrom('a', 'b', 'c')
  .map((contentHash) => ({ ...PHOTO_FILE, contentHash }));
const sheetNames = fc.constantFrom('Site', 'Totals', "Jo's R&D", 'A1', '8 Jan', '現場');
const noParameters = fc.constant(null);

const commands = fc.oneof(
  defineCommand('type', values, ({ sheet, range }, value) =>
    setCellValue(sheet, getFirstCell(range), value),
  ),
  defineCommand('format', styles, ({ sheet, range }, style) => formatCells(sheet, [range], style)),
  defineCommand('border', borders, ({ sheet, range }, border) =>
    applyBorders(sheet, [range], ...border),
  ),
  defineCommand('clear', noParameters, ({ sheet, range }) => clearCells(sheet, [range])),
  defineCommand('merge', noParameters, ({ sheet, range }) => toggleMerge(sheet, [range])),
  defineCommand('resize', cellSizes, ({ sheet, range }, size) => resizeCells(sheet, [range], size)),
  defineCommand(
    'paste',
    fc.tuple(fc.nat(2), ranges),
    ({ workbook, sheet, range }, [index, source]) =>
      pasteCells(sheet, [range], copyCells(workbook.sheets[index] ?? sheet, source)),
  ),
  defineCommand(
    'insert photo',
    fc.tuple(photoFiles, photoSizes),
    ({ workbook, sheet, range }, [file, size]) => {
      const targetRange = getCellArea(sheet, getFirstCell(range));
      return insertPhotos(workbook, sheet, [{ targetRange, file, description: 'Gate & kerb' }], {
        size,
      });
    },
  ),
  definePictureCommand('rotate photo', photoFiles, ({ workbook, sheet }, id, file) =>
    replacePictureMedia(workbook, sheet, id, file),
  ),
  definePictureCommand('resize photo', photoSizes, ({ sheet }, id, size) =>
    resizePicture(sheet, id, { size, pixelWidth: 40, pixelHeight: 30 }),
  ),
  definePictureCommand('delete photo', noParameters, ({ sheet }, id) => deletePicture(sheet, id)),
  defineCommand('copy sheet', fc.boolean(), ({ workbook, sheet }, withoutPhotos) =>
    copySheet(workbook, sheet.id, { withoutPhotos }),
  ),
  defineCommand('move sheet', fc.constantFrom('left', 'right'), ({ workbook, sheet }, direction) =>
    moveSheet(workbook, sheet.id, direction),
  ),
  defineCommand('rename sheet', sheetNames, ({ workbook, sheet }, name) =>
    renameSheet(workbook, sheet.id, name),
  ),
  defineCommand('delete sheet', noParameters, ({ workbook, sheet }) =>
    deleteSheet(workbook, sheet.id),
  ),
);

export interface Invocation {
  sheetIndex: number;
  range: Range;
  command: { createEntry: Command };
}

export const commandSequences: fc.Arbitrary<Invocation[]> = fc.array(
  fc.record({ sheetIndex: fc.nat(3), range: ranges, command: commands }),
  { minLength: 1, maxLength: 25, size: 'max' },
);
