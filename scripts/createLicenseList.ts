/** Runs after each install. Writes the licenses of the production dependencies for Settings. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
}

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/generated/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const readLicenseText = (packageDirectory: string): string =>
  readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n');

/** Joins the hard-wrapped lines of each paragraph, so that the text fits a phone's width. */
const unwrapLines = (text: string): string => text.replace(/(\S) *\r?\n *(?=[^\s*-])/g, '$1 ');

const { packages } = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
) as {
  packages: Record<string, LockedPackage>;
};

const licenses = Object.entries(packages)
  .filter(
    ([packagePath, { dev, devOptional, optional }]) =>
      packagePath !== '' && !dev && !devOptional && !optional,
  )
  .map(([packagePath, { version, license = 'See text' }]) => ({
    name: packagePath.replace(/.*node_modules\//, ''),
    version,
    license,
    text: unwrapLines(readLicenseText(path.join(ROOT_DIRECTORY, packagePath))),
  }));

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(sortBy(uniqBy(licenses, 'name'), 'name')));
