import { escapeAttribute, escapeXml } from './escape';
import type { XmlElement, XmlNode } from './tree';

/** Undefined stands for an absent attribute. */
type AttributeValue = string | number | undefined;

export const setAttribute = (element: XmlElement, name: string, value: AttributeValue): void => {
  if (value === undefined) delete element.attributes[name];
  else element.attributes[name] = escapeAttribute(String(value));
};

export const setText = (element: XmlElement, text: string): void => {
  element.children = [escapeXml(text)];
};

/** Escapes the values of `attributes`. A string in `children` must already be escaped. */
export const createElement = (
  name: string,
  attributes: Record<string, AttributeValue> = {},
  children: XmlNode[] = [],
): XmlElement => {
  const element = { name, attributes: {}, children };
  for (const [key, value] of Object.entries(attributes)) setAttribute(element, key, value);
  return element;
};
