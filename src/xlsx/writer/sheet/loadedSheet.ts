import type { Sheet } from '@/workbook/workbook';

import type { XlsxCellSource } from '../../sheet/cellSource';
import type { SectionEditor } from '../markup/SectionEditor';
import type { SheetPart } from './SheetPart';

/** A worksheet whose cells or pictures are about to be written. */
export interface LoadedSheet {
  sheet: Sheet;
  path: string;
  cellSource: XlsxCellSource;
  editor: SectionEditor;
}

export const hasEdits = ({ overlay }: Sheet): boolean =>
  Object.values({ ...overlay }).some(({ size }) => size > 0);

export const loadSheet = async (sheetPart: SheetPart): Promise<LoadedSheet> => {
  const { sheet, source, path } = sheetPart;
  await source.load();
  const editor = await sheetPart.openEditor();
  if (!editor || !source.cellSource) throw new Error(`part ${path} is not readable`);
  return { sheet, path, cellSource: source.cellSource, editor };
};
