import { buildCellSource, parseRange } from '@test/workbooks';

describe('columns', () => {
  it('reads a col element', async () => {
    const { columnSpans } = await buildCellSource({
      beforeDataXml: '<cols><col min="2" max="3" width="12.5" hidden="1" style="4"/></cols>',
    });
    expect(columnSpans).toEqual([
      { firstColumn: 1, lastColumn: 2, width: 12.5, isHidden: true, styleIndex: 4 },
    ]);
  });

  it('sorts spans, removes their overlaps and ends them at the last column', async () => {
    const { columnSpans } = await buildCellSource({
      beforeDataXml:
        '<cols><col min="3" max="99999"/></cols><cols><col min="1" max="4"/><col min="2" max="2"/></cols>',
    });
    expect(columnSpans).toMatchObject([
      { firstColumn: 0, lastColumn: 3 },
      { firstColumn: 4, lastColumn: 16_383 },
    ]);
  });
});

describe('default sizes', () => {
  it('reads sheetFormatPr', async () => {
    const source = await buildCellSource({
      beforeDataXml:
        '<sheetFormatPr baseColWidth="10" defaultColWidth="3.5" defaultRowHeight="18" customHeight="1"/>',
    });
    expect(source).toMatchObject({
      baseColumnWidth: 10,
      defaultColumnWidth: 3.5,
      defaultRowHeight: 18,
      isDefaultRowHeightCustom: true,
    });
  });

  it('ignores default sizes of zero', async () => {
    const source = await buildCellSource({
      beforeDataXml: '<sheetFormatPr defaultColWidth="0" defaultRowHeight="0"/>',
    });
    expect(source).toMatchObject({
      baseColumnWidth: 8,
      defaultColumnWidth: null,
      defaultRowHeight: 15,
    });
  });
});

describe('the view', () => {
  const readView = async (sheetViewXml: string) =>
    (await buildCellSource({ beforeDataXml: `<sheetViews>${sheetViewXml}</sheetViews>` })).view;

  it('reads the display flags', async () => {
    expect(
      await readView('<sheetView showGridLines="false" showZeros="0" rightToLeft="1"/>'),
    ).toMatchObject({ showGridLines: false, showZeros: false, isRightToLeft: true });
  });

  it.each(['frozen', 'frozenSplit'])('reads a %s pane', async (state) => {
    expect(
      await readView(`<sheetView><pane xSplit="1" ySplit="2.0" state="${state}"/></sheetView>`),
    ).toMatchObject({ frozenColumnCount: 1, frozenRowCount: 2 });
  });

  it('freezes nothing for a split pane', async () => {
    expect(
      await readView('<sheetView><pane xSplit="2400" ySplit="900"/></sheetView>'),
    ).toMatchObject({ frozenColumnCount: 0, frozenRowCount: 0 });
  });
});

describe('data validations', () => {
  it('reads a validation of several ranges', async () => {
    const { dataValidations } = await buildCellSource({
      afterDataXml:
        '<dataValidations><dataValidation type="list" sqref="A1:A3 C:C"><formula1>"Yes,No"</formula1></dataValidation></dataValidations>',
    });
    expect(dataValidations).toEqual([
      {
        type: 'list',
        formula: '"Yes,No"',
        ranges: [parseRange('A1:A3'), parseRange('C1:C1048576')],
      },
    ]);
  });

  it('reads an x14 validation', async () => {
    const { dataValidations } = await buildCellSource({
      afterDataXml:
        '<extLst><ext><x14:dataValidations><x14:dataValidation type="list">' +
        '<x14:formula1><xm:f>Lists!$A$1:$A$4</xm:f></x14:formula1><xm:sqref>B2</xm:sqref>' +
        '</x14:dataValidation></x14:dataValidations></ext></extLst>',
    });
    expect(dataValidations).toEqual([
      { type: 'list', formula: 'Lists!$A$1:$A$4', ranges: [parseRange('B2')] },
    ]);
  });
});

it('reads merged areas', async () => {
  const { merges } = await buildCellSource({ merges: ['A1:B2', 'D4:D9'] });
  expect(merges).toEqual([parseRange('A1:B2'), parseRange('D4:D9')]);
});

it('reads the filter range', async () => {
  const { autoFilterRange } = await buildCellSource({ afterDataXml: '<autoFilter ref="A1:C9"/>' });
  expect(autoFilterRange).toEqual(parseRange('A1:C9'));
});

it('reads the range of a pivot table', async () => {
  const { pivotRanges } = await buildCellSource(
    { relationships: [{ id: 'rId1', type: 'pivotTable', target: '../pivot.xml' }] },
    {
      parts: {
        'xl/pivot.xml': '<pivotTableDefinition><location ref="A3:C8"/></pivotTableDefinition>',
      },
    },
  );
  expect(pivotRanges).toEqual([parseRange('A3:C8')]);
});
