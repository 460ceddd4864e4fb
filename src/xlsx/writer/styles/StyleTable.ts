import max from 'lodash/max';

import { CellFormatLimitError, MAX_CELL_FORMAT_COUNT } from '@/workbook/fileErrors';
import { type CellFormat, type CellStyle, DEFAULT_STYLE } from '@/workbook/style';

import { setAttribute } from '../../xml/edit';
import { createAttributePattern } from '../../xml/markup';
import { getNumberAttribute } from '../../xml/query';
import type { XmlElement } from '../../xml/tree';
import type { SectionEditor } from '../markup/SectionEditor';
import { createElementFactory } from '../markup/treeEdits';
import { RecordList } from './RecordList';
import { editBorder, editFill, editFont, setWrapText } from './records';

/** A font, fill or border: a record that an `xf` refers to by index. */
interface Component {
  records: RecordList;
  /** Displays as an index that is out of range does. */
  blankRecord: XmlElement;
  properties: readonly (keyof CellStyle)[];
  indexAttribute: string;
  applyAttribute: string;
  editRecord: (record: XmlElement, overrides: CellStyle) => void;
}

const createComponents = (editor: SectionEditor, isStrict: boolean): Component[] => {
  const create = createElementFactory(editor.prefix);
  const { size, name } = DEFAULT_STYLE.font;
  const font = create('font', {}, [create('sz', { val: size }), create('name', { val: name })]);
  const createFill = (patternType: string): XmlElement =>
    create('fill', {}, [create('patternFill', { patternType })]);
  const fills = new RecordList(editor, 'fills', [createFill('none'), createFill('gray125')]);
  // Excel draws fill 1 as `gray125`, whatever the file stores there.
  fills.excludeRecord(1);
  return [
    {
      records: new RecordList(editor, 'fonts', [font]),
      blankRecord: create('font'),
      properties: ['bold', 'fontColor'],
      indexAttribute: 'fontId',
      applyAttribute: 'applyFont',
      editRecord: editFont,
    },
    {
      records: fills,
      blankRecord: createFill('none'),
      properties: ['fillColor'],
      indexAttribute: 'fillId',
      applyAttribute: 'applyFill',
      editRecord: editFill,
    },
    {
      records: new RecordList(editor, 'borders', [create('border')]),
      blankRecord: create('border'),
      properties: ['borders'],
      indexAttribute: 'borderId',
      applyAttribute: 'applyBorder',
      editRecord: (border, overrides) => editBorder(border, overrides, isStrict),
    },
  ];
};

/** Some producers refer to records that they do not write. No new record may take such an index. */
const padReferencedRecords = (
  { records, blankRecord, indexAttribute }: Component,
  cellXfsXml: string,
): void => {
  const pattern = new RegExp(createAttributePattern(indexAttribute), 'g');
  const indexes = Array.from(cellXfsXml.matchAll(pattern), (match) => Number(match[1]));
  records.padRecords(
    max(indexes.filter((index) => index < MAX_CELL_FORMAT_COUNT)) ?? 0,
    blankRecord,
  );
};

/** Turns cell formats into `cellXfs` indexes, by cloning and changing the original records. */
export class StyleTable {
  private readonly components: readonly Component[];
  private readonly cellXfs: RecordList;
  private readonly indexesByFormat = new Map<string, number>();

  constructor(editor: SectionEditor, isStrict: boolean) {
    const attributes = { numFmtId: 0, fontId: 0, fillId: 0, borderId: 0 };
    const defaultXf = createElementFactory(editor.prefix)('xf', attributes);
    this.components = createComponents(editor, isStrict);
    this.cellXfs = new RecordList(editor, 'cellXfs', [defaultXf]);
    const cellXfsXml = editor.getSections('cellXfs');
    for (const component of this.components) padReferencedRecords(component, cellXfsXml);
  }

  /** In schema order. */
  get recordLists(): RecordList[] {
    return [...this.components.map(({ records }) => records), this.cellXfs];
  }

  getStyleIndex(format: CellFormat): number {
    if (!format.overrides) return format.styleIndex;
    const key = JSON.stringify(format);
    const index =
      this.indexesByFormat.get(key) ?? this.addFormat(format.styleIndex, format.overrides);
    this.indexesByFormat.set(key, index);
    return index;
  }

  private addFormat(styleIndex: number, overrides: CellStyle): number {
    const xf = this.cellXfs.cloneRecord(styleIndex);
    for (const component of this.components) {
      const { records, properties, indexAttribute, applyAttribute } = component;
      if (properties.every((property) => overrides[property] === undefined)) continue;
      const record = records.cloneRecord(getNumberAttribute(xf, indexAttribute) ?? 0);
      component.editRecord(record, overrides);
      setAttribute(xf, indexAttribute, records.addRecord(record));
      setAttribute(xf, applyAttribute, 1);
    }
    if (overrides.wrap !== undefined) setWrapText(xf, overrides.wrap);
    const index = this.cellXfs.addRecord(xf);
    if (index < MAX_CELL_FORMAT_COUNT) return index;
    throw new CellFormatLimitError(index);
  }
}
