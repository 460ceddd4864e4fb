import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import { forEachInBatches } from '@/helpers/forEachInBatches';

import { readAttribute, withAttributes } from '../markup/attributes';
import { listElements, withContent } from '../markup/elements';
import type { LoadedSheet } from './loadedSheet';

/** A `col` element. `min` and `max` are one-based and inclusive. */
interface ColumnElement {
  min: number;
  max: number;
  xml: string;
}

const sliceElement = (xml: string, min: number, max: number): ColumnElement[] =>
  min <= max ? [{ min, max, xml: withAttributes(xml, { min, max }) }] : [];

/** Gives each of the ascending `columnNumbers` inside the span of `xml` an element of its own. */
const splitElement = (xml: string, columnNumbers: readonly number[]): ColumnElement[] => {
  const min = Number(readAttribute(xml, 'min'));
  const max = Number(readAttribute(xml, 'max'));
  const innerNumbers = columnNumbers.slice(
    sortedIndex(columnNumbers, min),
    sortedIndex(columnNumbers, max + 1),
  );
  const [firstNumber] = innerNumbers;
  if (firstNumber === undefined) return [{ min, max, xml }];
  return [
    ...sliceElement(xml, min, firstNumber - 1),
    ...innerNumbers.flatMap((number, index) => [
      ...sliceElement(xml, number, number),
      ...sliceElement(xml, number + 1, (innerNumbers[index + 1] ?? max + 1) - 1),
    ]),
  ];
};

/** The elements of all `cols` sections, in order, with one for each of `columnNumbers`. */
const isolateColumns = async (
  { editor }: LoadedSheet,
  columnNumbers: readonly number[],
): Promise<ColumnElement[]> => {
  const elements: ColumnElement[] = [];
  await forEachInBatches(listElements(editor.getSections('cols'), 'col'), (xml) => {
    elements.push(...splitElement(xml, columnNumbers));
  });
  const storedNumbers = new Set(elements.map(({ min }) => min));
  const newElements = columnNumbers
    .filter((number) => !storedNumbers.has(number))
    .flatMap((number) => sliceElement(`<${editor.prefix}col/>`, number, number));
  return sortBy([...elements, ...newElements], 'min');
};

/** A resized column keeps the style, outline level and other attributes of its span. */
export const writeColumns = async (loadedSheet: LoadedSheet): Promise<void> => {
  const { sheet, editor } = loadedSheet;
  const { columnWidths } = sheet.overlay;
  if (columnWidths.size === 0) return;
  const columnNumbers = sortBy([...columnWidths.keys()].map((column) => column + 1));
  const elementXmls = (await isolateColumns(loadedSheet, columnNumbers)).map(({ min, xml }) => {
    const width = columnWidths.get(min - 1);
    if (width === undefined) return xml;
    return withAttributes(xml, { width, bestFit: undefined, customWidth: 1 });
  });
  editor.editSections('cols', () => '');
  editor.upsertSection('cols', () => withContent(`<${editor.prefix}cols/>`, elementXmls.join('')));
};
