/** Workbooks whose parts refer to sheets and to each other. */
import type { Workbook } from '@/workbook/workbook';

import {
  buildRelationshipsXml,
  type RelationshipDefinition,
  ROOT_NAMESPACES,
  type SheetDefinition,
} from './buildXlsx';
import { buildWorkbook } from './workbooks';

/** Numbers the relationships from `rId1`, in the order of `targetsByType`. */
export const listRelationships = (
  targetsByType: Record<string, string>,
): RelationshipDefinition[] =>
  Object.entries(targetsByType).map(([type, target], index) => ({
    id: `rId${index + 1}`,
    type,
    target,
  }));

export const CHART_SHEET: SheetDefinition = {
  afterDataXml: '<drawing r:id="rId1"/>',
  relationships: listRelationships({ drawing: '../drawings/drawing1.xml' }),
};

/** The parts that `CHART_SHEET` needs. */
export const buildChartParts = (chartXml: string): Record<string, string> => ({
  'xl/drawings/drawing1.xml':
    '<wsDr><absoluteAnchor><graphicFrame><c:chart r:id="rId1"/></graphicFrame></absoluteAnchor></wsDr>',
  'xl/drawings/_rels/drawing1.xml.rels': buildRelationshipsXml(
    listRelationships({ chart: '../charts/chart1.xml' }),
  ),
  'xl/charts/chart1.xml': `<c:chartSpace>${chartXml}</c:chartSpace>`,
});

/** One sheet, "Site", with the table `Hours`, a chart, a print area and a workbook-wide name. */
export const buildReportWorkbook = (): Promise<Workbook> =>
  buildWorkbook({
    sheets: [
      {
        name: 'Site',
        cells: { A1: 'Count', A2: 4, C1: { formula: 'SUM(Hours[Count])+Site!A2', value: 8 } },
        afterDataXml: '<drawing r:id="rId1"/><tableParts><tablePart r:id="rId2"/></tableParts>',
        relationships: listRelationships({
          drawing: '../drawings/drawing1.xml',
          table: '../tables/table1.xml',
        }),
      },
    ],
    afterSheetsXml:
      '<definedNames><definedName name="_xlnm.Print_Area" localSheetId="0">Site!$A$1:$C$2</definedName><definedName name="Rate">Site!$A$2</definedName></definedNames>',
    parts: {
      ...buildChartParts('<c:f>Site!$A$2</c:f><c:f>[0]!Rate</c:f>'),
      'xl/tables/table1.xml': `<table ${ROOT_NAMESPACES} id="7" name="Hours" displayName="Hours" ref="A1:A2"><tableColumns><tableColumn id="1" name="Count"><totalsRowFormula>SUM(Hours[Count])</totalsRowFormula></tableColumn></tableColumns></table>`,
    },
  });

/**
 * The sheet "Pivot" has a pivot table of the sheet "Data", and a slicer is on
 * `slicerSheetName`.
 */
export const buildPivotWorkbook = (
  slicerSheetName: 'Pivot' | 'Filters' = 'Pivot',
): Promise<Workbook> => {
  const createSheet = (name: string, targets: Record<string, string>): SheetDefinition =>
    name === slicerSheetName
      ? {
          name,
          afterDataXml:
            '<drawing r:id="rId1"/><extLst><ext><x14:slicerList><x14:slicer r:id="rId2"/></x14:slicerList></ext></extLst>',
          relationships: listRelationships({
            drawing: '../drawing1.xml',
            slicer: '../slicer1.xml',
            ...targets,
          }),
        }
      : { name, relationships: listRelationships(targets) };
  return buildWorkbook({
    sheets: [
      { name: 'Data' },
      createSheet('Pivot', { pivotTable: '../pivotTable1.xml' }),
      createSheet('Filters', {}),
    ],
    afterSheetsXml:
      '<definedNames><definedName name="Slicer_Tag">#N/A</definedName></definedNames><pivotCaches><pivotCache cacheId="1" r:id="rIdPivot"/></pivotCaches>' +
      '<extLst><ext><x14:slicerCaches><x14:slicerCache r:id="rIdSlicer"/></x14:slicerCaches></ext></extLst>',
    relationships: [
      { id: 'rIdPivot', type: 'pivotCacheDefinition', target: 'pivotCache1.xml' },
      { id: 'rIdSlicer', type: 'slicerCache', target: 'slicerCache1.xml' },
    ],
    parts: {
      'xl/pivotTable1.xml': '<pivotTableDefinition name="Totals" cacheId="1"/>',
      'xl/_rels/pivotTable1.xml.rels': buildRelationshipsXml(
        listRelationships({ pivotCacheDefinition: 'pivotCache1.xml' }),
      ),
      'xl/pivotCache1.xml':
        '<pivotCacheDefinition><worksheetSource ref="A1:B9" sheet="Data"/></pivotCacheDefinition>',
      'xl/drawing1.xml':
        '<wsDr><absoluteAnchor><graphicFrame><a:graphicData uri="http://schemas.microsoft.com/office/drawing/2010/slicer"/></graphicFrame></absoluteAnchor></wsDr>',
      'xl/slicer1.xml': '<slicers><slicer name="Tag" cache="Slicer_Tag"/></slicers>',
      'xl/slicerCache1.xml':
        '<slicerCacheDefinition name="Slicer_Tag"><pivotTable tabId="2" name="Totals"/></slicerCacheDefinition>',
    },
  });
};
