import { getPartExtension, getPartKey } from './partPaths';
import { findChildren, getAttribute } from './xml/query';
import type { XmlElement } from './xml/tree';

export const CONTENT_TYPES_PATH = '[Content_Types].xml';

/** `types` is the root element of the part at `CONTENT_TYPES_PATH`. */
export const findOverride = (types: XmlElement, partPath: string): XmlElement | undefined => {
  const key = getPartKey(partPath);
  return findChildren(types, 'Override').find(
    (element) => getPartKey(getAttribute(element, 'PartName') ?? '') === key,
  );
};

/** The `Default` element for the extension of `partPath`. */
export const findDefault = (types: XmlElement, partPath: string): XmlElement | undefined =>
  findChildren(types, 'Default').find(
    (element) => getAttribute(element, 'Extension')?.toLowerCase() === getPartExtension(partPath),
  );

export const getContentType = (types: XmlElement, partPath: string): string | undefined =>
  getAttribute(findOverride(types, partPath) ?? findDefault(types, partPath), 'ContentType');
