import findLast from 'lodash/findLast';

import type { Services } from '@/services/services';
import { useEditorStore } from '@/stores/editor.store';
import { getActiveSheet } from '@/stores/workbook.store';
import { findCells } from '@/workbook/findCells';
import { getPictureArea, getPictures } from '@/workbook/pictures';
import { type CellPosition, createRange, type Range } from '@/workbook/range';
import { parseRangeReference } from '@/workbook/reference';
import type { Sheet } from '@/workbook/workbook';

import { selectAndReveal } from '../selection/selectAndReveal';
import { commitCellInput } from './cellInput';

/** The column of the photo inserted last, which is the topmost one in the stacking order. */
const findLastPhotoColumn = (sheet: Sheet): number | undefined => {
  const picture = findLast(getPictures(sheet), ({ photo }) => photo !== undefined);
  return picture && getPictureArea(sheet, picture)?.firstColumn;
};

/** Opens Find with `query`. Returns false when rejected typed text keeps it closed. */
export const openFind = (services: Services, query = ''): boolean => {
  if (!commitCellInput(services)) return false;
  useEditorStore.getState().setFindQuery(query);
  return true;
};

export const goToRange = (range: Range): void => {
  useEditorStore.getState().closeFind();
  selectAndReveal([range]);
};

/** Selects the cell of the match's row in the last photo's column, or else the match itself. */
export const goToMatch = ({ row, column }: CellPosition): void =>
  goToRange(createRange({ row, column: findLastPhotoColumn(getActiveSheet()) ?? column }));

/** Goes to the reference that the query spells, or else to its first match, if it has one. */
export const submitFindQuery = async (): Promise<void> => {
  const { findQuery, closeFind } = useEditorStore.getState();
  if (!findQuery?.trim()) return closeFind();
  const range = parseRangeReference(findQuery);
  if (range) return goToRange(range);
  const [match] = await findCells(getActiveSheet(), findQuery, { maxCount: 1 });
  if (match && useEditorStore.getState().findQuery === findQuery) goToMatch(match.position);
};
