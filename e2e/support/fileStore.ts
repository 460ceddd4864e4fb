import type { Page } from '@playwright/test';

/** Changes a file in the dev entry point's store from outside the app. A null `text` deletes it. */
export const setStoredFile = (page: Page, uri: string, text: string | null): Promise<void> =>
  page.evaluate(
    (file) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open('cellshot');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          const files = transaction.objectStore('files');
          if (file.text === null) files.delete(file.uri);
          else files.put([new Blob([file.text])], file.uri);
          transaction.oncomplete = () => resolve();
        };
      }),
    { uri, text },
  );
