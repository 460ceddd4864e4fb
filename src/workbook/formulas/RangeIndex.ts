import { MAX_COLUMN_COUNT } from '../limits';
import { type CellPosition, countColumns, countRows, forEachCell, type Range } from '../range';

export interface RangeEntry<Value> {
  range: Range;
  value: Value;
}

interface Level<Value> {
  rowsPerBucket: number;
  columnsPerBucket: number;
  buckets: Map<number, RangeEntry<Value>[]>;
}

const LEVEL_FACTOR = 8;

const getBucketSpan = (count: number): number => {
  let span = 1;
  while (span < count) span *= LEVEL_FACTOR;
  return span;
};

const getBucketKey = (bucketRow: number, bucketColumn: number): number =>
  bucketRow * MAX_COLUMN_COUNT + bucketColumn;

/**
 * A hierarchical grid index. Each range is stored at the level whose buckets are at least its size,
 * so it occupies at most four buckets, and a lookup reads one bucket per level.
 */
export class RangeIndex<Value> {
  private readonly levels: Level<Value>[] = [];

  addEntry(entry: RangeEntry<Value>): void {
    const { range } = entry;
    const { rowsPerBucket, columnsPerBucket, buckets } = this.getLevel(range);
    const bucketRange = {
      firstRow: Math.floor(range.firstRow / rowsPerBucket),
      firstColumn: Math.floor(range.firstColumn / columnsPerBucket),
      lastRow: Math.floor(range.lastRow / rowsPerBucket),
      lastColumn: Math.floor(range.lastColumn / columnsPerBucket),
    };
    forEachCell(bucketRange, ({ row, column }) => {
      const key = getBucketKey(row, column);
      const bucket = buckets.get(key);
      if (bucket) bucket.push(entry);
      else buckets.set(key, [entry]);
    });
  }

  /** The buckets that hold every entry containing `position`, and other entries near it. */
  findBuckets({ row, column }: CellPosition): RangeEntry<Value>[][] {
    return this.levels
      .map(({ rowsPerBucket, columnsPerBucket, buckets }) =>
        buckets.get(
          getBucketKey(Math.floor(row / rowsPerBucket), Math.floor(column / columnsPerBucket)),
        ),
      )
      .filter((bucket) => bucket !== undefined);
  }

  private getLevel(range: Range): Level<Value> {
    const rowsPerBucket = getBucketSpan(countRows(range));
    const columnsPerBucket = getBucketSpan(countColumns(range));
    const existingLevel = this.levels.find(
      (level) =>
        level.rowsPerBucket === rowsPerBucket && level.columnsPerBucket === columnsPerBucket,
    );
    if (existingLevel) return existingLevel;
    const level: Level<Value> = { rowsPerBucket, columnsPerBucket, buckets: new Map() };
    this.levels.push(level);
    return level;
  }
}
