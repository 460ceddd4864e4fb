import { readFixture, readSampleReport } from '@test/fixtures';
import { loadWorkbook } from '@test/workbooks';
import fc from 'fast-check';
import JSZip from 'jszip';

import { getCellText } from '@/workbook/displayText';
import { FileLimitError, UnsupportedFileError } from '@/workbook/fileErrors';
import { getCellStyle } from '@/workbook/sheetCells';
import { getCellSource, type Sheet } from '@/workbook/workbook';

interface Mutation {
  /** The position of the mutation, in millionths of the length. */
  position: number;
  /** Null truncates at the position. */
  xorMask: number | null;
}

const REJECTED = 'rejected';
const POSITION_COUNT = 1_000_000;
const RUN_OPTIONS = { seed: 20270107, numRuns: 60, unbiased: true };

const mutationArbitrary = fc.record<Mutation>({
  position: fc.nat(POSITION_COUNT - 1),
  xorMask: fc.option(fc.integer({ min: 1, max: 255 })),
});

const mutateBytes = (bytes: Uint8Array, { position, xorMask }: Mutation): Uint8Array => {
  const offset = Math.floor((position / POSITION_COUNT) * bytes.length);
  if (xorMask === null) return bytes.slice(0, offset);
  return bytes.map((byte, index) => (index === offset ? byte ^ xorMask : byte));
};

const serializeSheet = (sheet: Sheet): string => {
  const { storedRows, getRowCells, merges, pictures } = getCellSource(sheet);
  const cells = storedRows.flatMap((row) =>
    [...getRowCells(row).keys()].map((column) => [
      getCellText(sheet, { row, column }),
      getCellStyle(sheet, { row, column }).fillColor,
    ]),
  );
  return JSON.stringify([sheet.name, cells, merges, pictures]);
};

/** Any error other than a rejection on opening propagates, and fails the test. */
const readContent = async (bytes: Uint8Array): Promise<string> => {
  const workbook = await loadWorkbook(bytes).catch((error: unknown) => {
    if (error instanceof UnsupportedFileError || error instanceof FileLimitError) return null;
    throw error;
  });
  return workbook ? workbook.sheets.map(serializeSheet).join() : REJECTED;
};

describe.each([
  ['the sample report', readSampleReport()],
  ['daily_report.xlsx', readFixture('daily_report.xlsx')],
])('damaged copies of %s', (_, bytes) => {
  it('rejects a truncated or byte-flipped archive, or reads the original content', async () => {
    const originalContent = await readContent(bytes);
    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      expect([REJECTED, originalContent]).toContain(
        await readContent(mutateBytes(bytes, mutation)),
      );
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('rejects or displays a part that was damaged before it was zipped', async () => {
    const paths = (await JSZip.loadAsync(bytes)).file(/\.(xml|rels)$/).map(({ name }) => name);
    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      mutationArbitrary,
      async (path, mutation) => {
        const zip = await JSZip.loadAsync(bytes);
        const partBytes = (await zip.file(path)?.async('uint8array')) ?? new Uint8Array();
        const archive = await zip
          .file(path, mutateBytes(partBytes, mutation))
          .generateAsync({ type: 'uint8array' });
        await expect(readContent(archive)).resolves.toMatch(/^rejected$|^\["/);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });
});
