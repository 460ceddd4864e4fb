import type { XlsxDefinition } from '@test/buildXlsx';
import { buildSheet } from '@test/workbooks';

import { DEFAULT_STYLE } from '@/workbook/style';

const readStyles = async (definition: XlsxDefinition) =>
  (await buildSheet({}, definition)).source.styles;

/** The first `xf` refers to the first record of each section. */
const readFirstStyle = async (sectionsXml: string, xfXml = '<xf/>') =>
  (await readStyles({ stylesXml: `${sectionsXml}<cellXfs>${xfXml}</cellXfs>` })).getStyle(0);

it('uses the default style without a styles part', async () => {
  const styles = await readStyles({ parts: { 'xl/styles.xml': null } });
  expect(styles.getStyle(0)).toEqual(DEFAULT_STYLE);
});

it('uses the first style for an unknown index', async () => {
  const styles = await readStyles({});
  expect(styles.getStyle(99)).toBe(styles.getStyle(0));
});

describe('fonts', () => {
  it('reads every property', async () => {
    const { font } = await readFirstStyle(
      '<fonts><font><b/><i val="1"/><strike/><u val="double"/><sz val="9.5"/><name val="Arial"/></font></fonts>',
    );
    expect(font).toEqual({
      name: 'Arial',
      size: 9.5,
      color: '#000000',
      bold: true,
      italic: true,
      underline: true,
      strike: true,
    });
  });

  it('reads flags that are explicitly off', async () => {
    const { font } = await readFirstStyle(
      '<fonts><font><b val="0"/><i val="false"/><u val="none"/></font></fonts>',
    );
    expect(font).toMatchObject({ bold: false, italic: false, underline: false });
  });

  it('counts a record inside mc:AlternateContent once', async () => {
    const alternateXml =
      '<mc:AlternateContent><mc:Choice><font><sz val="8"/></font></mc:Choice><mc:Fallback><font><sz val="8"/></font></mc:Fallback></mc:AlternateContent>';
    const styles = await readStyles({
      stylesXml: `<fonts>${alternateXml}<font><sz val="20"/></font></fonts><cellXfs><xf fontId="0"/><xf fontId="1"/></cellXfs>`,
    });
    expect([styles.getStyle(0).font.size, styles.getStyle(1).font.size]).toEqual([8, 20]);
  });

  it.each([
    ['Calibri', 11, 7],
    ['Calibri', 14, 10],
    ['Aptos Narrow', 11, 7],
    ['Arial', 8, 6],
    ['Arial', 10, 7],
    ['Arial', 12, 9],
    ['ＭＳ Ｐゴシック', 11, 8],
    ['Verdana', 12, 8],
  ])('gives %s %i a maxDigitWidth of %i', async (name, size, expectedWidth) => {
    const styles = await readStyles({
      stylesXml: `<fonts><font><sz val="${size}"/><name val="${name}"/></font></fonts>`,
    });
    expect(styles.maxDigitWidth).toBe(expectedWidth);
  });
});

describe('colors', () => {
  const buildFontsXml = (attributes: string): string =>
    `<fonts><font><color ${attributes}/></font></fonts>`;

  it.each([
    ['rgb="00ff8800"', '#FF8800'],
    ['rgb="FF8800"', '#FF8800'],
    ['indexed="10"', '#FF0000'],
    ['indexed="64"', '#000000'],
    ['auto="1"', '#000000'],
    ['theme="0"', '#FFFFFF'],
    ['theme="0" tint="-0.249977111117893"', '#BFBFBF'],
    ['theme="4" tint="0.39997558519241921"', '#8FAADC'],
  ])('resolves %s to %s', async (attributes, expectedColor) => {
    expect((await readFirstStyle(buildFontsXml(attributes))).font.color).toBe(expectedColor);
  });

  it('uses the indexed colors of the file', async () => {
    const colorsXml =
      '<colors><indexedColors><rgbColor rgb="FF000000"/><rgbColor rgb="FF123456"/></indexedColors></colors>';
    expect((await readFirstStyle(buildFontsXml('indexed="1"') + colorsXml)).font.color).toBe(
      '#123456',
    );
  });

  it.each([
    [0, '#FAFAFA'],
    [1, '#111111'],
  ])('reads theme color %i from the theme part', async (themeIndex, expectedColor) => {
    const styles = await readStyles({
      stylesXml: buildFontsXml(`theme="${themeIndex}"`),
      relationships: [{ id: 'rId9', type: 'theme', target: 'theme.xml' }],
      parts: {
        'xl/theme.xml': `<a:theme><a:themeElements><a:clrScheme>
          <a:dk1><a:sysClr val="windowText" lastClr="111111"/></a:dk1>
          <a:lt1><a:srgbClr val="FAFAFA"/></a:lt1>
        </a:clrScheme></a:themeElements></a:theme>`,
      },
    });
    expect(styles.getStyle(0).font.color).toBe(expectedColor);
  });
});

it.each([
  ['no pattern', '<patternFill patternType="none"><fgColor rgb="FFFF0000"/></patternFill>', null],
  [
    'a solid fill',
    '<patternFill patternType="solid"><fgColor rgb="FFFFFF00"/><bgColor indexed="64"/></patternFill>',
    '#FFFF00',
  ],
  ['a pattern', '<patternFill patternType="lightGray"/>', '#BFBFBF'],
  [
    'a gradient',
    '<gradientFill><stop><color rgb="FFFF0000"/></stop><stop><color rgb="FF0000FF"/></stop></gradientFill>',
    '#800080',
  ],
])('reduces %s to one fill color', async (_, fillXml, expectedColor) => {
  expect((await readFirstStyle(`<fills><fill>${fillXml}</fill></fills>`)).fillColor).toBe(
    expectedColor,
  );
});

describe('borders', () => {
  it('reads the style and color of each edge', async () => {
    const { borders } = await readFirstStyle(`<borders><border diagonalUp="1">
      <left style="double"><color rgb="FFFF0000"/></left><right style="none"/><top/>
      <bottom style="thin"/><diagonal style="hair"/>
    </border></borders>`);
    expect(borders).toEqual({
      left: { style: 'double', color: '#FF0000' },
      right: null,
      top: null,
      bottom: { style: 'thin', color: '#000000' },
      diagonalUp: { style: 'hair', color: '#000000' },
      diagonalDown: null,
    });
  });

  it('reads the start and end edges of a strict file', async () => {
    const { borders } = await readFirstStyle(
      '<borders><border><start style="thin"/><end style="thick"/></border></borders>',
    );
    expect(borders).toMatchObject({ left: { style: 'thin' }, right: { style: 'thick' } });
  });
});

it('reads the alignment', async () => {
  const style = await readFirstStyle(
    '',
    '<xf><alignment horizontal="right" vertical="top" indent="2" textRotation="255" wrapText="1" shrinkToFit="true"/></xf>',
  );
  expect(style).toMatchObject({
    horizontalAlignment: 'right',
    verticalAlignment: 'top',
    indent: 2,
    textRotation: 255,
    wrap: true,
    shrinkToFit: true,
  });
});

it('reads the protection flags', async () => {
  const style = await readFirstStyle('', '<xf><protection locked="0" hidden="1"/></xf>');
  expect(style).toMatchObject({ isLocked: false, isFormulaHidden: true });
});

it('prefers the format code in the file to the built-in one', async () => {
  const style = await readFirstStyle(
    '<numFmts><numFmt numFmtId="5" formatCode="0&quot; kg&quot;"/></numFmts>',
    '<xf numFmtId="5"/>',
  );
  expect(style.numberFormat).toBe('0" kg"');
});
