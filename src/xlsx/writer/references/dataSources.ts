import { findSheetByOriginalName } from '@/workbook/formulas/translateFormula';
import type { Sheet, Workbook } from '@/workbook/workbook';

import { decodeXstring, encodeXstring } from '../../xml/escape';
import { readAttribute, withAttributes } from '../markup/attributes';
import { listStartTags, replaceElements, replaceStartTags, replaceTexts } from '../markup/elements';

/** The cells that a pivot cache or a consolidation reads: those of a sheet, a table or a name. */
interface DataSource {
  sheetName: string;
  rangeName: string;
}

const DATA_SOURCE_ELEMENTS = 'worksheetSource|rangeSet|dataRef';

/** `[Book.xlsx]Site plan!PivotTable1`, in which the sheet name is never quoted. */
const PIVOT_TABLE_NAME_PATTERN = /^(\[[^\]]*\])?(.+)(![^!]*)$/;

/** A data source or hyperlink that has an `r:id` is in another file. */
export const isExternal = (tag: string): boolean => /\s[\w.-]+:id\s*=/.test(tag);

/** An external source is read as empty. */
const parseDataSource = (tag: string): DataSource => {
  const readName = (name: string): string =>
    isExternal(tag) ? '' : decodeXstring(readAttribute(tag, name) ?? '');
  return { sheetName: readName('sheet'), rangeName: readName('name') };
};

export const listDataSources = (xml: string): DataSource[] =>
  listStartTags(xml, DATA_SOURCE_ELEMENTS).map(parseDataSource);

export const translateDataSources = (
  workbook: Workbook,
  sheet: Sheet | null,
  xml: string,
): string =>
  replaceStartTags(xml, DATA_SOURCE_ELEMENTS, (tag) => {
    const name = findSheetByOriginalName(workbook, sheet, parseDataSource(tag).sheetName)?.name;
    return name ? withAttributes(tag, { sheet: encodeXstring(name) }) : tag;
  });

/** Translates the name by which a pivot chart refers to its pivot table. */
export const translatePivotSource = (workbook: Workbook, sheet: Sheet, chartXml: string): string =>
  replaceElements(chartXml, 'pivotSource', (sourceXml) =>
    replaceTexts(sourceXml, 'name', (text) => {
      const [, fileName = '', sheetName = '', tableName] =
        PIVOT_TABLE_NAME_PATTERN.exec(text) ?? [];
      const name = findSheetByOriginalName(workbook, sheet, sheetName)?.name;
      return name ? `${fileName}${name}${tableName}` : text;
    }),
  );
