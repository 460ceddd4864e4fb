import { crc32 } from '@exodus/bytes/crc.js';

import type { SheetPart } from '../sheet/SheetPart';

/**
 * A revision `uid`, the id of a comment or a conditional format, or the `tc=` author that links a
 * note to its thread. It captures the text before the GUID, its first group and its other groups.
 */
const GUID_PATTERN =
  /((?:(?::uid|\s(?:id|parentId|mentionId))=["']|>tc=|:id>)\{)([\dA-F]{8})((?:-[\dA-F]+){4})/gi;

const PART_TYPES_WITH_GUIDS = ['comments', 'threadedComment', 'table', 'pivotTable'];

/** Each new GUID derives from the old one, so the links between the copy's parts survive. */
export const replaceGuids = async (copy: SheetPart): Promise<void> => {
  const encoder = new TextEncoder();
  const deriveGuid = (_: string, lead: string, firstGroup: string, otherGroups: string): string => {
    const hash = crc32(encoder.encode(`${firstGroup}/${copy.tabId}`.toUpperCase()));
    return lead + hash.toString(16).toUpperCase().padStart(firstGroup.length, '0') + otherGroups;
  };
  const mapXml = (xml: string): string => xml.replace(GUID_PATTERN, deriveGuid);
  await copy.editOutsideRows(mapXml);
  await copy.editOwnedParts(PART_TYPES_WITH_GUIDS, mapXml);
};
