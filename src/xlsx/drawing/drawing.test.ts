import { buildRelationshipsXml } from '@test/buildXlsx';
import { buildCellSource } from '@test/workbooks';
import mapValues from 'lodash/mapValues';

const FROM_XML =
  '<from><col>1</col><colOff>95250</colOff><row>2</row><rowOff>19050</rowOff></from>';
const TO_XML = '<to><col>3</col><colOff>0</colOff><row>4</row><rowOff>0</rowOff></to>';
const EXTENT_XML = '<ext cx="952500" cy="476250"/>';
const EXPECTED_FROM = { column: 1, columnOffset: 10, row: 2, rowOffset: 2 };

const readDrawing = (anchorsXml: string) =>
  buildCellSource(
    {
      afterDataXml: '<drawing r:id="rId1"/>',
      relationships: [{ id: 'rId1', type: 'drawing', target: '../drawing.xml' }],
    },
    {
      parts: {
        'xl/drawing.xml': `<wsDr>${anchorsXml}</wsDr>`,
        'xl/_rels/drawing.xml.rels': buildRelationshipsXml([
          { id: 'png', type: 'image', target: 'media/logo.png' },
          { id: 'emf', type: 'image', target: 'media/plan.emf' },
        ]),
        'xl/media/logo.png': 'png',
        'xl/media/plan.emf': 'emf',
      },
    },
  );

const buildAnchorXml = (objectXml: string): string =>
  `<oneCellAnchor>${FROM_XML}${EXTENT_XML}${objectXml}</oneCellAnchor>`;

const readObject = (objectXml: string) => readDrawing(buildAnchorXml(objectXml));

const buildPictureXml = ({
  attributes = 'name="Logo"',
  fillXml = '<a:blip r:embed="png"/>',
  transformXml = '',
} = {}): string =>
  `<pic><nvPicPr><cNvPr id="2" ${attributes}/></nvPicPr><blipFill>${fillXml}</blipFill><spPr>${transformXml}</spPr></pic>`;

describe('anchors', () => {
  it.each([
    [
      'twoCellAnchor',
      FROM_XML + TO_XML,
      {
        kind: 'twoCell',
        editAs: 'twoCell',
        from: EXPECTED_FROM,
        to: { column: 3, columnOffset: 0, row: 4, rowOffset: 0 },
      },
    ],
    [
      'oneCellAnchor',
      FROM_XML + EXTENT_XML,
      { kind: 'oneCell', from: EXPECTED_FROM, size: { width: 100, height: 50 } },
    ],
    [
      'absoluteAnchor',
      `<pos x="9525" y="19050"/>${EXTENT_XML}`,
      { kind: 'absolute', bounds: { x: 1, y: 2, width: 100, height: 50 } },
    ],
  ])('reads a %s in px', async (name, positionXml, expectedAnchor) => {
    const { pictures } = await readDrawing(`<${name}>${positionXml}${buildPictureXml()}</${name}>`);
    expect(pictures[0]?.anchor).toEqual(expectedAnchor);
  });

  it('reads an anchor inside mc:AlternateContent once', async () => {
    const anchorXml = buildAnchorXml(buildPictureXml());
    const { pictures } = await readDrawing(
      `<mc:AlternateContent><mc:Choice>${anchorXml}</mc:Choice><mc:Fallback>${anchorXml}</mc:Fallback></mc:AlternateContent>`,
    );
    expect(pictures).toHaveLength(1);
  });

  it('gives pictures with one shape id their own ids, in stacking order', async () => {
    const { pictures } = await readDrawing(buildAnchorXml(buildPictureXml()).repeat(2));
    expect(pictures).toMatchObject([
      { id: 'original-0', zIndex: 0 },
      { id: 'original-1', zIndex: 1 },
    ]);
  });

  it('opens a sheet whose drawing part was never written', async () => {
    const { pictures } = await buildCellSource({ afterDataXml: '<drawing r:id="rId1"/>' });
    expect(pictures).toEqual([]);
  });
});

describe('pictures', () => {
  it('reads the media part and the description', async () => {
    const { pictures } = await readObject(
      buildPictureXml({ attributes: 'name="Logo" descr="A &amp; B"' }),
    );
    expect(pictures).toMatchObject([
      { media: { kind: 'package', mediaPath: 'xl/media/logo.png' }, description: 'A & B' },
    ]);
  });

  it('recognizes a Cellshot photo by its name', async () => {
    const { pictures } = await readObject(
      buildPictureXml({ attributes: 'name="Cellshot photo 2 (v1, 800x600, fill)"' }),
    );
    expect(pictures[0]?.photo).toEqual({
      size: { sizeMode: 'fill' },
      pixelWidth: 800,
      pixelHeight: 600,
    });
  });

  it.each(['l="25000" b="10000"', 'l="25%" b="10%"'])('reads the crop %s', async (attributes) => {
    const { pictures } = await readObject(
      buildPictureXml({ fillXml: `<a:blip r:embed="png"/><a:srcRect ${attributes}/>` }),
    );
    expect(pictures[0]?.crop).toEqual({ left: 0.25, top: 0, right: 0, bottom: 0.1 });
  });

  it('reads the rotation and flips', async () => {
    const { pictures } = await readObject(
      buildPictureXml({ transformXml: '<a:xfrm rot="-5400000" flipH="1" flipV="1"/>' }),
    );
    expect(pictures).toMatchObject([
      { rotation: 270, isFlippedHorizontally: true, isFlippedVertically: true },
    ]);
  });

  it('uses the fallback image when the first one cannot be decoded', async () => {
    const fillXml =
      '<mc:AlternateContent><mc:Choice><a:blip r:embed="emf"/></mc:Choice><mc:Fallback><a:blip r:embed="png"/></mc:Fallback></mc:AlternateContent>';
    const { pictures } = await readObject(buildPictureXml({ fillXml }));
    expect(pictures[0]?.media).toMatchObject({ mediaPath: 'xl/media/logo.png' });
  });

  it('does not show a hidden object', async () => {
    expect(await readObject(buildPictureXml({ attributes: 'hidden="1"' }))).toMatchObject({
      pictures: [],
      shapes: [],
    });
  });
});

describe('groups', () => {
  /** The top-left quarter of the child space of `buildGroupXml`. */
  const QUARTER_XML = '<a:off x="100" y="100"/><a:ext cx="400" cy="200"/>';
  const MEMBER_XML = buildPictureXml({ transformXml: `<a:xfrm>${QUARTER_XML}</a:xfrm>` });

  const buildGroupXml = (memberXml: string, attributes = ''): string =>
    `<grpSp><nvGrpSpPr/><grpSpPr><a:xfrm ${attributes}>${QUARTER_XML}<a:chOff x="100" y="100"/><a:chExt cx="800" cy="400"/></a:xfrm></grpSpPr>${memberXml}</grpSp>`;

  it.each([
    ['a group', buildGroupXml(MEMBER_XML), { x: 0, y: 0, width: 0.5, height: 0.5 }],
    [
      'a nested group',
      buildGroupXml(buildGroupXml(MEMBER_XML)),
      { x: 0, y: 0, width: 0.25, height: 0.25 },
    ],
    [
      'a flipped group',
      buildGroupXml(MEMBER_XML, 'flipV="1"'),
      { x: 0, y: 0.5, width: 0.5, height: 0.5 },
    ],
    [
      'a rotated group',
      buildGroupXml(MEMBER_XML, 'rot="5400000"'),
      { x: 0.5, y: 0, width: 0.5, height: 0.5 },
    ],
  ])('positions a member of %s', async (_, groupXml, expectedBounds) => {
    const { pictures } = await readObject(groupXml);
    expect(pictures[0]?.groupBounds).toEqual(
      mapValues(expectedBounds, (value): unknown => expect.closeTo(value)),
    );
  });

  it('adds the rotation and flips of a group to its members', async () => {
    const { pictures } = await readObject(buildGroupXml(MEMBER_XML, 'rot="5400000" flipH="1"'));
    expect(pictures).toMatchObject([{ rotation: 90, isFlippedHorizontally: true }]);
  });
});

describe('outlines', () => {
  it.each([
    ['an EMF picture', '<a:blip r:embed="emf"/>'],
    ['a linked picture', '<a:blip r:link="png"/>'],
    ['a picture without media', '<a:blip r:embed="missing"/>'],
  ])('outlines %s', async (_, fillXml) => {
    expect(await readObject(buildPictureXml({ fillXml }))).toMatchObject({
      pictures: [],
      shapes: [{ kind: 'unsupportedPicture', name: 'Logo' }],
    });
  });

  it('does not outline a shape without fill, line or text', async () => {
    const { shapes } = await readObject(
      '<sp><spPr><a:noFill/><a:ln><a:noFill/></a:ln></spPr></sp>',
    );
    expect(shapes).toEqual([]);
  });

  it('outlines a chart', async () => {
    const { shapes } = await readObject(`<graphicFrame>
      <nvGraphicFramePr><cNvPr id="2" name="Hours"/></nvGraphicFramePr>
      <a:graphic><a:graphicData><c:chart r:id="rId1"/></a:graphicData></a:graphic>
    </graphicFrame>`);
    expect(shapes).toMatchObject([{ kind: 'chart', name: 'Hours', text: '' }]);
  });

  it('reads the lines of text in a shape', async () => {
    const { shapes } = await readObject(`<sp><txBody>
      <a:p><a:r><a:t>Sign </a:t></a:r><a:r><a:t>here</a:t></a:r><a:br/><a:r><a:t>and</a:t></a:r></a:p>
      <a:p><a:fld><a:t>date</a:t></a:fld></a:p>
    </txBody></sp>`);
    expect(shapes).toMatchObject([{ kind: 'shape', text: 'Sign here\nand\ndate' }]);
  });
});
