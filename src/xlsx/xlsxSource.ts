import type { TaskOptions } from '@/helpers/task';
import { UnsupportedFileError } from '@/workbook/fileErrors';
import type { Range } from '@/workbook/range';
import type { DefinedName, SheetSource, WorkbookSource } from '@/workbook/source';

import type { CellImages } from './cellImages';
import { listRelatedPaths, type Relationship } from './relationships';
import type { SharedParts } from './sharedParts';
import { readCellSource, type XlsxCellSource } from './sheet/cellSource';
import type { StyleSheet } from './styles/styleSheet';
import type { XlsxTable } from './tables';
import type { SheetEntry } from './workbookPart';
import { findSection, scanPart } from './xml/sectionedPart';
import type { ZipPackage } from './zip/zipPackage';

/** The share of a sheet's loading time that inflating takes. */
const INFLATE_SHARE = 0.7;

export class XlsxSheetSource implements SheetSource {
  readonly id: string;
  readonly name: string;
  readonly kind: SheetSource['kind'];
  readonly isHidden: boolean;
  readonly printArea: Range | null;
  readonly partPath: string | undefined;
  readonly relationships: readonly Relationship[];
  readonly tables: readonly XlsxTable[];
  readonly styles: StyleSheet;
  cellSource: XlsxCellSource | null = null;
  private readonly parts: SharedParts;
  private lastLoad = Promise.resolve();

  constructor(
    parts: SharedParts,
    entry: SheetEntry,
    relationships: readonly Relationship[],
    tables: readonly XlsxTable[],
  ) {
    this.id = entry.id;
    this.name = entry.name;
    this.kind = entry.kind;
    this.isHidden = entry.isHidden;
    this.printArea = entry.printArea;
    this.partPath = entry.partPath;
    this.relationships = relationships;
    this.tables = tables;
    this.styles = parts.styles;
    this.parts = parts;
  }

  /** Concurrent calls run in turn, so that canceling one does not reject the others. */
  load(options: TaskOptions = {}): Promise<void> {
    const loadOnce = async (): Promise<void> => {
      this.cellSource ??= await this.readContent(options);
    };
    this.lastLoad = this.lastLoad.then(loadOnce, loadOnce);
    return this.lastLoad;
  }

  private async readContent({ onProgress, signal }: TaskOptions): Promise<XlsxCellSource> {
    if (this.kind !== 'worksheet' || !this.partPath) {
      return readCellSource(this.parts, await scanPart('<worksheet/>'), [], { signal });
    }
    const xml = await this.parts.zipPackage.readText(this.partPath, {
      onProgress: (fraction) => onProgress?.(fraction * INFLATE_SHARE),
      signal,
    });
    const part = await scanPart(xml, signal);
    if (!findSection(part, 'sheetData')) {
      throw new UnsupportedFileError(`part ${this.partPath} has no sheetData element`);
    }
    const cellSource = await readCellSource(this.parts, part, this.relationships, { signal });
    onProgress?.(1);
    return cellSource;
  }
}

interface WorkbookContent extends Pick<
  WorkbookSource,
  'definedNames' | 'structureProtection' | 'sizeBytes'
> {
  sheets: readonly XlsxSheetSource[];
}

export class XlsxWorkbookSource implements WorkbookSource {
  readonly zipPackage: ZipPackage;
  readonly workbookPath: string;
  readonly relationships: readonly Relationship[];
  readonly stylesPath: string | undefined;
  readonly cellImages: CellImages;
  /** One for each `sheet` element, in the same order, so an index is a `localSheetId`. */
  readonly sheets: readonly XlsxSheetSource[];
  readonly definedNames: readonly DefinedName[];
  readonly structureProtection: WorkbookSource['structureProtection'];
  readonly sizeBytes: number;

  constructor(parts: SharedParts, content: WorkbookContent) {
    this.zipPackage = parts.zipPackage;
    this.workbookPath = parts.workbookPath;
    this.relationships = parts.workbookRelationships;
    this.stylesPath = listRelatedPaths(parts.workbookRelationships, 'styles')[0];
    this.cellImages = parts.cellImages;
    this.sheets = content.sheets;
    this.definedNames = content.definedNames;
    this.structureProtection = content.structureProtection;
    this.sizeBytes = content.sizeBytes;
  }

  readonly readMedia = (mediaPath: string): Promise<Uint8Array> =>
    this.zipPackage.readBytes(mediaPath);

  readonly getMediaSize = (mediaPath: string): number =>
    this.zipPackage.getEntry(mediaPath).compressedBytes.length;
}
