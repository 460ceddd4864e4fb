import type JSZip from 'jszip';

import { yieldWhenDue } from '@/helpers/task';

export type ZipStream = JSZip.JSZipStreamHelper<Uint8Array>;

/**
 * Passes each chunk to `consumeChunk`, in order. The stream is paused meanwhile, which provides
 * back-pressure and lets the UI paint: jszip's own scheduling is a microtask on a phone.
 */
export const consumeStream = (
  stream: ZipStream,
  consumeChunk: (chunk: Uint8Array, metadata: JSZip.JSZipMetadata) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> =>
  new Promise((resolve, reject) => {
    // One step of jszip can emit several chunks, even after `pause`.
    let queue = Promise.resolve();
    let queuedCount = 0;
    stream.on('data', (chunk, metadata) => {
      stream.pause();
      queuedCount += 1;
      queue = queue.then(async () => {
        await consumeChunk(chunk, metadata);
        await yieldWhenDue(signal);
        queuedCount -= 1;
        if (queuedCount === 0) stream.resume();
      });
      queue.catch(reject);
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(queue));
    stream.resume();
  });
