import { getVisibleSheets, type Workbook } from '@/workbook/workbook';
import { writeWorkbook } from '@/xlsx/writer/writeWorkbook';

/** `photos` holds the bytes of each inserted photo, by content hash. */
export const saveWorkbook = async (
  workbook: Workbook,
  photos: ReadonlyMap<string, Uint8Array> = new Map(),
  activeSheetId = getVisibleSheets(workbook)[0]?.id ?? '',
): Promise<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  await writeWorkbook(workbook, {
    activeSheetId,
    readPhoto: async (contentHash) => {
      const bytes = photos.get(contentHash);
      if (!bytes) throw new Error(`contentHash ${contentHash} is not in photos`);
      return bytes;
    },
    writeChunk: async (chunk) => {
      chunks.push(chunk.slice());
    },
  });
  return new Uint8Array(Buffer.concat(chunks));
};
