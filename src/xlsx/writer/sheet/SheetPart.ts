import { yieldWhenDue } from '@/helpers/task';
import { skipIfUnreadable } from '@/workbook/fileErrors';
import { isSheetCopy, type Sheet } from '@/workbook/workbook';

import type { XlsxSheetSource } from '../../xlsxSource';
import { getLocalName } from '../../xml/query';
import type { XmlSpan } from '../../xml/scanner';
import { findSection, scanPart } from '../../xml/sectionedPart';
import type { TextMapper } from '../markup/elements';
import { SectionEditor } from '../markup/SectionEditor';
import { listOwnedParts } from '../package/partGraph';
import { getOriginalTab, type SaveContext } from '../saveContext';

const SHEET_SECTION_ORDER = `sheetPr dimension sheetViews sheetFormatPr cols sheetData sheetCalcPr
  sheetProtection protectedRanges scenarios autoFilter sortState dataConsolidate customSheetViews
  mergeCells phoneticPr conditionalFormatting dataValidations hyperlinks printOptions pageMargins
  pageSetup headerFooter rowBreaks colBreaks customProperties cellWatches ignoredErrors smartTags
  drawing`.split(/\s+/);

export const listRowSpans = ({ part }: SectionEditor): XmlSpan[] =>
  findSection(part, 'sheetData')?.children ?? [];

/** The part that one sheet is saved to. It is not inflated until an edit needs its text. */
export class SheetPart {
  readonly sheet: Sheet;
  readonly source: XlsxSheetSource;
  readonly path: string;
  /** The `sheetId` attribute in the saved workbook part. */
  readonly tabId: number;
  private readonly context: SaveContext;
  private editor: SectionEditor | undefined;

  constructor(context: SaveContext, sheet: Sheet, path: string, tabId: number) {
    this.context = context;
    this.sheet = sheet;
    this.source = getOriginalTab(context, sheet.source.id).source;
    this.path = path;
    this.tabId = tabId;
  }

  /** The path of the original part, which differs from `path` for a copy. */
  get sourcePath(): string {
    return this.source.partPath ?? this.path;
  }

  get isCopy(): boolean {
    return isSheetCopy(this.sheet);
  }

  get isChanged(): boolean {
    return this.editor?.isChanged ?? false;
  }

  /** Resolves to undefined when the part is unreadable. */
  async openEditor(): Promise<SectionEditor | undefined> {
    this.editor ??= await skipIfUnreadable(this.createEditor());
    return this.editor;
  }

  /** Maps the root element's start tag and every section except `sheetData`. */
  async editOutsideRows(mapXml: TextMapper): Promise<void> {
    const editor = await this.openEditor();
    if (!editor) return;
    const { start, contentStart, children } = editor.part.root;
    editor.editSpan({ start, end: contentStart }, mapXml);
    for (const section of children) {
      if (getLocalName(section) !== 'sheetData') editor.editSpan(section, mapXml);
      await yieldWhenDue(this.context.signal);
    }
  }

  async editOwnedParts(typeNames: readonly string[], mapXml: TextMapper): Promise<void> {
    const { output } = this.context;
    for (const path of await listOwnedParts(output, [this.path], typeNames)) {
      await output.editText(path, mapXml);
    }
  }

  private async createEditor(): Promise<SectionEditor> {
    const { output, signal } = this.context;
    const loadedPart = this.source.kind === 'worksheet' ? this.source.cellSource?.part : undefined;
    const part = loadedPart ?? (await scanPart(await output.readText(this.path), signal));
    const editor = new SectionEditor(part, SHEET_SECTION_ORDER);
    output.attachEditor(this.path, editor);
    return editor;
  }
}

/** The original part of `sheet`, or of its source if it is a copy, for reading only. */
export const openOriginalPart = (context: SaveContext, sheet: Sheet): SheetPart | undefined => {
  const { path, tabId } = getOriginalTab(context, sheet.source.id);
  return path === undefined ? undefined : new SheetPart(context, sheet, path, tabId);
};
