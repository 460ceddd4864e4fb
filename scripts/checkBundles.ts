/** Runs after `npm run build`. Checks that each bundle is Hermes bytecode without development code. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|scripts|node_modules\/(exceljs|hucre|idb-keyval|react-native-web))\//;

const readJson = <Value>(relativePath: string): Value =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;

const { fileMetadata } = readJson<{ fileMetadata: Record<'android' | 'ios', { bundle: string }> }>(
  'metadata.json',
);

for (const { bundle } of [fileMetadata.android, fileMetadata.ios]) {
  const bytes = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.equal(bytes.toString('hex', 0, HERMES_MAGIC_NUMBER.length / 2), HERMES_MAGIC_NUMBER);
  assert(sources.includes('/src/services/device.service.ts'), `${bundle} lacks the phone services`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${bundle}: Hermes bytecode, ${sources.length} modules, none for development`);
}
