import uniqBy from 'lodash/uniqBy';

import { isColumnHidden } from '../geometry';
import { getCellArea } from '../merges';
import { type CellPosition, getFirstCell, type Range } from '../range';
import { formatRangeReference } from '../reference';
import { getCell } from '../sheetCells';
import { getUsedRange } from '../usedRange';
import type { Sheet } from '../workbook';
import { getAreaStyle, getAreaText, hasSameFont, isSimilarStyle } from './areas';
import type { LabelOffset } from './labelOffsets';

/** A tag or serial number, such as `00123` or `EQ-0107`. */
const IDENTIFIER_PATTERN = /^[\w./#-]*\d[\w./#-]*$/;

export interface LabelCandidate extends LabelOffset {
  text: string;
  kind: 'words' | 'identifier' | 'number';
  /** The texts at the same offset from the target and from each sampled peer that has one. */
  peerTexts: string[];
}

const applyOffset = (area: Range, { rowOffset, columnOffset }: LabelOffset): CellPosition => ({
  row: area.firstRow + rowOffset,
  column: area.firstColumn + columnOffset,
});

/** The visible cell or merged area at `offset` from `area`, if it has text. */
const findTextArea = (sheet: Sheet, area: Range, offset: LabelOffset): Range | undefined => {
  const position = applyOffset(area, offset);
  if (position.row < 0 || position.column < 0 || isColumnHidden(sheet, position.column))
    return undefined;
  const textArea = getCellArea(sheet, position);
  return getAreaText(sheet, textArea) === '' ? undefined : textArea;
};

/** A title, a header or a signature line that happens to be at a label's offset has another style. */
const hasSameStyle = (sheet: Sheet, first: Range, second: Range): boolean => {
  const [firstStyle, secondStyle] = [getAreaStyle(sheet, first), getAreaStyle(sheet, second)];
  return hasSameFont(firstStyle, secondStyle) && isSimilarStyle(firstStyle, secondStyle);
};

const classifyText = (sheet: Sheet, textArea: Range, text: string): LabelCandidate['kind'] => {
  if (typeof getCell(sheet, getFirstCell(textArea)).content.value !== 'string') return 'number';
  return IDENTIFIER_PATTERN.test(text) ? 'identifier' : 'words';
};

/** The texts at `offset` from each of `peers`, in the style of `textArea`. */
const readPeerTexts = (
  sheet: Sheet,
  peers: Range[],
  offset: LabelOffset,
  textArea: Range,
): string[] =>
  peers
    .flatMap((peer) => findTextArea(sheet, peer, offset) ?? [])
    .filter((peerArea) => hasSameStyle(sheet, peerArea, textArea))
    .map((peerArea) => getAreaText(sheet, peerArea));

/** Each area with text around `targetRange`, with the first of `offsets` that reaches it. */
const listTextAreas = (sheet: Sheet, targetRange: Range, offsets: LabelOffset[]) => {
  const maxColumnOffset = getUsedRange(sheet).lastColumn - targetRange.firstColumn;
  const entries = offsets.flatMap((offset) => {
    if (offset.columnOffset > maxColumnOffset) return [];
    const textArea = findTextArea(sheet, targetRange, offset);
    return textArea ? { offset, textArea } : [];
  });
  return uniqBy(entries, ({ textArea }) => formatRangeReference(textArea));
};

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
  listTextAreas(sheet, targetRange, offsets).flatMap(({ offset, textArea }) => {
    const position = applyOffset(targetRange, offset);
    const text = getAreaText(sheet, textArea);
    const peerTexts = readPeerTexts(sheet, peers, offset, textArea);
    const isRepeated = peerTexts.length > 1 && peerTexts.every((peerText) => peerText === text);
    const isPlaceholder = offset.side === 'inside' && peerTexts.length === 1;
    const belongsToPeer = listOffsetsReaching(position, offsets, peers).some(
      (other) =>
        other !== offset && readPeerTexts(sheet, peers, other, textArea).length > peerTexts.length,
    );
    if (isRepeated || isPlaceholder || belongsToPeer) return [];
    return { ...offset, text, peerTexts, kind: classifyText(sheet, textArea, text) };
  });
