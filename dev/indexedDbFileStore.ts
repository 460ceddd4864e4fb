import { createStore, del, get, keys, promisifyRequest, set, update } from 'idb-keyval';
import range from 'lodash/range';

import { yieldWhenDue } from '@/helpers/task';

import type { FileStore } from './fileStore';

/** A phone copies and hashes files on a background thread. Here, chunks keep each task short. */
const CHUNK_BYTES = 2 ** 20;

const createBlob = (bytes: Uint8Array): Blob => new Blob([bytes as Uint8Array<ArrayBuffer>]);

const listChunks = (bytes: Uint8Array): Uint8Array[] =>
  range(0, bytes.length, CHUNK_BYTES).map((offset) => bytes.subarray(offset, offset + CHUNK_BYTES));

const createBlobs = async (bytes: Uint8Array): Promise<Blob[]> => {
  const blobs: Blob[] = [];
  for (const chunk of listChunks(bytes)) {
    if (blobs.length > 0) await yieldWhenDue();
    blobs.push(createBlob(chunk));
  }
  return blobs;
};

const readBlob = async (blob: Blob): Promise<Uint8Array> => {
  const bytes = new Uint8Array(blob.size);
  for (const offset of range(0, blob.size, CHUNK_BYTES)) {
    bytes.set(new Uint8Array(await blob.slice(offset, offset + CHUNK_BYTES).arrayBuffer()), offset);
  }
  return bytes;
};

const computeDigest = async (bytes: Uint8Array): Promise<Uint8Array> =>
  new Uint8Array(await crypto.subtle.digest('SHA-1', bytes as Uint8Array<ArrayBuffer>));

const computeHash = async (bytes: Uint8Array): Promise<string> => {
  const chunkDigests: number[] = [];
  for (const chunk of listChunks(bytes)) {
    chunkDigests.push(...(await computeDigest(chunk)));
    await yieldWhenDue();
  }
  const digest = await computeDigest(new Uint8Array(chunkDigests));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
};

/** Stores each file as a list of blobs, so that an append does not copy the earlier bytes. */
export const createIndexedDbFileStore = (): FileStore => {
  const database = createStore('cellshot', 'files');

  const findBlob = async (key: string): Promise<Blob | undefined> => {
    const chunks = await get<Blob[]>(key, database);
    return chunks && new Blob(chunks);
  };

  return {
    readFile: async (key) => {
      const blob = await findBlob(key);
      return blob && readBlob(blob);
    },
    writeFile: async (key, bytes) => set(key, await createBlobs(bytes), database),
    appendFile: (key, bytes) =>
      update<Blob[]>(key, (chunks = []) => [...chunks, createBlob(bytes)], database),
    moveFile: (sourceKey, destinationKey) =>
      database('readwrite', async (files) => {
        const chunks: unknown = await promisifyRequest(files.get(sourceKey));
        if (!chunks) throw new Error(`file ${sourceKey} does not exist`);
        files.delete(sourceKey);
        files.put(chunks, destinationKey);
        await promisifyRequest(files.transaction);
      }),
    deleteFile: (key) => del(key, database),
    listKeys: async (prefix) =>
      (await keys<string>(database)).filter((key) => key.startsWith(prefix)),
    getFileSize: async (key) => (await findBlob(key))?.size ?? null,
    getUri: async (key) => {
      const blob = await findBlob(key);
      if (!blob) throw new Error(`file ${key} does not exist`);
      return URL.createObjectURL(blob);
    },
    readUri: async (uri) => readBlob(await (await fetch(uri)).blob()),
    computeHash,
  };
};
