import type { TextRun } from '@/workbook/cell';
import type { Font } from '@/workbook/style';

import { encodeXstring, escapeXml } from '../../xml/escape';
import type { XmlElement } from '../../xml/tree';
import type { ElementFactory } from '../markup/treeEdits';
import { formatColor } from '../styles/records';

const createText = (create: ElementFactory, text: string): XmlElement =>
  create('t', { 'xml:space': 'preserve' }, [escapeXml(encodeXstring(text))]);

const createRunProperties = (create: ElementFactory, font: Font): XmlElement => {
  const flags = { b: font.bold, i: font.italic, strike: font.strike, u: font.underline };
  return create('rPr', {}, [
    ...Object.entries(flags).flatMap(([localName, isSet]) => (isSet ? create(localName) : [])),
    create('sz', { val: font.size }),
    create('color', formatColor(font.color)),
    create('rFont', { val: font.name }),
  ]);
};

const createRun = (create: ElementFactory, { text, font }: TextRun): XmlElement =>
  create('r', {}, [...(font ? [createRunProperties(create, font)] : []), createText(create, text)]);

export const createInlineString = (
  create: ElementFactory,
  text: string,
  runs: readonly TextRun[] | undefined,
): XmlElement =>
  create('is', {}, runs ? runs.map((run) => createRun(create, run)) : [createText(create, text)]);
