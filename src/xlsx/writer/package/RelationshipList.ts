import partition from 'lodash/partition';

import { getPartDirectory, getRelationshipsPath, resolveTarget } from '../../partPaths';
import { parseRelationship, type Relationship } from '../../relationships';
import { createElement, setAttribute } from '../../xml/edit';
import { findChildren, getAttribute, getPrefix } from '../../xml/query';
import { buildXmlDocument, type XmlElement } from '../../xml/tree';
import type { ZipPackage } from '../../zip/zipPackage';
import type { TextMapper } from '../markup/elements';

interface RelationshipEntry extends Relationship {
  element: XmlElement;
}

const RELATIONSHIPS_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006/relationships';

const formatRelativeTarget = (sourcePath: string, partPath: string): string => {
  let directory = getPartDirectory(sourcePath);
  let ascent = '';
  while (!partPath.startsWith(directory)) {
    directory = getPartDirectory(directory.slice(0, -1));
    ascent += '../';
  }
  return ascent + partPath.slice(directory.length).replaceAll(' ', '%20');
};

/** The editable relationships of one part. */
export class RelationshipList {
  isChanged = false;
  /** The targets of the removed relationships. */
  readonly releasedPaths: string[] = [];
  private readonly sourcePath: string;
  private readonly root: XmlElement;
  private currentEntries: RelationshipEntry[];
  /** Includes the ids of removed entries, which are not reused. */
  private readonly usedIds: Set<string>;

  constructor(sourcePath: string, root?: XmlElement, entries: RelationshipEntry[] = []) {
    this.sourcePath = sourcePath;
    this.root = root ?? createElement('Relationships', { xmlns: RELATIONSHIPS_NAMESPACE });
    this.currentEntries = entries;
    this.usedIds = new Set(entries.map(({ id }) => id));
  }

  get entries(): readonly RelationshipEntry[] {
    return this.currentEntries;
  }

  /** The paths that relationships refer to although the package has no such part. */
  get missingPaths(): string[] {
    return this.currentEntries
      .filter(({ partPath }) => !partPath)
      .map(({ element }) => resolveTarget(this.sourcePath, getAttribute(element, 'Target') ?? ''));
  }

  /** Keeps a new relationship from taking one of `ids`. */
  excludeIds(ids: readonly string[]): void {
    for (const id of ids) this.usedIds.add(id);
  }

  /** Returns the id of a relationship to `partPath`, which it adds unless there is one. */
  addPart(type: string, partPath: string): string {
    const entry = this.currentEntries.find((candidate) => candidate.partPath === partPath);
    const target = formatRelativeTarget(this.sourcePath, partPath);
    return entry?.id ?? this.addEntry(type, { Target: target }, partPath);
  }

  /** Returns the id of a relationship with the same type and target as one of another part. */
  addEquivalent({ element, partPath }: RelationshipEntry): string {
    const type = getAttribute(element, 'Type') ?? '';
    if (partPath) return this.addPart(type, partPath);
    return this.addEntry(type, {
      Target: getAttribute(element, 'Target'),
      TargetMode: getAttribute(element, 'TargetMode'),
    });
  }

  /** Returns the ids of the removed relationships. */
  removeEntries(isRemoved: (entry: RelationshipEntry) => boolean): string[] {
    const [removedEntries, keptEntries] = partition(this.currentEntries, isRemoved);
    this.currentEntries = keptEntries;
    this.releasedPaths.push(...removedEntries.flatMap(({ partPath }) => partPath ?? []));
    this.isChanged ||= removedEntries.length > 0;
    return removedEntries.map(({ id }) => id);
  }

  /** As `setPartPath`, and releases the previous target. */
  replacePart(entry: RelationshipEntry, partPath: string): void {
    if (entry.partPath) this.releasedPaths.push(entry.partPath);
    this.setPartPath(entry, partPath);
  }

  setPartPath(entry: RelationshipEntry, partPath: string): void {
    entry.partPath = partPath;
    this.editTarget(entry, () => formatRelativeTarget(this.sourcePath, partPath));
  }

  editTarget({ element }: RelationshipEntry, mapTarget: TextMapper): void {
    const target = getAttribute(element, 'Target') ?? '';
    const mappedTarget = mapTarget(target);
    if (mappedTarget === target) return;
    setAttribute(element, 'Target', mappedTarget);
    this.isChanged = true;
  }

  buildXml(): string {
    const children = this.currentEntries.map(({ element }) => element);
    return buildXmlDocument({ ...this.root, children });
  }

  private addEntry(
    type: string,
    target: { Target: string | undefined; TargetMode?: string },
    partPath?: string,
  ): string {
    let number = this.usedIds.size + 1;
    while (this.usedIds.has(`rId${number}`)) number += 1;
    const id = `rId${number}`;
    const attributes = { Id: id, Type: type, ...target };
    const element = createElement(`${getPrefix(this.root)}Relationship`, attributes);
    this.currentEntries.push({ id, typeName: type.replace(/.*\//, ''), partPath, element });
    this.usedIds.add(id);
    this.isChanged = true;
    return id;
  }
}

/** Reads the relationships that the part at `sourcePath` has in the original file. */
export const readRelationshipList = async (
  zipPackage: ZipPackage,
  sourcePath: string,
): Promise<RelationshipList> => {
  const path = zipPackage.findPartPath(getRelationshipsPath(sourcePath));
  const root = path ? await zipPackage.readXml(path) : undefined;
  const entries = findChildren(root, 'Relationship').map((element) => ({
    ...parseRelationship(zipPackage, sourcePath, element),
    element,
  }));
  return new RelationshipList(sourcePath, root, entries);
};
