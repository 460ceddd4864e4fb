import { buildXlsx } from '@test/buildXlsx';
import { getOutcomeCode } from '@test/saveSession';
import { openTestSession } from '@test/session';
import { parseRange } from '@test/workbooks';

import { toggleBold } from '@/workbook/commands/formatCells';

import { runCommand } from '../commands/runCommand';
import { saveAsNew } from './saveAsNew';

it('reports a workbook that needs more than 65,490 cell formats', async () => {
  const stylesXml = `<cellXfs>${'<xf/>'.repeat(65_490)}</cellXfs>`;
  const { services } = await openTestSession(await buildXlsx({ stylesXml }));
  await runCommand(services, (sheet) => toggleBold(sheet, [parseRange('A1')]));

  expect(getOutcomeCode(await saveAsNew(services, 'r1'))).toBe('tooManyFormats');
});
