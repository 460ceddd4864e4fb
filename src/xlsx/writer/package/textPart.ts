import { yieldWhenDue } from '@/helpers/task';

import type { OutputPart } from '../../zip/writePackage';
import type { TextEditor } from '../markup/TextEditor';

const DECLARED_ENCODING_PATTERN = /^(<\?xml[^>]*?\sencoding\s*=\s*["'])[^"']*/;

/** A part that was read as UTF-16 is written as UTF-8, so its declaration changes too. */
const encodeSlices = async (
  editor: TextEditor,
  consumeSlice?: (bytes: Uint8Array, offset: number) => void,
): Promise<number> => {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  for (const slice of editor.generateSlices()) {
    const bytes = encoder.encode(slice.replace(DECLARED_ENCODING_PATTERN, '$1UTF-8'));
    consumeSlice?.(bytes, sizeBytes);
    sizeBytes += bytes.length;
    await yieldWhenDue();
  }
  return sizeBytes;
};

/** Encodes twice, first only to measure: that is cheap, and keeps one copy in memory, not two. */
export const encodeTextPart = async (path: string, editor: TextEditor): Promise<OutputPart> => {
  const bytes = new Uint8Array(await encodeSlices(editor));
  await encodeSlices(editor, (slice, offset) => bytes.set(slice, offset));
  return { kind: 'deflated', path, bytes };
};
