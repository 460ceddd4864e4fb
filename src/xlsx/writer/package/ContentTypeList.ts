import { findDefault, findOverride, getContentType } from '../../contentTypes';
import { getPartExtension, getPartKey } from '../../partPaths';
import { setAttribute } from '../../xml/edit';
import { getAttribute, getChildElements, getPrefix } from '../../xml/query';
import { buildXmlDocument, type XmlElement } from '../../xml/tree';
import { createElementFactory } from '../markup/treeEdits';

/** Extensions that denote one content type, and may therefore get a `Default` element. */
const UNAMBIGUOUS_EXTENSIONS = ['jpeg', 'rels'];

/** The editable content types part. */
export class ContentTypeList {
  isChanged = false;
  private readonly root: XmlElement;

  constructor(root: XmlElement) {
    this.root = root;
  }

  getType(partPath: string): string | undefined {
    return getContentType(this.root, partPath);
  }

  setType(partPath: string, contentType: string): void {
    if (this.getType(partPath) === contentType) return;
    const element = findOverride(this.root, partPath) ?? this.addElement(partPath);
    setAttribute(element, 'ContentType', contentType);
    this.isChanged = true;
  }

  removeOverrides(partPaths: readonly string[]): void {
    const keys = new Set(partPaths.map(getPartKey));
    const elements = getChildElements(this.root);
    this.root.children = elements.filter(
      (element) => !keys.has(getPartKey(getAttribute(element, 'PartName') ?? '')),
    );
    this.isChanged ||= this.root.children.length < elements.length;
  }

  buildXml(): string {
    return buildXmlDocument(this.root);
  }

  private addElement(partPath: string): XmlElement {
    const create = createElementFactory(getPrefix(this.root));
    const extension = getPartExtension(partPath);
    if (UNAMBIGUOUS_EXTENSIONS.includes(extension) && !findDefault(this.root, partPath)) {
      const defaultElement = create('Default', { Extension: extension });
      this.root.children.unshift(defaultElement);
      return defaultElement;
    }
    const override = create('Override', { PartName: `/${partPath}` });
    this.root.children.push(override);
    return override;
  }
}
