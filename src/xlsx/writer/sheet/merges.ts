import { forEachInBatches } from '@/helpers/forEachInBatches';
import { formatRangeReference } from '@/workbook/reference';

import { scanRefAttribute } from '../../ranges';
import { findSection } from '../../xml/sectionedPart';
import { withAttributes } from '../markup/attributes';
import { withContent } from '../markup/elements';
import type { LoadedSheet } from './loadedSheet';

export const writeMerges = async ({ sheet, editor }: LoadedSheet): Promise<void> => {
  const edits = sheet.overlay.merges;
  if (edits.size === 0) return;
  const elementXmls: string[] = [];
  await forEachInBatches(findSection(editor.part, 'mergeCells')?.children ?? [], (span) => {
    const xml = editor.getSpan(span);
    const range = scanRefAttribute(xml);
    if (!range || !edits.has(formatRangeReference(range))) elementXmls.push(xml);
  });
  edits.forEach(({ isMerged }, reference) => {
    if (isMerged) elementXmls.push(`<${editor.prefix}mergeCell ref="${reference}"/>`);
  });
  const count = elementXmls.length;
  // Excel rejects a `mergeCells` element without children.
  editor.upsertSection('mergeCells', (xml) =>
    count > 0 ? withAttributes(withContent(xml, elementXmls.join('')), { count }) : '',
  );
};
