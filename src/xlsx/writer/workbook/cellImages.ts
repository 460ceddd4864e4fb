import { fromBase64 } from '@exodus/bytes/base64.js';

import { type CellImages, findCellImagePath } from '../../cellImages';
import { getPartDirectory } from '../../partPaths';
import { listRelatedPaths } from '../../relationships';
import { trimFormula } from '../../sheet/formulas';
import { extractText } from '../../xml/markup';
import { parseNumber } from '../../xml/query';
import { readAttribute } from '../markup/attributes';
import { listElements } from '../markup/elements';
import type { SaveContext } from '../saveContext';
import type { SheetPart } from '../sheet/SheetPart';
import { findReleasedKeys } from './releasedKeys';

/** The relationship types of the parts that list the in-cell pictures, in Excel and in WPS. */
const IMAGE_LIST_TYPES = ['richValueRel', 'cellImage'];
const IMAGE_CELL_PATTERN = /\svm\s*=|DISPIMG/i;
/** One transparent pixel. */
const BLANK_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';

const listImagePaths = (cellImages: CellImages, cellsXml: string): string[] =>
  listElements(cellsXml, 'c').flatMap((cellXml) => {
    const metadataNumber = parseNumber(readAttribute(cellXml, 'vm'));
    const formulaText = trimFormula(extractText(listElements(cellXml, 'f').join('')));
    return findCellImagePath(cellImages, metadataNumber, formulaText) ?? [];
  });

const addBlankImage = ({ source, output }: SaveContext): string => {
  const path = output.pathAllocator.allocatePath(
    `${getPartDirectory(source.workbookPath)}media/image.png`,
  );
  output.addPart({ kind: 'deflated', path, bytes: fromBase64(BLANK_PNG_BASE64) }, 'image/png');
  return path;
};

/**
 * Replaces with a blank image each in-cell picture that only overwritten cells and deleted sheets
 * showed, so that it does not travel with the file. The indexes of the others stay the same.
 */
export const eraseUnusedCellImages = async (
  context: SaveContext,
  sheetParts: readonly SheetPart[],
  overwrittenCellXmls: readonly string[],
): Promise<void> => {
  const { source, output } = context;
  const listPaths = IMAGE_LIST_TYPES.flatMap((type) =>
    listRelatedPaths(source.relationships, type),
  );
  if (listPaths.length === 0) return;
  const unusedPaths = await findReleasedKeys(context, sheetParts, overwrittenCellXmls, (xml) =>
    IMAGE_CELL_PATTERN.test(xml) ? listImagePaths(source.cellImages, xml) : [],
  );
  if (unusedPaths.size === 0) return;
  const blankPath = addBlankImage(context);
  for (const listPath of listPaths) {
    const relationships = await output.getRelationships(listPath);
    for (const entry of relationships.entries) {
      if (unusedPaths.has(entry.partPath ?? '')) relationships.replacePart(entry, blankPath);
    }
  }
};
