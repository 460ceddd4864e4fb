/**
 * Edits of XML text that leave every other character as it is. They are many times faster than
 * parsing, and also work on VML, which is often not well-formed. `localNames` is a regular
 * expression such as `v|is`, and must not match an element that can contain itself.
 */
import memoize from 'lodash/memoize';

import { escapeXml, unescapeXml } from '../../xml/escape';
import { removeSpecialMarkup } from '../../xml/markup';

const PREFIX = '(?:[\\w.-]+:)?';
const ATTRIBUTES = `(?=[\\s/>])[^>/"']*(?:(?:"[^"]*"|'[^']*')[^>/"']*)*`;
const OPENING_PATTERN = new RegExp(`^<([^\\s/>]+)${ATTRIBUTES}`);

const getStartTagPattern = memoize(
  (localNames: string) => new RegExp(`<${PREFIX}(?:${localNames})${ATTRIBUTES}/?>`, 'g'),
);

const getElementPattern = memoize(
  (localNames: string) =>
    new RegExp(`<(${PREFIX}(?:${localNames}))${ATTRIBUTES}(?:/>|>[^]*?</\\1\\s*>)`, 'g'),
);

export type TextMapper = (text: string) => string;

export const listStartTags = (xml: string, localNames: string): string[] =>
  xml.match(getStartTagPattern(localNames)) ?? [];

export const replaceStartTags = (xml: string, localNames: string, mapTag: TextMapper): string =>
  xml.replace(getStartTagPattern(localNames), (tag) => mapTag(tag));

export const listElements = (xml: string, localNames: string): string[] =>
  xml.match(getElementPattern(localNames)) ?? [];

export const replaceElements = (xml: string, localNames: string, mapElement: TextMapper): string =>
  xml.replace(getElementPattern(localNames), (elementXml) => mapElement(elementXml));

export const removeElements = (xml: string, localNames: string): string =>
  xml.replace(getElementPattern(localNames), '');

/** `opening` is the start tag of `elementXml` without its closing `>` or `/>`. */
export const parseOpening = (elementXml: string): { opening: string; name: string } => {
  const [opening, name] = OPENING_PATTERN.exec(elementXml) ?? [];
  if (!opening || !name) throw new Error(`elementXml ${elementXml.slice(0, 40)} has no start tag`);
  return { opening, name };
};

/** The XML between the start and end tags. */
export const getContent = (elementXml: string): string =>
  elementXml.slice(parseOpening(elementXml).opening.length + 1, elementXml.lastIndexOf('<'));

export const withContent = (elementXml: string, contentXml: string): string => {
  const { opening, name } = parseOpening(elementXml);
  return contentXml ? `${opening}>${contentXml}</${name}>` : `${opening}/>`;
};

/** `mapText` receives and returns unescaped text. */
export const replaceTexts = (xml: string, localNames: string, mapText: TextMapper): string =>
  replaceElements(xml, localNames, (elementXml) => {
    const contentXml = removeSpecialMarkup(getContent(elementXml));
    const hasChildren = contentXml.includes('<');
    if (hasChildren) return withContent(elementXml, replaceTexts(contentXml, localNames, mapText));
    const text = unescapeXml(contentXml);
    const mappedText = mapText(text);
    return mappedText === text ? elementXml : withContent(elementXml, escapeXml(mappedText));
  });
