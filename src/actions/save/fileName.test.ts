import {
  findAvailableFileName,
  findFileNameError,
  getDefaultFileName,
  normalizeFileName,
} from './fileName';

describe('normalizeFileName', () => {
  it.each([
    ['r1', 'r1.xlsx'],
    ['r1.xlsx', 'r1.xlsx'],
    ['r1.XLSX', 'r1.xlsx'],
    ['r1.xlsx.xlsx', 'r1.xlsx'],
    ['  r1 .xlsx ', 'r1.xlsx'],
    ['r1.', 'r1.xlsx'],
    ['report 8.1.2027', 'report 8.1.2027.xlsx'],
  ])('turns "%s" into %s', (input, expectedName) => {
    expect(normalizeFileName(input)).toBe(expectedName);
  });
});

describe('getDefaultFileName', () => {
  it.each([
    ['Harbour yard.xlsx', 'Harbour yard_edited.xlsx'],
    ['DOC-0012', 'DOC-0012_edited.xlsx'],
    ['Report 8/1: final.xlsx', 'Report 8_1_ final_edited.xlsx'],
  ])('derives from %s the name %s', (originalName, expectedName) => {
    expect(getDefaultFileName(originalName)).toBe(expectedName);
  });
});

describe('findFileNameError', () => {
  it.each([
    ['', 'empty'],
    [' .xlsx', 'empty'],
    ['8/1/2027', 'reservedCharacter'],
    ['14:30', 'reservedCharacter'],
    ['line\nbreak', 'reservedCharacter'],
    ['.hidden', 'leadingDot'],
    ['Aux', 'reservedName'],
    ['現'.repeat(84), 'tooLong'],
  ])('rejects %j as %s', (input, expectedError) => {
    expect(findFileNameError(input)).toBe(expectedError);
  });

  it.each(['100% #2 [final]', '現場 Süd 📷', 'Auxiliary', 'a'.repeat(250)])(
    'accepts %s',
    (input) => {
      expect(findFileNameError(input)).toBeNull();
    },
  );
});

describe('findAvailableFileName', () => {
  it('keeps a free name', () => {
    expect(findAvailableFileName('r1.xlsx', ['r2.xlsx'])).toBe('r1.xlsx');
  });

  it('takes the first free number', () => {
    expect(findAvailableFileName('r1.xlsx', ['r1.xlsx', 'r1 (2).xlsx'])).toBe('r1 (3).xlsx');
  });

  it('replaces an existing number', () => {
    expect(findAvailableFileName('r1 (2).xlsx', ['r1 (2).xlsx'])).toBe('r1 (3).xlsx');
  });

  it('ignores case and the composition of accents', () => {
    expect(findAvailableFileName('Süd.xlsx', ['SU\u0308D.XLSX'])).toBe('Süd (2).xlsx');
  });
});
