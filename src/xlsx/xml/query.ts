/** Elements are matched by local name, because producers choose their own namespace prefixes. */
import { decodeXstring, unescapeXml } from './escape';
import { CDATA_NAME, isElement, type XmlElement, type XmlNode } from './tree';

/** Every query accepts a missing element, so that optional elements need no checks. */
export type OptionalElement = XmlElement | undefined;

export const getLocalName = ({ name }: { name: string }): string =>
  name.slice(name.indexOf(':') + 1);

/** Returns `x:` for `x:row`, and an empty string for `row`. */
export const getPrefix = ({ name }: { name: string }): string =>
  name.slice(0, name.indexOf(':') + 1);

export const getChildElements = (parent: OptionalElement): XmlElement[] =>
  parent?.children.filter(isElement) ?? [];

const hasLocalName = (node: XmlNode, localName: string): node is XmlElement =>
  typeof node !== 'string' && getLocalName(node) === localName;

export const findChildren = (parent: OptionalElement, localName: string): XmlElement[] =>
  parent?.children.filter((node) => hasLocalName(node, localName)) ?? [];

/** Follows a path of local names, taking the first match at each level. */
export const findChild = (parent: OptionalElement, ...localNames: string[]): OptionalElement =>
  localNames.reduce(
    (element, localName) => element?.children.find((node) => hasLocalName(node, localName)),
    parent,
  );

/** In document order. It does not look inside a match. */
export const findDescendants = (parent: OptionalElement, localName: string): XmlElement[] =>
  getChildElements(parent).flatMap((child) =>
    getLocalName(child) === localName ? [child] : findDescendants(child, localName),
  );

export const getAttribute = (element: OptionalElement, name: string): string | undefined => {
  const value = element?.attributes[name];
  return value && unescapeXml(value);
};

/** Reads an attribute of type ST_Xstring, such as a name. A missing one is an empty string. */
export const getXstringAttribute = (element: OptionalElement, name: string): string =>
  decodeXstring(getAttribute(element, name) ?? '');

/** Returns undefined for text that is missing, blank or not a finite number. */
export const parseNumber = (text: string | undefined): number | undefined => {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : undefined;
};

export const getNumberAttribute = (element: OptionalElement, name: string): number | undefined =>
  parseNumber(getAttribute(element, name));

export const parseBoolean = (text: string): boolean => /^\s*(?:1|true|on)\s*$/i.test(text);

export const getBooleanAttribute = (
  element: OptionalElement,
  name: string,
  defaultValue = false,
): boolean => {
  const value = getAttribute(element, name);
  return value ? parseBoolean(value) : defaultValue;
};

const getNodeText = (node: XmlNode): string => {
  if (typeof node === 'string') return unescapeXml(node);
  const [content] = node.children;
  return node.name === CDATA_NAME && typeof content === 'string' ? content : '';
};

/** The unescaped text directly inside `element`. */
export const getText = (element: OptionalElement): string =>
  element?.children.map(getNodeText).join('') ?? '';

/**
 * Keeps the `elements` that have one of `localNames`. An `mc:AlternateContent` contributes those of
 * its first branch that has any.
 */
export const selectSupportedElements = (
  elements: readonly XmlElement[],
  localNames: readonly string[],
): XmlElement[] =>
  elements.flatMap((element) => {
    const localName = getLocalName(element);
    if (localName !== 'AlternateContent') return localNames.includes(localName) ? [element] : [];
    const branches = getChildElements(element).map((branch) =>
      selectSupportedElements(getChildElements(branch), localNames),
    );
    return branches.find((branch) => branch.length > 0) ?? [];
  });

/** Returns the attribute when it is one of `values`. */
export const getEnumAttribute = <Value extends string>(
  element: OptionalElement,
  name: string,
  values: readonly Value[],
): Value | undefined => values.find((value) => value === element?.attributes[name]);
