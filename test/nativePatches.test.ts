import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const COPY_SOURCE_PATH = path.join(
  path.dirname(require.resolve('expo-file-system/package.json')),
  'android/src/main/java/expo/modules/filesystem/fsops/CopyMoveStrategy.kt',
);

describe('expo-file-system on Android', () => {
  it("is patched to replace the slashes in another app's display name", () => {
    expect(readFileSync(COPY_SOURCE_PATH, 'utf8')).toContain("source.fileName?.replace('/', '_')");
  });

  it('is built from its source, because the prebuilt library lacks the patch', () => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'],
      { encoding: 'utf8' },
    );

    expect(JSON.parse(output)).toMatchObject({
      configuration: { buildFromSource: ['expo-file-system'] },
    });
  });
});
