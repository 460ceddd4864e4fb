import { forEachInBatches } from '@/helpers/forEachInBatches';

import { findChild, getChildElements } from '../../xml/query';
import { findSection } from '../../xml/sectionedPart';
import { buildXml, parseXml, type XmlElement } from '../../xml/tree';
import { withAttributes } from '../markup/attributes';
import { withContent } from '../markup/elements';
import type { SectionEditor } from '../markup/SectionEditor';

/** Equal for records that differ only in attribute order, indentation or empty-element syntax. */
const getRecordKey = (recordXml: string): string =>
  recordXml
    .replace(/<\/[^>]*>|\/?>/g, ' ')
    .split('<')
    .map((tag) => tag.trim().split(/\s+/).sort().join(' '))
    .join('<');

/** One indexed section of the styles part, such as `fonts`. Records are only ever appended. */
export class RecordList {
  private readonly editor: SectionEditor;
  private readonly sectionName: string;
  private readonly defaultRecord: XmlElement;
  private readonly recordXmls: string[];
  private readonly originalCount: number;
  private readonly indexesByKey = new Map<string, number>();
  private readonly excludedIndexes = new Set<number>();

  /**
   * Excel gives the first indexes a fixed meaning: `reservedRecords` fills those that are
   * missing.
   */
  constructor(
    editor: SectionEditor,
    sectionName: string,
    reservedRecords: readonly [XmlElement, ...XmlElement[]],
  ) {
    const spans = findSection(editor.part, sectionName)?.children ?? [];
    this.editor = editor;
    this.sectionName = sectionName;
    this.defaultRecord = reservedRecords[0];
    this.originalCount = spans.length;
    this.recordXmls = [
      ...spans.map((span) => editor.getSpan(span)),
      ...reservedRecords.slice(spans.length).map(buildXml),
    ];
  }

  /** Must resolve before `addRecord` is called. */
  indexRecords(): Promise<void> {
    return forEachInBatches([...this.recordXmls.entries()].reverse(), ([index, xml]) => {
      if (!this.excludedIndexes.has(index)) this.indexesByKey.set(getRecordKey(xml), index);
    });
  }

  /** Appends copies of `record` until `index` is in range. */
  padRecords(index: number, record: XmlElement): void {
    const xml = buildXml(record);
    while (this.recordXmls.length <= index) this.recordXmls.push(xml);
  }

  /** Keeps `addRecord` from returning `index`. */
  excludeRecord(index: number): void {
    this.excludedIndexes.add(index);
  }

  /** Returns a new tree. As on reading, an `index` that is out of range denotes the default. */
  cloneRecord(index: number): XmlElement {
    const xml = this.recordXmls[index] ?? buildXml(this.defaultRecord);
    const element = parseXml(xml);
    // The other branches of an `mc:AlternateContent` depend on its namespace declarations.
    return getChildElements(findChild(element, 'Fallback'))[0] ?? element;
  }

  /** Returns the index of `record`, which it appends unless an equal one exists. */
  addRecord(record: XmlElement): number {
    const xml = buildXml(record);
    const key = getRecordKey(xml);
    const index = this.indexesByKey.get(key) ?? this.recordXmls.push(xml) - 1;
    this.indexesByKey.set(key, index);
    return index;
  }

  writeSection(): void {
    const count = this.recordXmls.length;
    if (count === this.originalCount) return;
    this.editor.upsertSection(this.sectionName, (xml) =>
      withAttributes(withContent(xml, this.recordXmls.join('')), { count }),
    );
  }
}
