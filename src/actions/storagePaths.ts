import { CACHE_PATH_PREFIX } from '@/services/storage';

export const DRAFTS_DIRECTORY = 'drafts';
export const DRAFT_CACHES_DIRECTORY = `${CACHE_PATH_PREFIX}drafts`;

/** Holds everything that an open workbook cannot rebuild. It is deleted with the draft. */
export const getDraftDirectory = (draftId: string): string => `${DRAFTS_DIRECTORY}/${draftId}`;

/** Holds an open workbook's thumbnails and extracted media. It is deleted with the draft. */
export const getDraftCacheDirectory = (draftId: string): string =>
  `${DRAFT_CACHES_DIRECTORY}/${draftId}`;

export const getPhotoPath = (draftId: string, contentHash: string): string =>
  `${getDraftDirectory(draftId)}/photos/${contentHash}.jpg`;

export const getBasePackagePath = (draftId: string): string =>
  `${getDraftDirectory(draftId)}/base.xlsx`;

export const getJournalPath = (draftId: string): string =>
  `${getDraftDirectory(draftId)}/journal.jsonl`;

export const RECENT_THUMBNAILS_DIRECTORY = 'recent';
