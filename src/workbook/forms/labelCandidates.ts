import { getCellText } from '../displayText';
import { isColumnHidden } from '../geometry';
import type { CellPosition, Range } from '../range';
import { getCell, getCellStyle } from '../sheetCells';
import type { Sheet } from '../workbook';
import type { LabelOffset } from './labelOffsets';
import { maskNumbers } from './similarAreas';

/** A tag or serial number, such as `00123` or `EQ-0107`. */
const IDENTIFIER_PATTERN = /^[\w./#-]*\d[\w./#-]*$/;

interface LabelCandidate extends LabelOffset {
  text: string;
  kind: 'words' | 'identifier' | 'number';
  /** The texts at the same offset from the target and from each sampled peer that has one. */
  peerTexts: string[];
}

const applyOffset = (area: Range, { rowOffset, columnOffset }: LabelOffset): CellPosition => ({
  row: area.firstRow + rowOffset,
  column: area.firstColumn + columnOffset,
});

const readText = (sheet: Sheet, position: CellPosition): string =>
  position.row < 0 ||
  position.column < 0 ||
  getCell(sheet, position).content.value === null ||
  isColumnHidden(sheet, position.column)
    ? ''
    : getCellText(sheet, position).replace(/\s+/g, ' ').trim();

/** A title or a header that happens to be at a label's offset has another font. */
const hasSameFont = (sheet: Sheet, first: CellPosition, second: CellPosition): boolean => {
  const [firstFont, secondFont] = [
    getCellStyle(sheet, first).font,
    getCellStyle(sheet, second).font,
  ];
  return firstFont.size === secondFont.size && firstFont.bold === secondFont.bold;
};

const classifyText = (
  sheet: Sheet,
  position: CellPosition,
  text: string,
): LabelCandidate['kind'] => {
  if (typeof getCell(sheet, position).content.value !== 'string') return 'number';
  return IDENTIFIER_PATTERN.test(text) ? 'identifier' : 'words';
};

/** The texts at `offset` from each of `peers`, in the font of the cell at `position`. */
const readPeerTexts = (
  sheet: Sheet,
  peers: Range[],
  offset: LabelOffset,
  position: CellPosition,
): string[] =>
  peers
    .map((peer) => applyOffset(peer, offset))
    .filter((peerPosition) => readText(sheet, peerPosition) !== '')
    .filter((peerPosition) => hasSameFont(sheet, peerPosition, position))
    .map((peerPosition) => readText(sheet, peerPosition));

/** The offsets at which some peer reaches `position`: a caption under one target is above the next. */
const listOffsetsReaching = (
  position: CellPosition,
  offsets: LabelOffset[],
  peers: Range[],
): LabelOffset[] =>
  offsets.filter(({ rowOffset, columnOffset }) =>
    peers.some(
      (peer) =>
        peer.firstRow + rowOffset === position.row &&
        peer.firstColumn + columnOffset === position.column,
    ),
  );

/** The texts around `targetRange`, without those that all `peers` repeat or that belong to a peer. */
export const listLabelCandidates = (
  sheet: Sheet,
  targetRange: Range,
  offsets: LabelOffset[],
  peers: Range[],
): LabelCandidate[] =>
  offsets.flatMap((offset) => {
    const position = applyOffset(targetRange, offset);
    const text = readText(sheet, position);
    if (text === '') return [];
    const peerTexts = readPeerTexts(sheet, peers, offset, position);
    const isRepeated = peerTexts.length > 1 && peerTexts.every((peerText) => peerText === text);
    const isPlaceholder =
      offset.side === 'inside' && new Set(peerTexts.map(maskNumbers)).size === 1;
    const belongsToPeer = listOffsetsReaching(position, offsets, peers).some(
      (other) =>
        other !== offset && readPeerTexts(sheet, peers, other, position).length > peerTexts.length,
    );
    if (isRepeated || isPlaceholder || belongsToPeer) return [];
    return { ...offset, text, peerTexts, kind: classifyText(sheet, position, text) };
  });
