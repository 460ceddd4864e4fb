import type { CellImages } from './cellImages';
import type { Relationship } from './relationships';
import type { SharedStrings } from './sharedStrings';
import type { StyleSheet } from './styles/styleSheet';
import type { ZipPackage } from './zip/zipPackage';

/** What every sheet of a workbook reads from. */
export interface SharedParts {
  zipPackage: ZipPackage;
  workbookPath: string;
  workbookRelationships: readonly Relationship[];
  styles: StyleSheet;
  sharedStrings: SharedStrings;
  cellImages: CellImages;
}
