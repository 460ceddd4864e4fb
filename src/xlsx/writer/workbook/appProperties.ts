import chunk from 'lodash/chunk';

import { skipIfUnreadable } from '@/workbook/fileErrors';
import { translateFormula } from '@/workbook/formulas/translateFormula';
import { isSheetCopy, type Workbook } from '@/workbook/workbook';

import { setAttribute, setText } from '../../xml/edit';
import { escapeXml } from '../../xml/escape';
import { findChild, getChildElements, getPrefix, getText } from '../../xml/query';
import { buildXmlDocument, type XmlElement } from '../../xml/tree';
import { createElementFactory } from '../markup/treeEdits';
import type { SaveContext } from '../saveContext';

/**
 * The titles under one heading, such as "Worksheets" or "Named Ranges" in the author's
 * language.
 */
interface TitleGroup {
  /** The two variants of `HeadingPairs`: the heading and the number of titles. */
  headingPair: XmlElement[];
  countElement: XmlElement | undefined;
  titles: string[];
}

const EXTENDED_PROPERTIES_PATTERN = /^extended-?properties$/i;

const parseGroups = (headings: XmlElement, titles: XmlElement): TitleGroup[] => {
  const remainingTitles = getChildElements(titles).map(getText);
  return chunk(getChildElements(headings), 2).map((headingPair) => {
    const countElement = findChild(headingPair[1], 'i4');
    const count = Number(getText(countElement));
    return { headingPair, countElement, titles: remainingTitles.splice(0, count) };
  });
};

/**
 * A title such as `Site!Print_Area` yields one title for the sheet and one for each of its
 * copies.
 */
const translateNameTitle = (workbook: Workbook, text: string): string[] => {
  const scopes = [null, ...workbook.sheets.filter(isSheetCopy)];
  const titles = scopes.map((sheet) => translateFormula(workbook, sheet, { text }));
  return [...new Set(titles)].filter((title) => !title.includes('#REF!'));
};

/** Sheets come first, so a later title that equals a sheet's name is a defined name. */
const translateGroups = (workbook: Workbook, groups: readonly TitleGroup[]): TitleGroup[] => {
  const unlistedNames = new Set(workbook.source.sheets.map(({ name }) => name));
  return groups.map((group) => {
    const sheetNames = group.titles.filter((title) => unlistedNames.delete(title));
    const sheets = workbook.sheets.filter(({ source }) => sheetNames.includes(source.name));
    const titles =
      sheetNames.length > 0
        ? sheets.map(({ name }) => name)
        : group.titles.flatMap((title) => translateNameTitle(workbook, title));
    return { ...group, titles };
  });
};

const setVectorItems = (vector: XmlElement, items: XmlElement[]): void => {
  vector.children = items;
  setAttribute(vector, 'size', items.length);
};

/** Updates the list of sheets and named ranges that file managers show for the document. */
export const writeAppProperties = async (context: SaveContext): Promise<void> => {
  const { workbook, source, output } = context;
  const { entries } = await output.getRelationships('');
  const path = entries.find(({ typeName }) => EXTENDED_PROPERTIES_PATTERN.test(typeName))?.partPath;
  const root = path ? await skipIfUnreadable(source.zipPackage.readXml(path)) : undefined;
  const headingVector = findChild(root, 'HeadingPairs', 'vector');
  const titleVector = findChild(root, 'TitlesOfParts', 'vector');
  if (!path || !root || !headingVector || !titleVector) return;

  const groups = translateGroups(workbook, parseGroups(headingVector, titleVector)).filter(
    ({ titles }) => titles.length > 0,
  );
  for (const { countElement, titles } of groups) {
    if (countElement) setText(countElement, String(titles.length));
  }
  const create = createElementFactory(getPrefix(titleVector));
  const createTitle = (title: string): XmlElement => create('lpstr', {}, [escapeXml(title)]);
  setVectorItems(
    headingVector,
    groups.flatMap(({ headingPair }) => headingPair),
  );
  setVectorItems(titleVector, groups.flatMap(({ titles }) => titles).map(createTitle));
  output.setText(path, buildXmlDocument(root));
};
