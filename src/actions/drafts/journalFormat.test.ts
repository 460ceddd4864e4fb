import { decodeJournal, encodeEntries, encodeHeader, type JournalEntry } from './journalFormat';

const CREATED_AT = '2027-01-09T14:31:00.000Z';

const HEADER_BYTES = encodeHeader({
  createdAt: CREATED_AT,
  activeSheetId: 'first',
  saveTarget: {
    uri: 'a',
    displayName: 'a.xlsx',
    sizeBytes: 1,
    access: 'writable',
    expectedHash: 'f0',
  },
});

const createEntry = (sequenceNumber: number): JournalEntry => ({
  sequenceNumber,
  createdAt: CREATED_AT,
  isDirty: true,
  insertedPhotoCount: 0,
  record: {
    type: 'patch',
    activeSheetId: 'first',
    patch: { sheets: [{ sheetId: 'first', name: 'Dach 🏗️\n"Süd"' }] },
  },
});

const encodeEntry = (sequenceNumber: number): Uint8Array =>
  encodeEntries([createEntry(sequenceNumber)]);

const decodeChunks = async (...chunks: Uint8Array[]) => {
  const { entries, hasLostEntries } = await decodeJournal(Buffer.concat([HEADER_BYTES, ...chunks]));
  return { sequenceNumbers: entries.map((entry) => entry.sequenceNumber), hasLostEntries };
};

describe('decodeJournal', () => {
  it('returns text with line breaks and emoji unchanged', async () => {
    const { entries } = await decodeJournal(Buffer.concat([HEADER_BYTES, encodeEntry(1)]));

    expect(entries).toEqual([createEntry(1)]);
  });

  it('loses only the last entry, at whichever byte it is torn', async () => {
    const lastEntryBytes = encodeEntry(2);

    for (let length = 0; length < lastEntryBytes.length; length += 1) {
      expect(await decodeChunks(encodeEntry(1), lastEntryBytes.subarray(0, length))).toEqual({
        sequenceNumbers: [1],
        hasLostEntries: false,
      });
    }
  });

  it('reads the entries appended after a torn one', async () => {
    const journal = await decodeChunks(
      encodeEntry(1).subarray(0, 30),
      encodeEntry(1),
      encodeEntry(2),
    );

    expect(journal).toEqual({ sequenceNumbers: [1, 2], hasLostEntries: false });
  });

  it('reads an entry once when it was written twice', async () => {
    const journal = await decodeChunks(encodeEntry(1), encodeEntry(1), encodeEntry(2));

    expect(journal.sequenceNumbers).toEqual([1, 2]);
  });

  it('reports an entry that is missing from the middle', async () => {
    const journal = await decodeChunks(encodeEntry(1), encodeEntry(3));

    expect(journal).toEqual({ sequenceNumbers: [1, 3], hasLostEntries: true });
  });

  it('reports a complete entry that does not match the schema', async () => {
    const journal = await decodeChunks(Buffer.from('\n{"sequenceNumber":1}'));

    expect(journal.hasLostEntries).toBe(true);
  });

  it.each([
    ['{"version":2}', 'newerVersion'],
    ['{"version":1}', 'damaged'],
    ['', 'damaged'],
  ])('rejects the header %p as %s', async (header, expectedReason) => {
    await expect(decodeJournal(Buffer.from(header))).rejects.toMatchObject({
      reason: expectedReason,
    });
  });
});
