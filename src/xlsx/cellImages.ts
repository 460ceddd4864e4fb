import {
  findRelationship,
  listRelatedPaths,
  readRelatedParts,
  readRelationships,
  type Relationship,
} from './relationships';
import {
  findChild,
  findChildren,
  findDescendants,
  getAttribute,
  getNumberAttribute,
  getText,
  type OptionalElement,
  parseNumber,
} from './xml/query';
import type { ZipPackage } from './zip/zipPackage';

/** The media parts of the pictures that are placed in cells. */
export interface CellImages {
  /** Excel's "Place in Cell", by the cell's `vm` attribute minus 1. */
  pathsByMetadataIndex: readonly (string | undefined)[];
  /** WPS, by the first argument of `DISPIMG`. */
  pathsByImageId: ReadonlyMap<string, string | undefined>;
}

const RICH_VALUE_TYPE = 'XLRICHVALUE';
const LOCAL_IMAGE_KEY = '_rvRel:LocalImageIdentifier';
const WPS_IMAGE_PATTERN = /^(?:_xlfn\.)?DISPIMG\(\s*"([^"]+)"/i;

const isRichValueType = (element: OptionalElement): boolean =>
  getAttribute(element, 'name') === RICH_VALUE_TYPE;

/** For each `valueMetadata` block, the index of its rich value, or -1. */
const listRichValueIndexes = (metadata: OptionalElement): number[] => {
  const types = findChildren(findChild(metadata, 'metadataTypes'), 'metadataType');
  const blocks = findChildren(findChildren(metadata, 'futureMetadata').find(isRichValueType), 'bk');
  return findChildren(findChild(metadata, 'valueMetadata'), 'bk').map((valueBlock) => {
    const record = findChildren(valueBlock, 'rc').find((candidate) =>
      isRichValueType(types[(getNumberAttribute(candidate, 't') ?? 0) - 1]),
    );
    const [reference] = findDescendants(blocks[getNumberAttribute(record, 'v') ?? -1], 'rvb');
    return getNumberAttribute(reference, 'i') ?? -1;
  });
};

/** For each rich value, the index of its `rel` element, or -1 when it is not a picture. */
const listImageIndexes = (values: OptionalElement, structures: OptionalElement): number[] => {
  const keyIndexes = findChildren(structures, 's').map((structure) =>
    findChildren(structure, 'k').findIndex((key) => getAttribute(key, 'n') === LOCAL_IMAGE_KEY),
  );
  return findChildren(values, 'rv').map((value) => {
    const keyIndex = keyIndexes[getNumberAttribute(value, 's') ?? -1] ?? -1;
    return parseNumber(getText(findChildren(value, 'v')[keyIndex])) ?? -1;
  });
};

const readRichValueImages = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
): Promise<CellImages['pathsByMetadataIndex']> => {
  const [path] = listRelatedPaths(relationships, 'richValueRel');
  if (!path) return [];
  const imageRelationships = await readRelationships(zipPackage, path);
  const imagePaths = findChildren(await zipPackage.readXml(path), 'rel').map(
    (element) => findRelationship(imageRelationships, element)?.partPath,
  );
  const [metadata] = await readRelatedParts(zipPackage, relationships, 'sheetMetadata');
  const [values] = await readRelatedParts(zipPackage, relationships, 'rdRichValue');
  const [structures] = await readRelatedParts(zipPackage, relationships, 'rdRichValueStructure');
  const imageIndexes = listImageIndexes(values, structures);
  return listRichValueIndexes(metadata).map((index) => imagePaths[imageIndexes[index] ?? -1]);
};

const readWpsImages = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
): Promise<CellImages['pathsByImageId']> => {
  const [path] = listRelatedPaths(relationships, 'cellImage');
  if (!path) return new Map();
  const imageRelationships = await readRelationships(zipPackage, path);
  return new Map(
    findDescendants(await zipPackage.readXml(path), 'pic').map((picture) => {
      const blip = findChild(picture, 'blipFill', 'blip');
      const imageId = getAttribute(findChild(picture, 'nvPicPr', 'cNvPr'), 'name') ?? '';
      return [imageId, findRelationship(imageRelationships, blip, 'embed')?.partPath];
    }),
  );
};

/** `relationships` are those of the workbook part. */
export const readCellImages = async (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
): Promise<CellImages> => ({
  pathsByMetadataIndex: await readRichValueImages(zipPackage, relationships),
  pathsByImageId: await readWpsImages(zipPackage, relationships),
});

/** The picture of the cell that has the `vm` attribute `metadataNumber`, or `formulaText`. */
export const findCellImagePath = (
  { pathsByMetadataIndex, pathsByImageId }: CellImages,
  metadataNumber: number | undefined,
  formulaText: string | undefined,
): string | undefined => {
  if (metadataNumber) return pathsByMetadataIndex[metadataNumber - 1];
  const imageId = formulaText && WPS_IMAGE_PATTERN.exec(formulaText)?.[1];
  return imageId ? pathsByImageId.get(imageId) : undefined;
};
