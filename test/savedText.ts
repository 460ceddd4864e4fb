import ExcelJS from 'exceljs';

/** Reads the first sheet of a saved file with an independent reader. */
export const readFirstSheet = async (bytes: Uint8Array | undefined): Promise<ExcelJS.Worksheet> => {
  if (!bytes) throw new Error('bytes is undefined: the file does not exist');
  const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
  const [sheet] = workbook.worksheets;
  if (!sheet) throw new Error('workbook.worksheets is empty');
  return sheet;
};

export const readSavedText = async (
  bytes: Uint8Array | undefined,
  reference = 'A1',
): Promise<string> => (await readFirstSheet(bytes)).getCell(reference).text;
