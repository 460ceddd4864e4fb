import { buildXlsx } from '@test/buildXlsx';
import { createInsertions } from '@test/commands';
import { getSelectedReferences } from '@test/editorSession';
import { longPressCell, tapCell, waitForGrid } from '@test/gridGestures';
import { renderGrid, renderSessionGrid } from '@test/renderGrid';
import { openTestSession } from '@test/session';
import { fireEvent, screen } from '@testing-library/react-native';

import { runCommand } from '@/actions/commands/runCommand';
import { insertPhotos } from '@/workbook/commands/insertPhotos';

const performAction = async (name: string | RegExp, actionName: string): Promise<void> => {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForGrid();
};

const renderPhotoInB4 = async () => {
  const device = await openTestSession(await buildXlsx());
  await runCommand(device.services, (sheet, workbook) =>
    insertPhotos(workbook, sheet, createInsertions('B4'), { size: { sizeMode: 'fill' } }),
  );
  return renderSessionGrid(device);
};

describe('a cell with text', () => {
  it('is selected when a screen reader activates it', async () => {
    await renderGrid({ cells: { C2: 'Pass' } });
    await performAction('C2, Pass', 'activate');
    expect(getSelectedReferences()).toEqual(['C2']);
  });

  it('does not follow the system font scale', async () => {
    await renderGrid({ cells: { C2: 'Pass' } });
    expect(screen.getByText('Pass')).toHaveProp('allowFontScaling', false);
  });
});

describe('the selection control', () => {
  it('starts at the first cell', async () => {
    await renderGrid({ cells: { A1: 'Item' } });
    await performAction('Selection', 'activate');
    expect(screen.getByLabelText('Selection')).toHaveAccessibilityValue({ text: 'A1, Item' });
  });

  it('reaches an empty cell, past a hidden column', async () => {
    await renderGrid({ beforeDataXml: '<cols><col min="2" max="2" hidden="1"/></cols>' });
    await tapCell('A4');
    await performAction('Selection', 'increment');
    expect(screen.getByLabelText('Selection')).toHaveAccessibilityValue({ text: 'C4, empty' });
  });

  it('extends the selection to a range', async () => {
    await renderGrid({});
    await tapCell('B4');
    await performAction('Selection', 'extendDown');
    expect(screen.getByLabelText('Selection')).toHaveAccessibilityValue({ text: 'B4 to B5' });
  });
});

describe('a photo', () => {
  it.each([
    ['a tap', () => tapCell('B4')],
    ['a screen reader', () => performAction(/^Photo in B4/, 'activate')],
  ])('is reported, with its cell selected, after %s', async (_name, pressPhoto) => {
    const { onPicturePress } = await renderPhotoInB4();
    await pressPhoto();
    expect(onPicturePress).toHaveBeenCalledTimes(1);
    expect(getSelectedReferences()).toEqual(['B4']);
  });

  it('lets a long-press select through it', async () => {
    const { onPicturePress } = await renderPhotoInB4();
    await longPressCell('A1');
    await longPressCell('B4');
    expect(onPicturePress).not.toHaveBeenCalled();
    expect(getSelectedReferences()).toEqual(['A1:B4']);
  });
});
