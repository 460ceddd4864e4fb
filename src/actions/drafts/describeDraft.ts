import upperFirst from 'lodash/upperFirst';

import { formatCount } from '@/helpers/formatCount';
import { formatRecentDate } from '@/helpers/formatRecentDate';
import type { DraftSummary } from '@/stores/drafts.store';

/** Returns "23 photos · last change today, 14:31". */
export const describeDraft = ({ photoCount, changedAt }: DraftSummary): string => {
  const lastChange = `last change ${formatRecentDate(new Date(changedAt))}`;
  return photoCount > 0
    ? `${formatCount(photoCount, 'photo')} · ${lastChange}`
    : upperFirst(lastChange);
};
