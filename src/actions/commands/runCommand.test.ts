import { waitForDialog } from '@test/dialogs';
import { countUndoSteps, openForm } from '@test/editorSession';
import { continueLatestDraft, restartApp } from '@test/session';
import { enterValue, readValue } from '@test/sessionEdits';
import { parseCell } from '@test/workbooks';

import { useStaleCellsStore } from '@/stores/staleCells.store';
import { getSession, selectIsDirty } from '@/stores/workbook.store';
import { isCachedValueStale } from '@/workbook/formulas/staleCells';

import { undoCommand } from './history';
import { refreshStaleCells } from './refreshStaleCells';
import { runCommand } from './runCommand';

const TOTAL_CELLS = { A1: 2, A2: { formula: 'A1*2', value: 4 } };

const isStale = (reference: string): boolean =>
  isCachedValueStale(
    useStaleCellsStore.getState().staleCells,
    getSession().activeSheetId,
    parseCell(reference),
  );

describe('runCommand', () => {
  it('makes the workbook dirty', async () => {
    await enterValue(await openForm(), 'A1', 'Checked');
    expect(selectIsDirty(getSession())).toBe(true);
  });

  it('has journaled the change when it resolves', async () => {
    const device = await openForm();
    await enterValue(device, 'A1', 'Checked');
    await continueLatestDraft(await restartApp(device));
    expect(readValue('A1')).toBe('Checked');
  });

  it('records no undo step for a command that changes nothing', async () => {
    await enterValue(await openForm({ cells: { A1: 5 } }), 'A1', 5);
    expect(countUndoSteps()).toBe(0);
  });

  it("resolves false for a CommandError, and shows it in the user's words", async () => {
    expect(await enterValue(await openForm(), 'A1', 'x'.repeat(32_768))).toBe(false);
    expect(await waitForDialog()).toMatchObject({
      title: 'Nothing was changed',
      message: 'A cell holds at most 32,767 characters.',
    });
  });

  it('reports an unexpected error before it rejects', async () => {
    const { services } = await openForm();
    const commandRun = runCommand(services, () => {
      throw new TypeError('defect');
    });
    await expect(commandRun).rejects.toThrow('defect');
    expect((await waitForDialog()).message).toContain('The rest of your work is safe.');
  });

  it('marks the dependent formulas as stale in the background', async () => {
    const device = await openForm({ cells: TOTAL_CELLS });
    const storeUpdate = new Promise((resolve) => useStaleCellsStore.subscribe(resolve));
    await enterValue(device, 'A1', 3);
    await storeUpdate;
    expect(isStale('A2')).toBe(true);
  });
});

describe('refreshStaleCells', () => {
  it('drops the result for a workbook that has changed meanwhile', async () => {
    const device = await openForm({ cells: TOTAL_CELLS });
    await Promise.all([
      enterValue(device, 'A1', 3),
      refreshStaleCells(),
      undoCommand(device.services),
    ]);
    expect(isStale('A2')).toBe(false);
  });
});
