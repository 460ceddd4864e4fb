import type { TextRun } from '@/workbook/cell';

import { encodeXstring, escapeXml } from '../../xml/escape';
import type { XmlElement } from '../../xml/tree';
import type { ElementFactory } from '../markup/treeEdits';
import { formatColor } from '../styles/records';

const createText = (create: ElementFactory, text: string): XmlElement =>
  create('t', { 'xml:space': 'preserve' }, [escapeXml(encodeXstring(text))]);

const createRunProperties = (
  create: ElementFactory,
  { font, verticalAlignment }: TextRun,
): XmlElement[] => {
  if (!font) return [];
  const flags = { b: font.bold, i: font.italic, strike: font.strike, u: font.underline };
  const properties = [
    ...Object.entries(flags).flatMap(([localName, isSet]) => (isSet ? create(localName) : [])),
    ...(verticalAlignment ? [create('vertAlign', { val: verticalAlignment })] : []),
    create('sz', { val: font.size }),
    create('color', formatColor(font.color)),
    create('rFont', { val: font.name }),
  ];
  return [create('rPr', {}, properties)];
};

const createRun = (create: ElementFactory, run: TextRun): XmlElement =>
  create('r', {}, [...createRunProperties(create, run), createText(create, run.text)]);

export const createInlineString = (
  create: ElementFactory,
  text: string,
  runs: readonly TextRun[] | undefined,
): XmlElement =>
  create('is', {}, runs ? runs.map((run) => createRun(create, run)) : [createText(create, text)]);
