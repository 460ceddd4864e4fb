import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_REPORT_PATH = path.join(__dirname, '../assets/sample-report.xlsx');

export const getFixturePath = (fileName: string): string =>
  path.join(__dirname, 'fixtures', fileName);

export const readFixture = (fileName: string): Uint8Array =>
  new Uint8Array(readFileSync(getFixturePath(fileName)));

export const readSampleReport = (): Uint8Array => new Uint8Array(readFileSync(SAMPLE_REPORT_PATH));
