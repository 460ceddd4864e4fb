/** String operations on well-formed XML, for the scans that are too large to parse. */
import { decodeXstring, escapeXml, unescapeXml } from './escape';

const SPECIAL_MARKUP_PATTERN = /<!--[^]*?-->|<\?[^]*?\?>|<!\[CDATA\[([^]*?)\]\]>/g;
const TAG_PATTERN = /(?:<[^>]*>)+/g;
const TEXT_PATTERN = />\s*[^<\s]/;
/** White space between tags, unless it is the content of a `t` element. */
const INDENTATION_PATTERN = />\s+<(?!\/(?:[^\s<>:]+:)?t\s*>)/g;

/** Removes comments and processing instructions, and turns CDATA sections into escaped text. */
export const removeSpecialMarkup = (xml: string): string =>
  xml.includes('!') || xml.includes('?')
    ? xml.replace(SPECIAL_MARKUP_PATTERN, (_, text?: string) => escapeXml(text ?? ''))
    : xml;

/** The unescaped text of all the elements in `xml`, joined without a separator. */
export const extractText = (xml: string): string => {
  const plainXml = removeSpecialMarkup(xml);
  const isIndented = xml.includes('\n') || xml.includes('> ');
  const compactXml = isIndented ? plainXml.replace(INDENTATION_PATTERN, '><') : plainXml;
  return decodeXstring(unescapeXml(compactXml.replace(TAG_PATTERN, '')));
};

/** Whether any element in `xml` has text other than white space. */
export const hasText = (xml: string): boolean => TEXT_PATTERN.test(removeSpecialMarkup(xml));

/** Matches the attribute `name` in a start tag, and captures a value that contains no quote. */
export const createAttributePattern = (name: string): RegExp =>
  new RegExp(`\\s${name}\\s*=\\s*["']([^"']*)["']`);
