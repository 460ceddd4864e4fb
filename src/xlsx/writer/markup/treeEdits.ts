import findLastIndex from 'lodash/findLastIndex';

import { getRelationshipId } from '../../relationships';
import { createElement } from '../../xml/edit';
import { getChildElements, getLocalName } from '../../xml/query';
import { buildXml, isElement, parseXml, type XmlElement, type XmlNode } from '../../xml/tree';

export type ElementFactory = typeof createElement;

/** Returns a `createElement` that takes a local name and adds `prefix`. */
export const createElementFactory =
  (prefix: string): ElementFactory =>
  (localName, attributes, children) =>
    createElement(prefix + localName, attributes, children);

const hasAnyLocalName = (node: XmlNode, localNames: readonly string[]): boolean =>
  isElement(node) && localNames.includes(getLocalName(node));

export const removeChildren = (parent: XmlElement, ...localNames: string[]): void => {
  parent.children = parent.children.filter((node) => !hasAnyLocalName(node, localNames));
};

/** Replaces the child of the same local name. `childOrder` lists local names in schema order. */
export const setChild = (
  parent: XmlElement,
  child: XmlElement,
  childOrder: readonly string[],
): void => {
  const localName = getLocalName(child);
  const precedingNames = childOrder.slice(0, childOrder.indexOf(localName));
  removeChildren(parent, localName);
  const index = findLastIndex(parent.children, (node) => hasAnyLocalName(node, precedingNames));
  parent.children.splice(index + 1, 0, child);
};

/** `element` and all the elements inside it. */
export const flattenTree = (element: XmlElement): XmlElement[] => [
  element,
  ...getChildElements(element).flatMap(flattenTree),
];

const pruneReferences = (node: XmlNode, relationshipIds: readonly string[]): XmlNode[] => {
  if (!isElement(node)) return [node];
  if (relationshipIds.includes(getRelationshipId(node) ?? '')) return [];
  const children = node.children.flatMap((child) => pruneReferences(child, relationshipIds));
  const isEmptied = node.children.some(isElement) && !children.some(isElement);
  return isEmptied ? [] : [{ ...node, children }];
};

/** Removes the elements whose `r:id` is in `relationshipIds`, and the containers left empty. */
export const removeReferences = (xml: string, relationshipIds: readonly string[]): string =>
  pruneReferences(parseXml(xml), relationshipIds).map(buildXml).join('');
