import { getCellColumn, REFERENCE_PATTERN } from '../../sheet/rowMarkup';
import { removeSpecialMarkup } from '../../xml/markup';
import { getContent, replaceElements, withContent } from '../markup/elements';

/** The text of a `row` element, taken apart. */
interface SplitRow {
  /** The row without its cells. */
  emptyRowXml: string;
  /** The text of each `c` element, by column index. */
  cells: Map<number, string>;
}

/** Maps the text of each cell of a row. */
export const replaceCells = (
  rowXml: string,
  mapCell: (cellXml: string, column: number) => string,
): string => {
  let column = -1;
  return replaceElements(removeSpecialMarkup(rowXml), 'c', (cellXml) => {
    const reference = REFERENCE_PATTERN.exec(cellXml.slice(0, cellXml.indexOf('>')))?.[1];
    column = getCellColumn(reference, column);
    return mapCell(cellXml, column);
  });
};

/**
 * `rowXmls` has several elements when the file repeats a row. As on reading, the last cell
 * wins.
 */
export const splitRow = (rowXmls: readonly string[]): SplitRow => {
  const cells = new Map<number, string>();
  const takeCell = (cellXml: string, column: number): string => {
    cells.set(column, cellXml);
    return '';
  };
  const emptyRowXmls = rowXmls.map((rowXml) => replaceCells(rowXml, takeCell));
  return { emptyRowXml: emptyRowXmls.at(-1) ?? '', cells };
};

export const joinRow = ({ emptyRowXml, cells }: SplitRow): string => {
  const columns = [...cells.keys()].sort((first, second) => first - second);
  const cellsXml = columns.map((column) => cells.get(column)).join('');
  return withContent(emptyRowXml, cellsXml + getContent(emptyRowXml).trim());
};
