import { yieldWhenDue } from '@/helpers/task';

import type { UnchangedRange } from '../../zip/blocks';
import type { OutputPart } from '../../zip/writePackage';
import type { TextEditor } from '../markup/TextEditor';

/** The part of the opened package whose text an editor was created with. */
interface OriginalPart {
  path: string;
  sizeBytes: number;
}

interface EncodedSlice {
  bytes: Uint8Array;
  originalSizeBytes: number;
  isUnchanged: boolean;
}

interface Measurement {
  sizeBytes: number;
  originalSizeBytes: number;
  unchangedRanges: UnchangedRange[];
}

/** Any other difference in size means that the original bytes are not the editor's text in UTF-8. */
const BYTE_ORDER_MARK_SIZES = [0, 3];
const DECLARED_ENCODING_PATTERN = /^(<\?xml[^>]*?\sencoding\s*=\s*["'])[^"']*/;

/** A part that was read as UTF-16 is written as UTF-8, so its declaration changes too. */
function* encodeSlices(editor: TextEditor): Generator<EncodedSlice> {
  const encoder = new TextEncoder();
  let isFirstSlice = true;
  for (const slice of editor.generateSlices()) {
    const text = isFirstSlice
      ? slice.text.replace(DECLARED_ENCODING_PATTERN, '$1UTF-8')
      : slice.text;
    const bytes = encoder.encode(text);
    const isUnchanged = text === slice.originalText;
    const originalSizeBytes = (isUnchanged ? bytes : encoder.encode(slice.originalText)).length;
    yield { bytes, originalSizeBytes, isUnchanged };
    isFirstSlice = false;
  }
}

const measureText = async (editor: TextEditor): Promise<Measurement> => {
  let range: UnchangedRange = { originalOffset: 0, offset: 0, length: 0 };
  const ranges = [range];
  let sizeBytes = 0;
  let originalSizeBytes = 0;
  for (const slice of encodeSlices(editor)) {
    sizeBytes += slice.bytes.length;
    originalSizeBytes += slice.originalSizeBytes;
    if (slice.isUnchanged) {
      range.length += slice.bytes.length;
    } else {
      range = { originalOffset: originalSizeBytes, offset: sizeBytes, length: 0 };
      ranges.push(range);
    }
    await yieldWhenDue();
  }
  return {
    sizeBytes,
    originalSizeBytes,
    unchangedRanges: ranges.filter(({ length }) => length > 0),
  };
};

/** Encodes twice, first only to measure: that is cheap, and keeps one copy in memory, not two. */
export const encodeTextPart = async (
  path: string,
  editor: TextEditor,
  original?: OriginalPart,
): Promise<OutputPart> => {
  const measurement = await measureText(editor);
  const bytes = new Uint8Array(measurement.sizeBytes);
  let offset = 0;
  for (const slice of encodeSlices(editor)) {
    bytes.set(slice.bytes, offset);
    offset += slice.bytes.length;
    await yieldWhenDue();
  }
  if (!original) return { kind: 'deflated', path, bytes };

  const byteOrderMarkSize = original.sizeBytes - measurement.originalSizeBytes;
  if (!BYTE_ORDER_MARK_SIZES.includes(byteOrderMarkSize)) return { kind: 'deflated', path, bytes };
  const unchangedRanges = measurement.unchangedRanges.map((range) => ({
    ...range,
    originalOffset: byteOrderMarkSize + range.originalOffset,
  }));
  return { kind: 'deflated', path, bytes, original: { path: original.path, unchangedRanges } };
};
