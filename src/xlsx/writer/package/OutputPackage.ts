import { skipIfUnreadable } from '@/workbook/fileErrors';

import { CONTENT_TYPES_PATH } from '../../contentTypes';
import { getRelationshipsPath } from '../../partPaths';
import type { OutputPart } from '../../zip/writePackage';
import type { ZipPackage } from '../../zip/zipPackage';
import type { TextMapper } from '../markup/elements';
import { TextEditor } from '../markup/TextEditor';
import { ContentTypeList } from './ContentTypeList';
import { PathAllocator } from './PathAllocator';
import { readRelationshipList, RelationshipList } from './RelationshipList';
import { encodeTextPart } from './textPart';

type PendingPart = OutputPart | { kind: 'text'; text: string };

const RELATIONSHIPS_CONTENT_TYPE = 'application/vnd.openxmlformats-package.relationships+xml';

export const listOriginalParts = ({ partPaths }: ZipPackage): OutputPart[] =>
  partPaths.map((path) => ({ kind: 'copied', path, sourcePath: path }));

/** The package that one save writes. A part keeps its compressed bytes unless it is changed. */
export class OutputPackage {
  readonly pathAllocator = new PathAllocator();
  private readonly source: ZipPackage;
  private readonly contentTypes: ContentTypeList;
  private readonly parts: Map<string, PendingPart>;
  private readonly editors = new Map<string, TextEditor>();
  private readonly relationshipLists = new Map<string, RelationshipList>();

  constructor(source: ZipPackage, contentTypes: ContentTypeList) {
    this.source = source;
    this.contentTypes = contentTypes;
    this.parts = new Map(listOriginalParts(source).map((part) => [part.path, part]));
    this.pathAllocator.excludePaths(source.partPaths);
  }

  get partPaths(): string[] {
    return [...this.parts.keys()];
  }

  /** The targets of all removed relationships. */
  get releasedPaths(): string[] {
    return [...this.relationshipLists.values()].flatMap((list) => list.releasedPaths);
  }

  addPart(part: OutputPart, contentType: string | undefined): void {
    this.parts.set(part.path, part);
    if (contentType) this.contentTypes.setType(part.path, contentType);
  }

  addTextPart(path: string, contentType: string, text: string): void {
    this.setText(path, text);
    this.contentTypes.setType(path, contentType);
  }

  /**
   * Copies an original part, with its relationships, within its directory. Returns the new
   * path.
   */
  async copyPart(sourcePath: string): Promise<string> {
    const path = this.pathAllocator.allocatePath(sourcePath);
    this.addPart({ kind: 'copied', path, sourcePath }, this.contentTypes.getType(sourcePath));
    const relationships = await readRelationshipList(this.source, sourcePath);
    relationships.isChanged = relationships.entries.length > 0;
    this.relationshipLists.set(path, relationships);
    return path;
  }

  /** Also removes the relationships parts of `paths`. */
  removeParts(paths: readonly string[]): void {
    const removedPaths = paths.flatMap((path) => [path, this.resolveRelationshipsPath(path)]);
    for (const path of removedPaths) {
      this.parts.delete(path);
      this.relationshipLists.delete(path);
    }
    this.contentTypes.removeOverrides(removedPaths);
  }

  /**
   * The part will be written from `editor` if that has changes by then. `editor` must have been
   * created with exactly `readText(path)`, because its unedited spans reuse the original bytes.
   */
  attachEditor(path: string, editor: TextEditor): void {
    this.editors.set(path, editor);
  }

  /** Resolves to an empty string for an unreadable part. It ignores an attached editor. */
  async readText(path: string): Promise<string> {
    const part = this.parts.get(path);
    if (part?.kind === 'text') return part.text;
    const sourcePath = part?.kind === 'copied' ? part.sourcePath : path;
    return (await skipIfUnreadable(this.source.readText(sourcePath))) ?? '';
  }

  setText(path: string, text: string): void {
    this.parts.set(path, { kind: 'text', text });
  }

  async editText(path: string, mapText: TextMapper): Promise<void> {
    const text = await this.readText(path);
    const mappedText = text && mapText(text);
    if (mappedText !== text) this.setText(path, mappedText);
  }

  /** An empty `sourcePath` denotes the package itself. */
  async getRelationships(sourcePath: string): Promise<RelationshipList> {
    const isNewPart = sourcePath !== '' && !this.source.findPartPath(sourcePath);
    const list =
      this.relationshipLists.get(sourcePath) ??
      (isNewPart
        ? new RelationshipList(sourcePath)
        : await readRelationshipList(this.source, sourcePath));
    this.relationshipLists.set(sourcePath, list);
    return list;
  }

  /** Ends the editing. Original parts keep their order, and new ones follow. */
  async buildParts(): Promise<OutputPart[]> {
    for (const [sourcePath, list] of this.relationshipLists) {
      if (!list.isChanged) continue;
      const path = this.resolveRelationshipsPath(sourcePath);
      this.addTextPart(path, RELATIONSHIPS_CONTENT_TYPE, list.buildXml());
    }
    if (this.contentTypes.isChanged) {
      this.setText(this.resolvePath(CONTENT_TYPES_PATH), this.contentTypes.buildXml());
    }
    const outputParts: OutputPart[] = [];
    for (const [path, part] of this.parts) outputParts.push(await this.encodePart(path, part));
    return outputParts;
  }

  private async encodePart(path: string, part: PendingPart): Promise<OutputPart> {
    const editor = this.editors.get(path);
    if (!editor?.isChanged) {
      return part.kind === 'text' ? encodeTextPart(path, new TextEditor(part.text)) : part;
    }
    if (part.kind !== 'copied') return encodeTextPart(path, editor);
    const sizeBytes = this.source.getEntry(part.sourcePath).uncompressedSize;
    return encodeTextPart(path, editor, { path: part.sourcePath, sizeBytes });
  }

  /** Returns the spelling of `path` that the original file uses, if it has that part. */
  private resolvePath(path: string): string {
    return this.source.findPartPath(path) ?? path;
  }

  private resolveRelationshipsPath(sourcePath: string): string {
    return this.resolvePath(getRelationshipsPath(sourcePath));
  }
}

export const createOutputPackage = async (source: ZipPackage): Promise<OutputPackage> =>
  new OutputPackage(source, new ContentTypeList(await source.readXml(CONTENT_TYPES_PATH)));
