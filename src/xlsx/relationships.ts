import { getRelationshipsPath, resolveTarget } from './partPaths';
import { findChildren, getAttribute } from './xml/query';
import type { XmlElement } from './xml/tree';
import type { ZipPackage } from './zip/zipPackage';

export interface Relationship {
  id: string;
  /** The last segment of the `Type` URI, which is the same in transitional and strict files. */
  typeName: string;
  /** The member of `ZipPackage.partPaths`, or undefined for an external or missing target. */
  partPath: string | undefined;
}

/** Reads a `Relationship` element of the part at `sourcePath`. */
export const parseRelationship = (
  zipPackage: ZipPackage,
  sourcePath: string,
  element: XmlElement,
): Relationship => {
  const type = getAttribute(element, 'Type') ?? '';
  const targetPath = resolveTarget(sourcePath, getAttribute(element, 'Target') ?? '');
  const isExternal = getAttribute(element, 'TargetMode') === 'External';
  return {
    id: getAttribute(element, 'Id') ?? '',
    typeName: type.slice(type.lastIndexOf('/') + 1),
    partPath: isExternal ? undefined : zipPackage.findPartPath(targetPath),
  };
};

/** An empty `sourcePath` denotes the package itself. */
export const readRelationships = async (
  zipPackage: ZipPackage,
  sourcePath: string,
): Promise<Relationship[]> => {
  const path = zipPackage.findPartPath(getRelationshipsPath(sourcePath));
  if (!path) return [];
  return findChildren(await zipPackage.readXml(path), 'Relationship').map((element) =>
    parseRelationship(zipPackage, sourcePath, element),
  );
};

/** The paths of the existing parts that have a relationship of type `typeName`. */
export const listRelatedPaths = (
  relationships: readonly Relationship[],
  typeName: string,
): string[] =>
  relationships
    .filter((relationship) => relationship.typeName.toLowerCase() === typeName.toLowerCase())
    .flatMap(({ partPath }) => partPath ?? []);

/** The root elements of the parts that `listRelatedPaths` returns. */
export const readRelatedParts = (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
  typeName: string,
): Promise<XmlElement[]> =>
  Promise.all(listRelatedPaths(relationships, typeName).map((path) => zipPackage.readXml(path)));

/** Reads `r:id` or `r:embed`, whichever prefix the part binds to the relationships namespace. */
export const getRelationshipId = (
  element: XmlElement | undefined,
  localName = 'id',
): string | undefined => {
  const name = Object.keys(element?.attributes ?? {}).find(
    (candidate) => candidate.endsWith(`:${localName}`) && !candidate.startsWith('xmlns:'),
  );
  return name && getAttribute(element, name);
};

/** The relationship that the `r:id` or `r:embed` attribute of `element` refers to. */
export const findRelationship = (
  relationships: readonly Relationship[],
  element: XmlElement | undefined,
  localName?: string,
): Relationship | undefined => {
  const id = getRelationshipId(element, localName);
  return relationships.find((relationship) => relationship.id === id);
};
