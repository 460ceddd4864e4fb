import { z } from 'zod';

import type { CellContent } from './cell';
import type { Anchor, PhotoFile, PhotoSize, Picture } from './drawing';
import type { PatchEntry, SheetPatch, WorkbookPatch } from './patch';
import type { Range } from './range';
import { BORDER_SIDES, BORDER_STYLES, type CellFormat } from './style';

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

// The compiler does not report an optional property that a schema omits. Types that have optional
// properties therefore use loose objects, which keep such a property instead of stripping it.

const fontSchema = z.looseObject({
  name: z.string(),
  size: z.number(),
  color: z.string(),
  bold: z.boolean(),
  italic: z.boolean(),
  underline: z.boolean(),
  strike: z.boolean(),
});

const formulaSchema = z.looseObject({
  text: z.string(),
  sheetIdsBySourceId: z.record(z.string(), z.string()).optional(),
  arraySize: z.object({ rowCount: z.int(), columnCount: z.int() }).optional(),
});

const contentSchema: z.ZodType<CellContent> = z.looseObject({
  value: z.union([z.string(), z.number(), z.boolean(), z.object({ error: z.string() })]).nullable(),
  formula: formulaSchema.optional(),
  runs: z.array(z.looseObject({ text: z.string(), font: fontSchema.nullable() })).optional(),
  sharedStringIndex: z.int().optional(),
});

const borderSchema = z.object({
  style: z.enum(BORDER_STYLES),
  color: z.string(),
});

const cellStyleSchema = z.looseObject({
  bold: z.boolean().optional(),
  fontColor: z.string().optional(),
  fillColor: z.string().nullish(),
  wrap: z.boolean().optional(),
  borders: z.partialRecord(z.enum(BORDER_SIDES), borderSchema.nullable()).optional(),
});

const formatSchema: z.ZodType<CellFormat> = z.looseObject({
  styleIndex: z.int(),
  overrides: cellStyleSchema.optional(),
});

const cellEntrySchema = z.object({
  row: z.int(),
  column: z.int(),
  edit: z.object({ content: contentSchema.optional(), format: formatSchema.optional() }).nullable(),
});

const sizeSchema = z.object({ width: z.number(), height: z.number() });

const markerSchema = z.object({
  row: z.int(),
  column: z.int(),
  rowOffset: z.number(),
  columnOffset: z.number(),
});

const anchorSchema: z.ZodType<Anchor> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('twoCell'),
    from: markerSchema,
    to: markerSchema,
    editAs: z.enum(['twoCell', 'oneCell', 'absolute']),
  }),
  z.object({ kind: z.literal('oneCell'), from: markerSchema, size: sizeSchema }),
  z.object({
    kind: z.literal('absolute'),
    bounds: sizeSchema.extend({ x: z.number(), y: z.number() }),
  }),
]);

const mediaSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo'), contentHash: z.string(), sizeBytes: z.int() }),
  z.object({ kind: z.literal('package'), mediaPath: z.string() }),
]);

const pictureSchema: z.ZodType<Picture> = z.looseObject({
  id: z.string(),
  anchor: anchorSchema,
  zIndex: z.number(),
  media: mediaSchema,
  description: z.string(),
  photo: z.object({ size: photoSizeSchema, pixelWidth: z.int(), pixelHeight: z.int() }).optional(),
  rotation: z.number().optional(),
  isFlippedHorizontally: z.boolean().optional(),
  isFlippedVertically: z.boolean().optional(),
  crop: z.record(z.enum(['left', 'top', 'right', 'bottom']), z.number()).optional(),
  origin: z.object({ sourceId: z.string(), pictureId: z.string() }).optional(),
});

const createEntriesSchema = <Key, Value>(
  key: z.ZodType<Key>,
  value: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<PatchEntry<Key, Value>[]>> =>
  z.array(z.object({ key, value: value.nullable() })).optional();

const sheetCreationSchema = z.object({
  sourceId: z.string(),
  tableNames: z.record(z.string(), z.string()),
  overlaySheetId: z.string().nullable(),
});

const sheetPatchSchema: z.ZodType<SheetPatch> = z.looseObject({
  sheetId: z.string(),
  creation: sheetCreationSchema.optional(),
  name: z.string().optional(),
  cells: z.array(cellEntrySchema).optional(),
  rowHeights: createEntriesSchema(z.int(), z.number()),
  columnWidths: createEntriesSchema(z.int(), z.number()),
  merges: createEntriesSchema(z.string(), z.object({ range: rangeSchema, isMerged: z.boolean() })),
  pictures: createEntriesSchema(z.string(), z.union([z.literal('deleted'), pictureSchema])),
});

export const workbookPatchSchema: z.ZodType<WorkbookPatch> = z.looseObject({
  sheets: z.array(sheetPatchSchema),
  sheetOrder: z.array(z.string()).optional(),
});
