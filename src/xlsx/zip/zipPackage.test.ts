import { constants } from 'node:zlib';

import { buildXlsx } from '@test/buildXlsx';
import { buildDeflatedArchive } from '@test/deflatedArchive';

import { openPackage } from './zipPackage';

it('reads only the first 16 KB of a part for readTextStart', async () => {
  const zipPackage = await openPackage(
    await buildXlsx({ parts: { 'long.xml': 'a'.repeat(100_000) } }),
  );
  expect(await zipPackage.readTextStart('long.xml')).toBe('a'.repeat(16_384));
});

it('lists a backslash entry name with forward slashes', async () => {
  const zipPackage = await openPackage(
    await buildXlsx({ parts: { 'xl\\media\\logo.png': 'logo' } }),
  );
  expect(zipPackage.partPaths).toContain('xl/media/logo.png');
});

it('reads the start of a part that has many short blocks', async () => {
  const text = Array.from({ length: 10_000 }, (_, index) => index * 7919).join();
  const archive = await buildDeflatedArchive('long.xml', Buffer.from(text), { memLevel: 1 });
  expect(await (await openPackage(archive)).readTextStart('long.xml')).toBe(text.slice(0, 16_384));
});

it('reads a complete part whose deflate stream has no final block', async () => {
  const archive = await buildDeflatedArchive('part.xml', Buffer.from('<a/>'), {
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  expect(await (await openPackage(archive)).readText('part.xml')).toBe('<a/>');
});
