import { useEffect, useState } from 'react';

import type { SheetSource } from '@/workbook/source';

export type SheetLoad =
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded' };

const LOADED: SheetLoad = { status: 'loaded' };
const NOT_STARTED: SheetLoad = { status: 'loading', fraction: 0 };

/** Loads `source` unless it is loaded, and renders again as the load progresses. */
export const useSheetLoad = (source: SheetSource): SheetLoad => {
  const [latest, setLatest] = useState<{ source: SheetSource; load: SheetLoad }>({
    source,
    load: NOT_STARTED,
  });
  const isLoaded = source.cellSource !== null;

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    const reportLoad = (load: SheetLoad): void => {
      if (isCurrent) setLatest({ source, load });
    };
    const reportProgress = (fraction: number): void => reportLoad({ status: 'loading', fraction });
    source.load({ onProgress: reportProgress }).then(
      () => reportLoad(LOADED),
      (error: unknown) => reportLoad({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [source, isLoaded]);

  if (isLoaded) return LOADED;
  return latest.source === source ? latest.load : NOT_STARTED;
};
