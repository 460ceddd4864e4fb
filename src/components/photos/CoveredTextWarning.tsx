import type { ReactNode } from 'react';

import { getQueueSheet } from '@/actions/photos/photoQueue';
import { getTargetReference } from '@/actions/photos/queueTargets';
import type { PhotoQueue } from '@/stores/photoQueueEvents';
import { findSmallTargets } from '@/workbook/commands/insertPhotos';
import { getCellText } from '@/workbook/displayText';
import { getFirstCell } from '@/workbook/range';

import { Callout } from '../Callout';

interface CoveredTextWarningProps {
  queue: PhotoQueue;
}

/**
 * Warns when the first target is probably the wrong cell, such as the ID that Find selected.
 * Text in a large cell is a form's placeholder, which a photo is meant to cover.
 */
export const CoveredTextWarning = ({ queue }: CoveredTextWarningProps): ReactNode => {
  const sheet = getQueueSheet(queue);
  const [range] = findSmallTargets(sheet, queue.targets.slice(0, 1));
  if (!range || getCellText(sheet, getFirstCell(range)) === '') return null;
  return (
    <Callout
      title={`A photo will cover the text in ${getTargetReference(queue, 0)}`}
      message="If you meant another cell, close this and tap that cell."
    />
  );
};
