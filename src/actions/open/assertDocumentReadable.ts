import { deleteDraft } from '@/actions/drafts/deleteDraft';
import { runWithProgress } from '@/actions/runWithProgress';
import { createUniqueId } from '@/helpers/createUniqueId';
import type { DocumentReference } from '@/services/documents';
import type { Services } from '@/services/services';
import { assertFileSize } from '@/workbook/fileErrors';
import { LARGE_FILE_BYTES } from '@/workbook/limits';

import { createBasePackage, readBasePackage } from './basePackage';

/**
 * Rejects with the error that opening `document` would give, and leaves the open workbook open.
 * A large file is not read, because it may not fit in memory beside that workbook.
 */
export const assertDocumentReadable = async (
  services: Services,
  { uri, displayName, sizeBytes }: DocumentReference,
): Promise<void> => {
  assertFileSize(sizeBytes);
  if (sizeBytes > LARGE_FILE_BYTES) return;
  await runWithProgress(`Checking ${displayName}`, async (reporter) => {
    const draftId = createUniqueId();
    try {
      await createBasePackage(services, draftId, uri, reporter);
      await readBasePackage(services, draftId, reporter);
    } finally {
      await deleteDraft(services, draftId);
    }
  });
};
