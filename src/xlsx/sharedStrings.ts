import { foldText } from '@/helpers/foldText';
import { forEachInBatches } from '@/helpers/forEachInBatches';
import type { TaskOptions } from '@/helpers/task';
import { type CellContent, EMPTY_CONTENT } from '@/workbook/cell';

import { listRelatedPaths, type Relationship } from './relationships';
import { parseRichText } from './richText';
import type { StyleSheet } from './styles/styleSheet';
import { decodeXstring, unescapeXml } from './xml/escape';
import { createAttributePattern, extractText, hasText } from './xml/markup';
import { scanChildren, type XmlContainer, type XmlSpan } from './xml/scanner';
import { parseSpan } from './xml/sectionedPart';
import type { ZipPackage } from './zip/zipPackage';

const UNIQUE_COUNT_PATTERN = createAttributePattern('uniqueCount');
/** A string that needs no parser: it has no runs, and no carriage return to normalize. */
const PLAIN_STRING_PATTERN = /^<si><t(?: xml:space="preserve")?>([^<\r]*)<\/t><\/si>$/;

/** The shared string table. A string is parsed when a cell first needs it. */
export class SharedStrings {
  readonly count: number;
  /** True when the table is empty, or has fewer strings than it declares. */
  readonly mayBeIncomplete: boolean;
  private readonly xml: string;
  private readonly spans: readonly XmlSpan[];
  private readonly styles: StyleSheet;
  private readonly contents = new Map<number, CellContent>();

  constructor(xml: string, root: XmlContainer, styles: StyleSheet) {
    const declaredCount = UNIQUE_COUNT_PATTERN.exec(xml.slice(root.start, root.contentStart))?.[1];
    this.count = root.children.length;
    this.mayBeIncomplete = this.count === 0 || this.count < Number(declaredCount);
    this.xml = xml;
    this.spans = root.children;
    this.styles = styles;
  }

  getContent(index: number): CellContent {
    const span = this.spans[index];
    if (!span) return EMPTY_CONTENT;
    const content = this.contents.get(index) ?? this.parseString(span, index);
    this.contents.set(index, content);
    return content;
  }

  /** Answers without parsing the string. */
  isBlankString(index: number): boolean {
    const span = this.spans[index];
    return !span || !hasText(this.xml.slice(span.start, span.end));
  }

  /** The indexes of the strings that contain `foldedQuery`, in their text or phonetic text. */
  async findIndexes(foldedQuery: string, signal?: AbortSignal): Promise<Set<number>> {
    const indexes = new Set<number>();
    const visitSpan = ({ start, end }: XmlSpan, index: number): void => {
      const foldedText = foldText(extractText(this.xml.slice(start, end)));
      if (foldedText.includes(foldedQuery)) indexes.add(index);
    };
    await forEachInBatches(this.spans, visitSpan, { signal });
    return indexes;
  }

  private parseString(span: XmlSpan, sharedStringIndex: number): CellContent {
    const text = PLAIN_STRING_PATTERN.exec(this.xml.slice(span.start, span.end))?.[1];
    if (text !== undefined) return { value: decodeXstring(unescapeXml(text)), sharedStringIndex };
    return { ...parseRichText(parseSpan(this.xml, span), this.styles), sharedStringIndex };
  }
}

/** `relationships` are those of the workbook part. The table is optional. */
export const readSharedStrings = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
  styles: StyleSheet,
  options: TaskOptions,
): Promise<SharedStrings> => {
  const [path] = listRelatedPaths(relationships, 'sharedStrings');
  // Some producers write a part of zero bytes for a workbook without strings.
  const xml = (path && (await zipPackage.readText(path, options))) || '<sst/>';
  return new SharedStrings(xml, await scanChildren(xml, options.signal), styles);
};
