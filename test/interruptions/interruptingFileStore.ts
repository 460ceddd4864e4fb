import noop from 'lodash/noop';

import type { FileStore } from '../../dev/fileStore';

export type InterruptionKind = 'crash' | 'error';

interface InterruptingFileStore {
  store: FileStore;
  /** Describes each operation so far, such as `appendFile storage/drafts/1/journal.jsonl`. */
  operations: string[];
  /** Resolves at the moment of a crash. */
  crash: Promise<void>;
}

/**
 * Interrupts the operation with the index `operationIndex`; a write stores half of its bytes first.
 * An `error` rejects that one operation. After a `crash`, no operation ever settles.
 */
export const createInterruptingFileStore = (
  baseStore: FileStore,
  kind: InterruptionKind,
  operationIndex: number,
): InterruptingFileStore => {
  const operations: string[] = [];
  let reportCrash = noop;
  const crash = new Promise<void>((resolve) => (reportCrash = resolve));

  const intercept =
    <Rest extends unknown[], Result>(
      runOperation: (key: string, ...rest: Rest) => Promise<Result>,
      runPartially: (key: string, ...rest: Rest) => unknown = noop,
    ) =>
    async (key: string, ...rest: Rest): Promise<Result> => {
      if (kind === 'crash' && operations.length > operationIndex) return new Promise(noop);
      const index = operations.push(`${runOperation.name} ${key}`) - 1;
      if (index !== operationIndex) return runOperation(key, ...rest);
      await runPartially(key, ...rest);
      if (kind === 'error') throw new Error(`${runOperation.name} of ${key} failed: EIO`);
      reportCrash();
      return new Promise(noop);
    };

  const interceptWrite = (write: FileStore['writeFile']): FileStore['writeFile'] =>
    intercept(write, (key, bytes) => write(key, bytes.subarray(0, bytes.length / 2)));

  const store: FileStore = {
    ...baseStore,
    writeFile: interceptWrite(baseStore.writeFile),
    appendFile: interceptWrite(baseStore.appendFile),
    moveFile: intercept(baseStore.moveFile),
    deleteFile: intercept(baseStore.deleteFile),
    readFile: intercept(baseStore.readFile),
    readUri: intercept(baseStore.readUri),
    listKeys: intercept(baseStore.listKeys),
    getFileSize: intercept(baseStore.getFileSize),
  };
  return { store, operations, crash };
};
