import { createAxis, listTracks } from './axis';
import { listBandIndexes, listBandRows, listRowRuns } from './placeholders';

const createRows = (sizesByIndex: Record<number, number>) =>
  createAxis({
    count: 100,
    defaultSize: 20,
    indexes: Object.keys(sizesByIndex).map(Number),
    sizes: Object.values(sizesByIndex),
  });

it('starts a new run of row numbers at each change of height', () => {
  expect(listRowRuns(listTracks(createRows({ 2: 50 }), 0, 110))).toEqual([
    { start: 0, rowHeight: 20, rowNumbers: [1, 2] },
    { start: 40, rowHeight: 50, rowNumbers: [3] },
    { start: 90, rowHeight: 20, rowNumbers: [4] },
  ]);
});

it('leaves the number of a hidden row out of its run', () => {
  expect(listRowRuns(listTracks(createRows({ 1: 0 }), 0, 60))[0]?.rowNumbers).toEqual([1, 3, 4]);
});

it('gives a row that spans two bands to the first only', () => {
  expect(listBandRows({ rows: createRows({ 0: 400 }), zoom: 1, index: 1 })[0]?.index).toBe(1);
});

it('adds bands in the direction of a fling', () => {
  const bounds = { x: 0, y: 3200, width: 400, height: 320 };
  expect(listBandIndexes(bounds, 1, 2560)).toEqual([9, 10, 11, 12, 13, 14, 15]);
});
