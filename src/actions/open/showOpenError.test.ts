import { waitForDialog } from '@test/dialogs';

import { type FileLimit, FileLimitError } from '@/workbook/fileErrors';

import { showOpenError } from './showOpenError';

describe('showOpenError', () => {
  it.each<[FileLimit, string]>([
    ['fileSize', '300 MB limit'],
    ['partSize', '200 MB limit'],
    ['partCount', 'limit of 20,000 parts'],
    ['xmlDoctype', 'DOCTYPE'],
    ['xmlDepth', 'limit of 100 levels'],
  ])('names the %s limit', async (limit, expectedText) => {
    void showOpenError(new FileLimitError(limit, 'limit exceeded'));

    expect((await waitForDialog()).message).toContain(expectedText);
  });
});
