import { parseMarker } from '@test/commands';
import { createOneCellAnchor } from '@test/sheetParts';
import { buildSheet } from '@test/workbooks';

import type { Anchor, Rectangle, Shape } from '../drawing';
import { findDrawingsInBounds, getUncroppedBounds, getUnrotatedSize } from './drawingBounds';
import { layOutShapeLabel } from './shapeLabel';
import { createSheetLayout } from './sheetAxes';

const AREA = { x: 0, y: 0, width: 400, height: 400 };

const SHAPE: Shape = {
  id: '1',
  zIndex: 0,
  kind: 'chart',
  name: 'Chart 1',
  text: '',
  anchor: createOneCellAnchor('B2', 100, 40),
};

const findBounds = async (changes: Partial<Shape>): Promise<Rectangle | undefined> =>
  findDrawingsInBounds(createSheetLayout(await buildSheet({})), [{ ...SHAPE, ...changes }], AREA)[0]
    ?.bounds;

describe('findDrawingsInBounds', () => {
  it.each<Anchor>([
    createOneCellAnchor('B2', 100, 40),
    { kind: 'twoCell', editAs: 'twoCell', from: parseMarker('B2'), to: parseMarker('C4', 36) },
    { kind: 'absolute', bounds: { x: 64, y: 20, width: 100, height: 40 } },
  ])('positions a $kind anchor', async (anchor) => {
    expect(await findBounds({ anchor })).toEqual({ x: 64, y: 20, width: 100, height: 40 });
  });

  it('keeps an offset inside its cell', async () => {
    const anchor: Anchor = {
      kind: 'oneCell',
      from: parseMarker('A1', 300),
      size: { width: 9, height: 9 },
    };
    expect((await findBounds({ anchor }))?.x).toBe(64);
  });

  it('positions a group member within the anchor of its group', async () => {
    const groupBounds = { x: 0.5, y: 0.25, width: 0.5, height: 0.5 };
    expect(await findBounds({ groupBounds })).toEqual({ x: 114, y: 30, width: 50, height: 20 });
  });

  it('gives a straight line a thickness', async () => {
    expect((await findBounds({ anchor: createOneCellAnchor('B2', 100, 0) }))?.height).toBe(1);
  });

  it('leaves out a drawing outside the area', async () => {
    expect(await findBounds({ anchor: createOneCellAnchor('A50', 100, 40) })).toBeUndefined();
  });
});

it.each([
  [44, 100],
  [45, 40],
  [135, 100],
  [270, 40],
])(
  'makes a 100 × 40 anchor at %i degrees %i px wide before rotating',
  (rotation, expectedWidth) => {
    expect(getUnrotatedSize({ width: 100, height: 40 }, rotation).width).toBe(expectedWidth);
  },
);

it('enlarges and shifts an image so that only its cropped part shows', () => {
  const crop = { left: 0.25, right: 0.25, top: 0.5, bottom: 0 };
  expect(getUncroppedBounds({ width: 100, height: 40 }, crop)).toEqual({
    x: -50,
    y: -40,
    width: 200,
    height: 80,
  });
});

it.each([
  ['chart', 'Hours', 'Chart: Hours'],
  ['shape', 'Sign here', 'Sign here'],
  ['unsupportedPicture', '', 'Picture'],
] as const)('labels a %s with the text %p as %p', (kind, text, expectedLabel) => {
  expect(layOutShapeLabel({ ...SHAPE, kind, text }, AREA)?.spans[0]?.text).toBe(expectedLabel);
});

it('starts the label of a check box at its left edge', () => {
  expect(layOutShapeLabel({ ...SHAPE, text: '☒ Guard fitted' }, AREA)?.bounds.x).toBe(3);
});
