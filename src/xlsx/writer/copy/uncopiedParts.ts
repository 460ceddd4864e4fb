import { listStartTags, replaceElements } from '../markup/elements';
import { removeReferences } from '../markup/treeEdits';
import type { OutputPackage } from '../package/OutputPackage';
import type { SheetPart } from '../sheet/SheetPart';

/** These are bound by workbook-wide names or ids to the source sheet's tables and pivot tables. */
const UNCOPIED_PART_TYPES = [
  'slicer',
  'timeline',
  'queryTable',
  'tableSingleCells',
  'namedSheetView',
];

const SLICER_FRAME_PATTERN = /graphicData\s+uri=["'][^"']*slicer["']/;

const removeSlicerFrames = (drawingXml: string): string =>
  replaceElements(drawingXml, '(?:twoCell|oneCell|absolute)Anchor', (anchorXml) => {
    if (!SLICER_FRAME_PATTERN.test(anchorXml)) return anchorXml;
    const isGroup = listStartTags(anchorXml, 'grpSp').length > 0;
    if (!isGroup) return '';
    return replaceElements(anchorXml, 'AlternateContent', (memberXml) =>
      SLICER_FRAME_PATTERN.test(memberXml) ? '' : memberXml,
    );
  });

/** Excel offers to repair a file in which two sheets have the same one of these parts. */
export const removeUncopiedParts = async (
  output: OutputPackage,
  copy: SheetPart,
): Promise<void> => {
  const relationships = await output.getRelationships(copy.path);
  const ids = relationships.removeEntries(({ typeName }) => UNCOPIED_PART_TYPES.includes(typeName));
  if (ids.length === 0) return;
  (await copy.openEditor())?.editSections('extLst', (xml) => removeReferences(xml, ids));
  await copy.editOwnedParts(['drawing'], removeSlicerFrames);
};
