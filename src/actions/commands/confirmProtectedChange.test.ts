import { answerDialog, waitForDialog } from '@test/dialogs';
import { openForm } from '@test/editorSession';
import { PASSWORD_PROTECTION_XML, PROTECTION_XML, STYLE_INDEXES } from '@test/editorWorkbooks';
import { getSheetAt, parseRange } from '@test/workbooks';

import { getActiveSheet, getSession } from '@/stores/workbook.store';

import { switchSheet } from '../sheets/switchSheet';
import { confirmProtectedChange } from './confirmProtectedChange';

const answerProtectionDialog = async (label: string): Promise<boolean> => {
  const confirmation = confirmProtectedChange({ kind: 'pictures' });
  await answerDialog(label);
  return confirmation;
};

describe('confirmProtectedChange', () => {
  it('allows a change to an unlocked cell without asking', async () => {
    await openForm({
      cells: { B2: { styleIndex: STYLE_INDEXES.unlocked } },
      afterDataXml: PASSWORD_PROTECTION_XML,
    });
    expect(await confirmProtectedChange({ kind: 'content', ranges: [parseRange('B2')] })).toBe(
      true,
    );
  });

  it('names what the protection forbids', async () => {
    await openForm({ afterDataXml: PROTECTION_XML });
    void confirmProtectedChange({ kind: 'rowFormat' });
    expect((await waitForDialog()).message).toContain("doesn't allow changing row heights");
  });

  it('resolves false for Cancel', async () => {
    await openForm({ afterDataXml: PROTECTION_XML });
    expect(await answerProtectionDialog('Cancel')).toBe(false);
  });

  it('resolves true for "Edit anyway"', async () => {
    await openForm({ afterDataXml: PROTECTION_XML });
    expect(await answerProtectionDialog('Edit anyway')).toBe(true);
  });

  it('does not ask again on the same sheet after "Edit anyway"', async () => {
    await openForm({ afterDataXml: PROTECTION_XML });
    await answerProtectionDialog('Edit anyway');
    expect(await confirmProtectedChange({ kind: 'cellFormat' })).toBe(true);
  });

  it('asks again on another protected sheet', async () => {
    const protectedSheet = { afterDataXml: PROTECTION_XML };
    const { services } = await openForm(protectedSheet, { sheets: [protectedSheet] });
    await answerProtectionDialog('Edit anyway');
    switchSheet(services, getSheetAt(getSession().workbook, 1).id);
    await getActiveSheet().source.load();
    expect(await answerProtectionDialog('Cancel')).toBe(false);
  });

  it('offers no override for a protection with a password', async () => {
    await openForm({ afterDataXml: PASSWORD_PROTECTION_XML });
    const confirmation = confirmProtectedChange({ kind: 'pictures' });
    expect((await answerDialog('OK')).choices).toHaveLength(1);
    expect(await confirmation).toBe(false);
  });
});
