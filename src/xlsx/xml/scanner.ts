/**
 * Finds element boundaries without building a tree, many times faster than parsing. It also checks
 * what fast-xml-parser does not: that tags are complete and balanced, and the XML limits.
 */
import { yieldWhenDue } from '@/helpers/task';
import { FileLimitError, MAX_XML_DEPTH, UnsupportedFileError } from '@/workbook/fileErrors';

/** `xml.slice(start, end)` is a whole element. */
export interface XmlSpan {
  start: number;
  end: number;
}

export interface XmlContainer<Child extends XmlSpan = XmlSpan> extends XmlSpan {
  /** With its namespace prefix. */
  name: string;
  /** The offsets between the start and end tags. Both equal `end` for an empty-element tag. */
  contentStart: number;
  contentEnd: number;
  children: Child[];
}

interface Scan {
  xml: string;
  signal?: AbortSignal;
}

type ChildScanner<Child> = (scan: Scan, start: number, depth: number) => Child | Promise<Child>;

const NAME = `([^\\s<>/!?"']+)(?=[\\s/>])`;
const ATTRIBUTES = `[^<>/"']*(?:(?:"[^<"]*"|'[^<']*')[^<>/"']*)*`;
/** The depth of a row that has rich text: `row`, `c`, `is`, `r`, `rPr` and `b`. */
const SHALLOW_DEPTH = 6;
const CHILDREN_PER_YIELD = 64;

/** Capture group `level` is the element's name, which its end tag must repeat. */
const buildElementPattern = (level: number): string => {
  const children = level < SHALLOW_DEPTH ? `(?:${buildElementPattern(level + 1)}[^<]*)*` : '';
  return `<${NAME}${ATTRIBUTES}(?:>[^<]*${children}</\\${level}>|/>)`;
};

const SHALLOW_ELEMENT_PATTERN = new RegExp(buildElementPattern(1), 'y');
const START_TAG_PATTERN = new RegExp(`<${NAME}${ATTRIBUTES}(/?)>`, 'y');
const END_TAG_PATTERN = new RegExp(`</${NAME}\\s*>`, 'y');
const SKIPPED_MARKUP = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];

const createSyntaxError = (expected: string, offset: number): Error =>
  new UnsupportedFileError(`malformed XML: expected ${expected} at offset ${offset}`);

const skipMarkup = (xml: string, start: number): number => {
  if (xml.startsWith('<!DOCTYPE', start)) {
    throw new FileLimitError('xmlDoctype', `XML has a DOCTYPE at offset ${start}`);
  }
  const markup = SKIPPED_MARKUP.find(({ opening }) => xml.startsWith(opening, start));
  const end = markup ? xml.indexOf(markup.closing, start + markup.opening.length) : -1;
  if (end < 0) throw createSyntaxError('a complete comment, CDATA section or instruction', start);
  return end;
};

/** The offset of the next start or end tag, or `xml.length` when there is none. */
const findNextTag = (xml: string, offset: number): number => {
  let start = xml.indexOf('<', offset);
  while (start >= 0 && (xml[start + 1] === '!' || xml[start + 1] === '?')) {
    start = xml.indexOf('<', skipMarkup(xml, start));
  }
  return start < 0 ? xml.length : start;
};

const scanStartTag = (xml: string, start: number) => {
  START_TAG_PATTERN.lastIndex = start;
  const [, name, slash] = START_TAG_PATTERN.exec(xml) ?? [];
  if (!name) throw createSyntaxError('a tag', start);
  return { name, isEmpty: slash === '/', end: START_TAG_PATTERN.lastIndex };
};

const skipEndTag = (xml: string, start: number, name: string): number => {
  END_TAG_PATTERN.lastIndex = start;
  if (END_TAG_PATTERN.exec(xml)?.[1] !== name) throw createSyntaxError(`</${name}>`, start);
  return END_TAG_PATTERN.lastIndex;
};

const scanContainer = async <Child extends XmlSpan>(
  scan: Scan,
  start: number,
  depth: number,
  scanChild: ChildScanner<Child>,
): Promise<XmlContainer<Child>> => {
  if (depth > MAX_XML_DEPTH) {
    throw new FileLimitError('xmlDepth', `depth ${depth} exceeds MAX_XML_DEPTH ${MAX_XML_DEPTH}`);
  }
  const { xml, signal } = scan;
  const { name, isEmpty, end } = scanStartTag(xml, start);
  const children: Child[] = [];
  const container = { name, start, contentStart: end, contentEnd: end, end, children };
  if (isEmpty) return container;
  let offset = findNextTag(xml, end);
  while (xml[offset + 1] !== '/') {
    const result = scanChild(scan, offset, depth + 1);
    const child = 'end' in result ? result : await result;
    if (children.push(child) % CHILDREN_PER_YIELD === 0) await yieldWhenDue(signal);
    offset = findNextTag(xml, child.end);
  }
  return { ...container, contentEnd: offset, end: skipEndTag(xml, offset, name) };
};

/** Matches a typical element in one step. Returns null when it must be scanned tag by tag. */
const matchShallowElement = (xml: string, start: number, depth: number): XmlSpan | null => {
  if (depth + SHALLOW_DEPTH > MAX_XML_DEPTH) return null;
  SHALLOW_ELEMENT_PATTERN.lastIndex = start;
  try {
    const isMatch = SHALLOW_ELEMENT_PATTERN.test(xml);
    return isMatch ? { start, end: SHALLOW_ELEMENT_PATTERN.lastIndex } : null;
  } catch {
    // The element has enough descendants to overflow the backtracking stack.
    return null;
  }
};

const scanSection = (scan: Scan, start: number, depth: number): Promise<XmlContainer> =>
  scanContainer(scan, start, depth, scanSpan);

const scanSpan: ChildScanner<XmlSpan> = (scan, start, depth) =>
  matchShallowElement(scan.xml, start, depth) ?? scanSection(scan, start, depth);

const scanDocument = async <Child extends XmlSpan>(
  scan: Scan,
  scanChild: ChildScanner<Child>,
): Promise<XmlContainer<Child>> => {
  const root = await scanContainer(scan, findNextTag(scan.xml, 0), 1, scanChild);
  const nextTagOffset = findNextTag(scan.xml, root.end);
  if (nextTagOffset < scan.xml.length) throw createSyntaxError('no further tag', nextTagOffset);
  return root;
};

/** Checks a whole document, and locates its root element and the root's children. */
export const scanChildren = (xml: string, signal?: AbortSignal): Promise<XmlContainer> =>
  scanDocument({ xml, signal }, scanSpan);

/** As `scanChildren`, and also locates the children of each section (a child of the root). */
export const scanSections = (
  xml: string,
  signal?: AbortSignal,
): Promise<XmlContainer<XmlContainer>> => scanDocument({ xml, signal }, scanSection);
