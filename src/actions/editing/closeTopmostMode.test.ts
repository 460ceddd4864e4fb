import { openForm, typeText } from '@test/editorSession';
import { readValue } from '@test/sessionEdits';

import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';

import { closeTopmostMode } from './closeTopmostMode';
import { openFind } from './find';

const listOpenModes = (): string[] => {
  const { anchorCell, isAddingCells, isDragMode } = useSelectionStore.getState();
  const modes = {
    find: useEditorStore.getState().findQuery !== null,
    anchorCell,
    isAddingCells,
    isDragMode,
  };
  return Object.entries(modes).flatMap(([name, isOpen]) => (isOpen ? [name] : []));
};

describe('closeTopmostMode', () => {
  it('commits the text being typed', async () => {
    const { services } = await openForm();
    await typeText(services, 'A1', 'Checked');
    closeTopmostMode(services);
    expect(readValue('A1')).toBe('Checked');
  });

  it.each([
    [1, ['anchorCell', 'isAddingCells', 'isDragMode']],
    [2, ['isAddingCells', 'isDragMode']],
    [3, ['isDragMode']],
    [4, []],
  ])('after %i calls leaves the modes %j', async (callCount, expectedModes) => {
    const { services } = await openForm();
    useSelectionStore.setState({
      anchorCell: { row: 0, column: 0 },
      isAddingCells: true,
      isDragMode: true,
    });
    openFind(services);
    for (let index = 0; index < callCount; index += 1) closeTopmostMode(services);
    expect(listOpenModes()).toEqual(expectedModes);
  });
});
