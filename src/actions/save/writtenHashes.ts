import { getDraftDirectory } from '@/actions/storagePaths';
import type { Services } from '@/services/services';

const getMarkerPath = (draftId: string, hash: string): string =>
  `${getDraftDirectory(draftId)}/written-hashes/${hash}`;

/**
 * Notes that the draft is about to write content with `hash`. A crash after the write leaves the
 * journal's `expectedHash` behind, and that content must not then count as someone else's change.
 */
export const recordWrittenHash = (
  { storage }: Services,
  draftId: string,
  hash: string,
): Promise<void> => storage.writeBytes(getMarkerPath(draftId, hash), new Uint8Array());

export const isWrittenHash = async (
  { storage }: Services,
  draftId: string,
  hash: string,
): Promise<boolean> => (await storage.getFileSize(getMarkerPath(draftId, hash))) !== null;
