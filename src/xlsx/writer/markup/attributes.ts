import { escapeAttribute, unescapeXml } from '../../xml/escape';
import { listStartTags, parseOpening, replaceStartTags, type TextMapper } from './elements';

const ATTRIBUTE_PATTERN = /\s+([^\s=]+)\s*=\s*("[^"]*"|'[^']*')/g;

const unquoteValue = (quotedValue: string): string => unescapeXml(quotedValue.slice(1, -1));

const formatAttribute = (name: string, value: string | number | undefined): string =>
  value === undefined ? '' : ` ${name}="${escapeAttribute(String(value))}"`;

/** Reads an attribute of the start tag at the beginning of `elementXml`. */
export const readAttribute = (elementXml: string, name: string): string | undefined => {
  for (const match of parseOpening(elementXml).opening.matchAll(ATTRIBUTE_PATTERN)) {
    if (match[1] === name) return unquoteValue(match[2] ?? '');
  }
  return undefined;
};

/** Reads attribute `name` of each element of `localNames` that has it. */
export const listAttributeValues = (xml: string, localNames: string, name: string): string[] =>
  listStartTags(xml, localNames).flatMap((tag) => readAttribute(tag, name) ?? []);

/** Sets attributes of the start tag at the beginning of `elementXml`. Undefined removes one. */
export const withAttributes = (
  elementXml: string,
  values: Record<string, string | number | undefined>,
): string => {
  const { opening } = parseOpening(elementXml);
  const missingNames = new Set(Object.keys(values));
  let editedOpening = opening.replace(ATTRIBUTE_PATTERN, (attribute, name: string) =>
    missingNames.delete(name) ? formatAttribute(name, values[name]) : attribute,
  );
  for (const name of missingNames) editedOpening += formatAttribute(name, values[name]);
  return editedOpening + elementXml.slice(opening.length);
};

/** Maps the unescaped value of each attribute of `localNames` whose name matches `namePattern`. */
export const replaceAttributeValues = (
  xml: string,
  localNames: string,
  namePattern: RegExp,
  mapValue: TextMapper,
): string => {
  const mapAttribute = (attribute: string, name: string, quotedValue: string): string => {
    if (!namePattern.test(name)) return attribute;
    const value = unquoteValue(quotedValue);
    const mappedValue = mapValue(value);
    return mappedValue === value ? attribute : formatAttribute(name, mappedValue);
  };
  return replaceStartTags(xml, localNames, (tag) => tag.replace(ATTRIBUTE_PATTERN, mapAttribute));
};
