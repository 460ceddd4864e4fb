import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { type DisplayedSheet, parseFlatSpreadsheet } from './flatSpreadsheet';

const CONVERSION_TIMEOUT_MS = 100_000;

/**
 * Opens an .xlsx file in LibreOffice, and returns what it shows on each sheet. Every call has a
 * profile of its own, so it is independent of the user's settings and of any running instance.
 */
export const inspectWorkbook = async (bytes: Uint8Array): Promise<DisplayedSheet[]> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'cellshot-interop-'));
  try {
    await writeFile(path.join(directory, 'workbook.xlsx'), bytes);
    const profileUrl = pathToFileURL(path.join(directory, 'profile')).href;
    await promisify(execFile)(
      'soffice',
      [
        `-env:UserInstallation=${profileUrl}`,
        '--headless',
        '--convert-to',
        'fods',
        'workbook.xlsx',
      ],
      { cwd: directory, timeout: CONVERSION_TIMEOUT_MS },
    );
    return parseFlatSpreadsheet(await readFile(path.join(directory, 'workbook.fods'), 'utf8'));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
};
