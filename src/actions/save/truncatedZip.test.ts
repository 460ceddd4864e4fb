import JSZip from 'jszip';

import { isTruncatedZip } from './truncatedZip';

const buildZip = (content: Uint8Array | string, comment?: string): Promise<Uint8Array> =>
  new JSZip().file('part', content).generateAsync({ type: 'uint8array', comment });

describe('isTruncatedZip', () => {
  it.each([undefined, 'A comment'])(
    'is false for a whole zip with the comment %s',
    async (comment) => {
      expect(isTruncatedZip(await buildZip('text', comment))).toBe(false);
    },
  );

  it.each([0, 1, 40, -1])('is true for a zip cut at offset %i', async (offset) => {
    expect(isTruncatedZip((await buildZip('text')).subarray(0, offset))).toBe(true);
  });

  it('is not misled by the end of an embedded zip', async () => {
    const zip = await buildZip(await buildZip('embedded'));

    expect(isTruncatedZip(zip.subarray(0, -30))).toBe(true);
  });

  it('is false for a password-protected workbook, which is not a zip', () => {
    expect(isTruncatedZip(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0))).toBe(false);
  });
});
