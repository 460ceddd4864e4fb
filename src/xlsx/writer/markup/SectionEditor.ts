import findLast from 'lodash/findLast';

import { getLocalName, getPrefix } from '../../xml/query';
import { findSection, type SectionedPart } from '../../xml/sectionedPart';
import type { TextMapper } from './elements';
import { TextEditor } from './TextEditor';

/**
 * Edits the children of a part's root element. A mapper that returns no text removes its
 * section.
 */
export class SectionEditor extends TextEditor {
  readonly part: SectionedPart;
  /** The namespace prefix for new elements, such as `x:`. */
  readonly prefix: string;
  private readonly sectionOrder: readonly string[];

  /** `sectionOrder` lists local names in schema order, up to the last one that can be inserted. */
  constructor(part: SectionedPart, sectionOrder: readonly string[]) {
    super(part.xml);
    this.part = part;
    this.prefix = getPrefix(part.root);
    this.sectionOrder = sectionOrder;
  }

  /** The current text of all the sections named `localName`. */
  getSections(localName: string): string {
    return this.part.root.children
      .filter((section) => getLocalName(section) === localName)
      .map((section) => this.getSpan(section))
      .join('');
  }

  editSections(localName: string, mapXml: TextMapper): void {
    for (const section of this.part.root.children) {
      if (getLocalName(section) === localName) this.editSpan(section, mapXml);
    }
  }

  /**
   * Edits the first section named `localName`. Without one, it edits an empty element and inserts
   * that if it changes. Missing sections must be upserted in schema order, and only once.
   */
  upsertSection(localName: string, mapXml: TextMapper): void {
    const section = findSection(this.part, localName);
    if (section) return this.editSpan(section, mapXml);
    const emptyXml = `<${this.prefix}${localName}/>`;
    const xml = mapXml(emptyXml);
    if (xml && xml !== emptyXml) this.insertXml(this.findInsertionOffset(localName), xml);
  }

  private findInsertionOffset(localName: string): number {
    const { children, contentStart } = this.part.root;
    const precedingNames = this.sectionOrder.slice(0, this.sectionOrder.indexOf(localName));
    const previous = findLast(children, (child) => precedingNames.includes(getLocalName(child)));
    return previous?.end ?? contentStart;
  }
}
