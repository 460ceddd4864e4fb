import type { TextRun } from '@/workbook/cell';

import { parseFont } from './styles/fonts';
import type { StyleSheet } from './styles/styleSheet';
import { decodeXstring } from './xml/escape';
import {
  findChild,
  findChildren,
  getEnumAttribute,
  getText,
  type OptionalElement,
} from './xml/query';

interface RichText {
  value: string;
  /** Absent when no run has a font of its own. */
  runs?: TextRun[];
}

const parseRun = (run: OptionalElement, { palette, defaultFont }: StyleSheet): TextRun => {
  const properties = findChild(run, 'rPr');
  const verticalAlignment = getEnumAttribute(findChild(properties, 'vertAlign'), 'val', [
    'superscript',
    'subscript',
  ]);
  return {
    text: decodeXstring(findChildren(run, 't').map(getText).join('')),
    font: properties ? parseFont(properties, palette, defaultFont) : null,
    ...(verticalAlignment && { verticalAlignment }),
  };
};

/** Reads a CT_Rst: a shared string, an inline string or a comment. Phonetic runs are left out. */
export const parseRichText = (element: OptionalElement, styles: StyleSheet): RichText => {
  const runs = [element, ...findChildren(element, 'r')]
    .map((run) => parseRun(run, styles))
    .filter(({ text }) => text !== '');
  const value = runs.map(({ text }) => text).join('');
  return runs.some(({ font }) => font) ? { value, runs } : { value };
};
