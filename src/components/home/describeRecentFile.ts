import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';

import { formatFileSize } from '@/helpers/formatFileSize';
import { formatRecentDate } from '@/helpers/formatRecentDate';
import type { DocumentAccess } from '@/services/documents';
import type { RecentFile } from '@/stores/recentFiles.store';

const COPY_NOTES: Partial<Record<DocumentAccess, string>> = {
  needsDirectory: 'Copy',
  attachment: 'Copy',
  sample: 'Sample',
};

/** Returns "Today, 14:05 · 2.1 MB", with a note when the entry is not the user's own file. */
export const describeRecentFile = ({ lastOpenedAt, sizeBytes, access }: RecentFile): string =>
  compact([
    upperFirst(formatRecentDate(new Date(lastOpenedAt))),
    formatFileSize(sizeBytes),
    COPY_NOTES[access],
  ]).join(' · ');
