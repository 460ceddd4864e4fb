import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import uniqWith from 'lodash/uniqWith';

import { getRangeSize } from '../geometry';
import { getCellArea } from '../merges';
import { countCells, countRows, isSameRange, type Range, shiftRange } from '../range';
import type { Sheet } from '../workbook';
import {
  getAreaStyle,
  getAreaText,
  getPlaceholder,
  isPhotoSized,
  isSimilarLength,
  isSimilarStyle,
  maskNumbers,
} from './areas';
import { type LabelCandidate, listLabelCandidates } from './labelCandidates';
import { type LabelSide, listLabelOffsets } from './labelOffsets';
import { findColumnHeader, isListArea } from './listStructure';
import { listSameSizeAreas } from './sameSizeAreas';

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

const joinTexts = (texts: (string | undefined)[]): string => texts.filter(Boolean).join(' · ');

/**
 * In a form, the label is at the offset where the most targets have distinct words. One that other
 * targets share, such as "Before", is completed with the next best words.
 */
const getFormLabel = (sheet: Sheet, targetRange: Range): string => {
  const peers = sampleFormPeers(sheet, targetRange);
  const offsets = listLabelOffsets(targetRange, SIDE_PRIORITY, peers);
  const isRare = ({ peerTexts }: LabelCandidate): boolean => peerTexts.length * 2 < peers.length;
  const [label, ...otherCandidates] = sortBy(
    listLabelCandidates(sheet, targetRange, offsets, peers),
    [
      isRare,
      ({ kind }) => kind !== 'words',
      ({ peerTexts }) => new Set(peerTexts.map(maskNumbers)).size === 1,
      ({ peerTexts }) => -peerTexts.length,
      ({ peerTexts }) => -new Set(peerTexts).size,
      ({ distance }) => distance,
      ({ side }) => SIDE_PRIORITY.indexOf(side),
    ],
  );
  if (!label) return '';
  const isShared = label.peerTexts.filter((text) => text === label.text).length > 1;
  const qualifier = otherCandidates.find(
    (candidate) =>
      candidate.kind === 'words' && candidate.text !== label.text && !isRare(candidate),
  );
  if (!isShared || !qualifier) return label.text;
  return joinTexts(
    sortBy([label, qualifier], ['rowOffset', 'columnOffset']).map(({ text }) => text),
  );
};

/** Whether the record has another target beside `targetRange`, as in "Before" and "After" columns. */
const hasAdjacentTarget = (sheet: Sheet, targetRange: Range): boolean =>
  isPhotoSized(sheet, targetRange) &&
  [targetRange.firstColumn - 1, targetRange.lastColumn + 1]
    .filter((column) => column >= 0)
    .map((column) => getCellArea(sheet, { row: targetRange.firstRow, column }))
    .some(
      (area) =>
        isSimilarLength(getRangeSize(sheet, area).width, getRangeSize(sheet, targetRange).width) &&
        getPlaceholder(sheet, area) === getPlaceholder(sheet, targetRange) &&
        findColumnHeader(sheet, area),
    );

/** A record's label is its leading identifier, if any, and its most distinctive words. */
const getRecordLabel = (sheet: Sheet, targetRange: Range): string => {
  const peers = range(-NEIGHBOR_COUNT, NEIGHBOR_COUNT + 1)
    .map((offset) => shiftRange(targetRange, offset * countRows(targetRange), 0))
    .filter((peer) => peer.firstRow >= 0)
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
  return first?.kind === 'identifier' ? joinTexts([first.text, words.text]) : words.text;
};

const getListLabel = (sheet: Sheet, targetRange: Range): string => {
  const header = hasAdjacentTarget(sheet, targetRange)
    ? findColumnHeader(sheet, targetRange)
    : undefined;
  return joinTexts([getRecordLabel(sheet, targetRange), header && getAreaText(sheet, header)]);
};

/**
 * Names what belongs in `targetRange`, from the text in, beside, under or above it, leaving out text
 * that every similar target repeats. Returns an empty string when there is none.
 */
export const getTargetLabel = (sheet: Sheet, targetRange: Range): string => {
  const label = isListArea(sheet, targetRange)
    ? getListLabel(sheet, targetRange)
    : getFormLabel(sheet, targetRange);
  return truncate(label, { length: MAX_LABEL_LENGTH, omission: '…' });
};
