import { z } from 'zod';

import type { PhotoFile, PhotoSize } from './drawing';
import type { Range } from './range';

export const rangeSchema: z.ZodType<Range> = z.object({
  firstRow: z.int(),
  firstColumn: z.int(),
  lastRow: z.int(),
  lastColumn: z.int(),
});

export const photoSizeSchema: z.ZodType<PhotoSize> = z.union([
  z.object({ sizeMode: z.enum(['fill', 'ratio', 'original']) }),
  z.object({ sizeMode: z.literal('custom'), customWidth: z.int(), customHeight: z.int() }),
]);

export const photoFileSchema: z.ZodType<PhotoFile> = z.object({
  contentHash: z.string(),
  sizeBytes: z.int(),
  pixelWidth: z.int(),
  pixelHeight: z.int(),
});
