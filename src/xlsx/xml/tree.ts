import XMLBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';

import { yieldWhenDue } from '@/helpers/task';
import { MAX_XML_DEPTH, UnsupportedFileError } from '@/workbook/fileErrors';

import { scanChildren } from './scanner';

/** Attribute values and text stay escaped, so that untouched nodes are written back unchanged. */
export interface XmlElement {
  /** With its namespace prefix. Comments and CDATA sections are named `#comment` and `#cdata`. */
  name: string;
  attributes: Record<string, string>;
  children: XmlNode[];
}

/** A string is written verbatim. */
export type XmlNode = XmlElement | string;

/** A node in fast-xml-parser's `preserveOrder` format: `{ [name]: children, ':@': attributes }`. */
type OrderedNode = Record<string, unknown>;

export const CDATA_NAME = '#cdata';
const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const PARSE_BATCH_LENGTH = 16 * 1024;

// The defaults would turn `007` into 7, trim text and reorder siblings.
const LOSSLESS_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  cdataPropName: CDATA_NAME,
  commentPropName: '#comment',
  maxNestedTags: MAX_XML_DEPTH,
};

const parser = new XMLParser({
  ...LOSSLESS_OPTIONS,
  trimValues: false,
  parseTagValue: false,
  parseAttributeValue: false,
  // Skips building a path string for every node.
  jPath: false,
});

const builder = new XMLBuilder({
  ...LOSSLESS_OPTIONS,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

const convertFromOrdered = (node: OrderedNode): XmlNode => {
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? TEXT_KEY;
  if (name === TEXT_KEY) return node[name] as string;
  return {
    name,
    attributes: (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
    children: (node[name] as OrderedNode[]).map(convertFromOrdered),
  };
};

const convertToOrdered = (node: XmlNode): OrderedNode =>
  typeof node === 'string'
    ? { [TEXT_KEY]: node }
    : { [node.name]: node.children.map(convertToOrdered), [ATTRIBUTES_KEY]: node.attributes };

const parseNodes = (xml: string): XmlNode[] => {
  try {
    return (parser.parse(xml) as OrderedNode[]).map(convertFromOrdered);
  } catch (error) {
    throw new UnsupportedFileError('malformed XML', { cause: error });
  }
};

/** False for text, comments, CDATA sections and processing instructions. */
export const isElement = (node: XmlNode): node is XmlElement =>
  typeof node !== 'string' && node.name[0] !== '#' && node.name[0] !== '?';

/** Parses one element that is known to be well-formed, such as a span of a scanned document. */
export const parseXml = (xml: string): XmlElement => {
  const element = parseNodes(xml).find(isElement);
  if (!element) throw new UnsupportedFileError('xml has no element');
  return element;
};

/** Checks and parses a whole part, yielding after every `PARSE_BATCH_LENGTH` characters. */
export const parseXmlDocument = async (xml: string, signal?: AbortSignal): Promise<XmlElement> => {
  const { start, contentStart, contentEnd, end, children } = await scanChildren(xml, signal);
  const parseBatch = (content: string): XmlElement =>
    parseXml(xml.slice(start, contentStart) + content + xml.slice(contentEnd, end));
  const batches: XmlNode[][] = [];
  let batchStart = contentStart;
  for (const child of children) {
    if (child.end - batchStart < PARSE_BATCH_LENGTH) continue;
    batches.push(parseBatch(xml.slice(batchStart, child.start)).children);
    await yieldWhenDue(signal);
    const isLarge = child.end - child.start >= PARSE_BATCH_LENGTH;
    if (isLarge) batches.push([await parseXmlDocument(xml.slice(child.start, child.end), signal)]);
    batchStart = isLarge ? child.end : child.start;
  }
  const root = parseBatch(xml.slice(batchStart, contentEnd));
  return { ...root, children: [...batches, root.children].flat() };
};

export const buildXml = (node: XmlNode): string => builder.build([convertToOrdered(node)]);

/** The text of a whole part, to be encoded as UTF-8. */
export const buildXmlDocument = (root: XmlNode): string => XML_DECLARATION + buildXml(root);
