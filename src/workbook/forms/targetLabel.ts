import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import uniqWith from 'lodash/uniqWith';

import { countCells, createRange, getFirstCell, isSameRange, type Range } from '../range';
import type { Sheet } from '../workbook';
import { listLabelCandidates } from './labelCandidates';
import { type LabelSide, listLabelOffsets } from './labelOffsets';
import { isListCell } from './listColumn';
import {
  getAreaStyle,
  getPlaceholder,
  isPhotoSized,
  isSimilarStyle,
  listSameSizeAreas,
  maskNumbers,
} from './similarAreas';

const MAX_LABEL_LENGTH = 120;
const NEIGHBOR_COUNT = 3;
const SIDE_PRIORITY: LabelSide[] = ['inside', 'left', 'under', 'above', 'right'];

/** The nearest areas like `targetRange`, and the first and last, which show on which side labels are. */
const sampleFormPeers = (sheet: Sheet, targetRange: Range): Range[] => {
  if (countCells(targetRange) === 1 && !isPhotoSized(sheet, targetRange)) return [targetRange];
  const areas = listSameSizeAreas(sheet, targetRange);
  const index = areas.findIndex((area) => isSameRange(area, targetRange));
  const neighbors = areas.slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT + 1);
  const placeholder = getPlaceholder(sheet, targetRange);
  return uniqWith(
    [targetRange, ...neighbors, ...areas.slice(0, 1), ...areas.slice(-1)],
    isSameRange,
  ).filter(
    (area) =>
      isSimilarStyle(getAreaStyle(sheet, area), getAreaStyle(sheet, targetRange)) &&
      (getPlaceholder(sheet, area) === '') === (placeholder === ''),
  );
};

/** In a form, the label is at the offset where the most targets have distinct words. */
const getFormLabel = (sheet: Sheet, targetRange: Range): string => {
  const peers = sampleFormPeers(sheet, targetRange);
  const offsets = listLabelOffsets(targetRange, ['left', 'under', 'above', 'right'], peers);
  const [label] = sortBy(listLabelCandidates(sheet, targetRange, offsets, peers), [
    ({ peerTexts }) => peerTexts.length * 2 < peers.length,
    ({ kind }) => kind !== 'words',
    ({ peerTexts }) => new Set(peerTexts.map(maskNumbers)).size === 1,
    ({ peerTexts }) => -peerTexts.length,
    ({ peerTexts }) => -new Set(peerTexts).size,
    ({ distance }) => distance,
    ({ side }) => SIDE_PRIORITY.indexOf(side),
  ]);
  return label?.text ?? '';
};

/** In a list, the label is the row's leading identifier, if any, and its most distinctive words. */
const getListLabel = (sheet: Sheet, targetRange: Range): string => {
  const { row, column } = getFirstCell(targetRange);
  const peers = range(Math.max(row - NEIGHBOR_COUNT, 0), row + NEIGHBOR_COUNT + 1)
    .map((peerRow) => createRange({ row: peerRow, column }))
    .filter((peer) => getPlaceholder(sheet, peer) === getPlaceholder(sheet, targetRange));
  const offsets = listLabelOffsets(targetRange, ['left', 'right'], []);
  const candidates = sortBy(
    listLabelCandidates(sheet, targetRange, offsets, peers),
    'columnOffset',
  );
  const [words] = sortBy(
    candidates.filter(({ kind }) => kind === 'words'),
    ({ peerTexts }) => new Set(peerTexts).size * 2 <= peerTexts.length,
  );
  const [first] = candidates;
  if (!words) return first?.text ?? '';
  return first?.kind === 'identifier' ? `${first.text} · ${words.text}` : words.text;
};

/**
 * Names what belongs in `targetRange`, from the text in, beside, under or above it, leaving out text
 * that every similar target repeats. Returns an empty string when there is none.
 */
export const getTargetLabel = (sheet: Sheet, targetRange: Range): string => {
  const isInList = countCells(targetRange) === 1 && isListCell(sheet, getFirstCell(targetRange));
  const label = isInList ? getListLabel(sheet, targetRange) : getFormLabel(sheet, targetRange);
  return truncate(label, { length: MAX_LABEL_LENGTH, omission: '…' });
};
