import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import { XLSX_MIME_TYPE } from '@/services/documents';
import { SAMPLE_ASSET_MODULE_ID, SAMPLE_FILE_NAME } from '@/services/sampleAsset';

import type { NamedFile } from './fakeDocumentSourceService';

export const pickFile = async (): Promise<NamedFile | null> => {
  const { assets } = await getDocumentAsync({ type: XLSX_MIME_TYPE, base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
};

export const readSampleFile = async (): Promise<NamedFile> => {
  const response = await fetch(Asset.fromModule(SAMPLE_ASSET_MODULE_ID).uri);
  return { name: SAMPLE_FILE_NAME, bytes: new Uint8Array(await response.arrayBuffer()) };
};

/** Simulates "Open with": a file that is dropped on the page is reported as incoming. */
export const subscribeToIncomingUrls = (listener: (url: string) => void): (() => void) => {
  const handleDrop = (event: DragEvent): void => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) listener(`${URL.createObjectURL(file)}#/${encodeURIComponent(file.name)}`);
  };
  const controller = new AbortController();
  window.addEventListener('dragover', (event) => event.preventDefault(), {
    signal: controller.signal,
  });
  window.addEventListener('drop', handleDrop, { signal: controller.signal });
  return () => controller.abort();
};
