import { readFile } from 'node:fs/promises';

import { getCellText } from '@/workbook/displayText';
import { isUnreadableFileError } from '@/workbook/fileErrors';
import { formatCellReference } from '@/workbook/reference';
import { getCellSource, loadSheets, type Sheet } from '@/workbook/workbook';
import { readWorkbook } from '@/xlsx/readWorkbook';

const formatRowLines = (sheet: Sheet, row: number): string[] =>
  [...getCellSource(sheet).getRowCells(row).keys()]
    .sort((first, second) => first - second)
    .flatMap((column) => {
      const text = getCellText(sheet, { row, column });
      const reference = formatCellReference({ row, column });
      return text ? `${sheet.name}\t${reference}\t${JSON.stringify(text)}` : [];
    });

const printWorkbook = async (filePath: string): Promise<void> => {
  const { workbook } = await readWorkbook(await readFile(filePath));
  await loadSheets(workbook.sheets);
  for (const sheet of workbook.sheets) {
    for (const row of getCellSource(sheet).storedRows) {
      const lines = formatRowLines(sheet, row);
      if (lines.length > 0) console.log(lines.join('\n'));
    }
  }
};

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const [filePath, ...extraArguments] = process.argv.slice(2);
if (!filePath || extraArguments.length > 0) {
  console.error('Usage: npm run -s dump -- FILE');
  process.exitCode = 2;
} else {
  printWorkbook(filePath).catch((error: Error) => {
    console.error(
      `${filePath}: ${isUnreadableFileError(error) ? 'refused: ' : ''}${error.message}`,
    );
    process.exitCode = 1;
  });
}
