import { buildXlsx } from '@test/buildXlsx';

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
