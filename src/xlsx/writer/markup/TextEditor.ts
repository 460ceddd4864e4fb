import type { XmlSpan } from '../../xml/scanner';
import type { TextMapper } from './elements';

interface Splice extends XmlSpan {
  xml: string;
}

/** A span of the edited text, with the span of the original text that it replaces. */
interface TextSlice {
  text: string;
  originalText: string;
}

const SLICE_LENGTH = 16 * 1024;

/** Records edits as splices, so that a large part is never copied as a whole. */
export class TextEditor {
  private readonly xml: string;
  private readonly replacementsByStart = new Map<number, Splice>();
  private readonly insertions: Splice[] = [];

  constructor(xml: string) {
    this.xml = xml;
  }

  get isChanged(): boolean {
    return this.replacementsByStart.size > 0 || this.insertions.length > 0;
  }

  /** The current text of `span`, whose offsets are those of the original text. */
  getSpan({ start, end }: XmlSpan): string {
    return this.replacementsByStart.get(start)?.xml ?? this.xml.slice(start, end);
  }

  /** A span may be edited repeatedly, but must not overlap a different edited span. */
  editSpan(span: XmlSpan, mapXml: TextMapper): void {
    const currentXml = this.getSpan(span);
    const xml = mapXml(currentXml);
    if (xml === currentXml) return;
    this.replacementsByStart.set(span.start, { start: span.start, end: span.end, xml });
  }

  /** Insertions at the same `offset` keep the order of the calls. */
  insertXml(offset: number, xml: string): void {
    this.insertions.push({ start: offset, end: offset, xml });
  }

  /** The edited text, in slices of roughly `SLICE_LENGTH` that never split a surrogate pair. */
  *generateSlices(): Generator<TextSlice> {
    let text = '';
    let start = 0;
    for (const { xml, end } of this.generatePieces()) {
      text += xml;
      if (text.length < SLICE_LENGTH) continue;
      yield { text, originalText: this.xml.slice(start, end) };
      text = '';
      start = end;
    }
    yield { text, originalText: this.xml.slice(start) };
  }

  /** Covers the whole original text, in order. An unedited span is replaced by itself. */
  private *generatePieces(): Generator<Splice> {
    const splices = [...this.insertions, ...this.replacementsByStart.values()];
    let offset = 0;
    for (const splice of splices.sort((first, second) => first.start - second.start)) {
      yield* this.generateOriginalPieces(offset, splice.start);
      yield splice;
      offset = splice.end;
    }
    yield* this.generateOriginalPieces(offset, this.xml.length);
  }

  private *generateOriginalPieces(start: number, end: number): Generator<Splice> {
    let offset = start;
    while (end - offset > SLICE_LENGTH) {
      const tagStart = this.xml.indexOf('<', offset + SLICE_LENGTH);
      if (tagStart < 0 || tagStart >= end) break;
      yield { start: offset, end: tagStart, xml: this.xml.slice(offset, tagStart) };
      offset = tagStart;
    }
    yield { start: offset, end, xml: this.xml.slice(offset, end) };
  }
}
