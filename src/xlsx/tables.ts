import { UnsupportedFileError } from '@/workbook/fileErrors';
import type { Table } from '@/workbook/source';

import { getRefAttribute } from './ranges';
import { listRelatedPaths, type Relationship } from './relationships';
import type { StyleSheet } from './styles/styleSheet';
import { resolveTableStyle } from './styles/tableStyles';
import { findChild, findChildren, getNumberAttribute, getXstringAttribute } from './xml/query';
import type { XmlElement } from './xml/tree';
import type { ZipPackage } from './zip/zipPackage';

export interface XlsxTable extends Table {
  partPath: string;
}

const parseTable = (partPath: string, table: XmlElement, styles: StyleSheet): XlsxTable => {
  const range = getRefAttribute(table);
  if (!range) throw new UnsupportedFileError(`table part ${partPath} has no valid ref`);
  const columns = findChildren(findChild(table, 'tableColumns'), 'tableColumn');
  return {
    partPath,
    // Formulas use `displayName`.
    name: getXstringAttribute(table, 'displayName') || getXstringAttribute(table, 'name'),
    range,
    headerRowCount: getNumberAttribute(table, 'headerRowCount') ?? 1,
    totalsRowCount: getNumberAttribute(table, 'totalsRowCount') ?? 0,
    columnNames: columns.map((column) => getXstringAttribute(column, 'name')),
    regionStyles: resolveTableStyle(findChild(table, 'tableStyleInfo'), styles),
  };
};

/** `relationships` are those of a sheet part. */
export const readTables = (
  zipPackage: ZipPackage,
  relationships: readonly Relationship[],
  styles: StyleSheet,
): Promise<XlsxTable[]> =>
  Promise.all(
    listRelatedPaths(relationships, 'table').map(async (partPath) =>
      parseTable(partPath, await zipPackage.readXml(partPath), styles),
    ),
  );
