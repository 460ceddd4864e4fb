import fc from 'fast-check';

import { CommandError } from '@/workbook/commands/CommandError';
import type { UndoEntry } from '@/workbook/history';
import { expandToMerges } from '@/workbook/merges';
import { applyPatch } from '@/workbook/patch';
import type { Workbook } from '@/workbook/workbook';

import { readFixture } from '../fixtures';
import { listPhotoBytes, readParts } from '../savedParts';
import { saveWorkbook } from '../saveWorkbook';
import { getSheetAt, loadWorkbook } from '../workbooks';
import { commandSequences, type Invocation } from './commandArbitraries';
import { buildDenseWorkbook } from './denseWorkbook';
import { createSnapshot } from './workbookSnapshot';

const RUN_PARAMETERS = { seed: 20_270_107, numRuns: 40 };

/** Returns undefined for a command that is refused. */
const createEntry = (
  workbook: Workbook,
  { sheetIndex, range, command }: Invocation,
): UndoEntry | undefined => {
  const sheet = workbook.sheets[sheetIndex] ?? getSheetAt(workbook);
  try {
    return command.createEntry({ workbook, sheet, range: expandToMerges(sheet, range) });
  } catch (error) {
    if (error instanceof CommandError) return undefined;
    throw error;
  }
};

const runCommands = (
  original: Workbook,
  invocations: Invocation[],
): { workbook: Workbook; entries: UndoEntry[] } => {
  let workbook = original;
  const entries: UndoEntry[] = [];
  for (const invocation of invocations) {
    const entry = createEntry(workbook, invocation);
    if (!entry) continue;
    entries.push(entry);
    workbook = applyPatch(workbook, entry.after);
  }
  return { workbook, entries };
};

describe.each([
  ['a dense workbook', buildDenseWorkbook],
  ['the daily report', async () => readFixture('daily_report.xlsx')],
])('after any commands on %s', (_, readBytes) => {
  it('undoing everything saves parts identical to the original', async () => {
    const bytes = await readBytes();
    const original = await loadWorkbook(bytes);
    const originalParts = await readParts(bytes, 'latin1');
    const property = fc.asyncProperty(commandSequences, async (invocations) => {
      const { workbook, entries } = runCommands(original, invocations);
      const undone = entries.reduceRight(
        (edited, { before }) => applyPatch(edited, before),
        workbook,
      );
      expect(await readParts(await saveWorkbook(undone), 'latin1')).toEqual(originalParts);
    });
    await fc.assert(property, RUN_PARAMETERS);
  });

  it('saving and reopening gives the same cells, styles, sizes, merges and pictures', async () => {
    const original = await loadWorkbook(await readBytes());
    const property = fc.asyncProperty(commandSequences, async (invocations) => {
      const { workbook } = runCommands(original, invocations);
      const reopened = await loadWorkbook(await saveWorkbook(workbook, listPhotoBytes(workbook)));
      expect(await createSnapshot(reopened)).toEqual(await createSnapshot(workbook));
    });
    await fc.assert(property, RUN_PARAMETERS);
  });
});
