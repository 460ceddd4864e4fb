/**
 * The notes, controls and embedded objects of a sheet take their shape ids from the blocks of 1,024
 * ids that its `o:idmap` lists. No two sheets may use the same block.
 */
import { listAttributeValues, replaceAttributeValues } from '../markup/attributes';
import type { TextMapper } from '../markup/elements';
import type { OutputPackage } from '../package/OutputPackage';
import { readOwnedParts } from '../package/partGraph';
import type { SheetPart } from '../sheet/SheetPart';

const IDS_PER_BLOCK = 1024;
const SHAPE_ID_PATTERN = /(_x0000_s)(\d+)/g;

const listShapeIds = (xml: string): number[] =>
  Array.from(xml.matchAll(SHAPE_ID_PATTERN), (match) => Number(match[2]));

const listBlocks = async (
  output: OutputPackage,
  sheetPaths: readonly string[],
): Promise<Set<number>> => {
  const vml = await readOwnedParts(output, sheetPaths, ['vmlDrawing']);
  const declaredBlocks = listAttributeValues(vml, 'idmap', 'data').flatMap(
    (data) => data.match(/\d+/g)?.map(Number) ?? [],
  );
  const usedBlocks = listShapeIds(vml).map((shapeId) => Math.floor(shapeId / IDS_PER_BLOCK));
  return new Set([...declaredBlocks, ...usedBlocks]);
};

const shiftBlocks = async (copy: SheetPart, blockOffset: number): Promise<void> => {
  const shiftId: TextMapper = (id) => String(Number(id) + blockOffset * IDS_PER_BLOCK);
  const shiftBlockList: TextMapper = (data) =>
    data.replace(/\d+/g, (block) => String(Number(block) + blockOffset));
  const shiftShapeIds: TextMapper = (xml) =>
    xml.replace(SHAPE_ID_PATTERN, (_, prefix: string, id: string) => prefix + shiftId(id));

  await copy.editOwnedParts(['vmlDrawing'], (vml) =>
    shiftShapeIds(replaceAttributeValues(vml, 'idmap', /^data$/, shiftBlockList)),
  );
  await copy.editOutsideRows((xml) =>
    replaceAttributeValues(xml, 'control|oleObject', /^shapeId$/, shiftId),
  );
  // The drawing has a hidden counterpart, with the same id, of each control and embedded object.
  await copy.editOwnedParts(['drawing'], (xml) => {
    const vmlIds = new Set(listShapeIds(xml));
    const shiftVmlId: TextMapper = (id) => (vmlIds.has(Number(id)) ? shiftId(id) : id);
    return shiftShapeIds(replaceAttributeValues(xml, 'cNvPr|stCxn|endCxn', /^id$/, shiftVmlId));
  });
};

export const renumberVmlShapes = async (
  output: OutputPackage,
  copies: readonly SheetPart[],
  sheetPaths: readonly string[],
): Promise<void> => {
  let lastBlock = Math.max(0, ...(await listBlocks(output, sheetPaths)));
  for (const copy of copies) {
    const blocks = await listBlocks(output, [copy.path]);
    if (blocks.size === 0) continue;
    const blockOffset = lastBlock + 1 - Math.min(...blocks);
    await shiftBlocks(copy, blockOffset);
    lastBlock = Math.max(...blocks) + blockOffset;
  }
};
