import { getSelectedReferences, openForm, typeText } from '@test/editorSession';
import { insertShots, readValue } from '@test/sessionEdits';

import type { Services } from '@/services/services';
import { useEditorStore } from '@/stores/editor.store';

import { openFind, submitFindQuery } from './find';

const CELLS = { A1: 'Hoist', A2: 'Café boiler', A3: 'PC1234', A4: 'Cafe door' };

const submitQuery = (services: Services, query: string): Promise<void> => {
  openFind(services, query);
  return submitFindQuery();
};

describe('openFind', () => {
  it('commits the text being typed', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1', 'Checked');
    openFind(services);
    expect(readValue('A1')).toBe('Checked');
  });
});

describe('submitFindQuery', () => {
  it('selects a range that is typed in lower case with spaces', async () => {
    await submitQuery((await openForm()).services, ' b2 : b4 ');
    expect(getSelectedReferences()).toEqual(['B2:B4']);
  });

  it('prefers the reference when the query is also the text of a cell', async () => {
    await submitQuery((await openForm({ cells: CELLS })).services, 'PC1234');
    expect(getSelectedReferences()).toEqual(['PC1234']);
  });

  it('selects the first match, ignoring case and accents', async () => {
    await submitQuery((await openForm({ cells: CELLS })).services, 'CAFE');
    expect(getSelectedReferences()).toEqual(['A2']);
  });

  it("selects the match's row in the column of the last inserted photo", async () => {
    const device = await openForm({ cells: CELLS });
    await insertShots(device, 'E1', 1);
    await insertShots(device, 'C2', 1);
    await submitQuery(device.services, 'door');
    expect(getSelectedReferences()).toEqual(['C4']);
  });

  it('stays open when nothing matches', async () => {
    await submitQuery((await openForm({ cells: CELLS })).services, 'crane');
    expect(useEditorStore.getState().findQuery).toBe('crane');
  });

  it('closes for a blank query', async () => {
    await submitQuery((await openForm()).services, ' ');
    expect(useEditorStore.getState().findQuery).toBeNull();
  });
});
