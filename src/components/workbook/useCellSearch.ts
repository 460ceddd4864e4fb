import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import { type CellMatch, findCells } from '@/workbook/findCells';
import type { Sheet } from '@/workbook/workbook';

const DEBOUNCE_DELAY_MS = 150;
const RENDER_INTERVAL_MS = 100;

export interface CellSearch {
  query: string;
  status: 'searching' | 'complete' | 'failed';
  matches: readonly CellMatch[];
}

/** Searches `sheet` once typing pauses, and returns the matches of `query` as they are found. */
export const useCellSearch = (sheet: Sheet, query: string): CellSearch => {
  const [search, setSearch] = useState<CellSearch | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportMatches = throttle(
      (matches: CellMatch[]) => setSearch({ query, status: 'searching', matches }),
      RENDER_INTERVAL_MS,
    );
    const reportResult = (status: CellSearch['status'], matches: CellMatch[]): void => {
      reportMatches.cancel();
      if (!signal.aborted) setSearch({ query, status, matches });
    };
    const timer = setTimeout(() => {
      findCells(sheet, query, { signal, onMatches: reportMatches }).then(
        (matches) => reportResult('complete', matches),
        () => reportResult('failed', []),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      reportMatches.cancel();
      controller.abort();
    };
  }, [sheet, query]);

  return search?.query === query ? search : { query, status: 'searching', matches: [] };
};
