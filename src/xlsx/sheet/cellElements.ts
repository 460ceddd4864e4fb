import { removeSpecialMarkup } from '../xml/markup';
import { findChildren } from '../xml/query';
import { parseXml, type XmlElement } from '../xml/tree';

/** A blank cell, a number or a shared string, as Excel and most other producers write it. */
const PLAIN_CELL_PATTERN =
  /<c r="(\w+)"(?: s="(\d+)")?(?: t="([sn])")?(?:\/>|><v>([^<]*)<\/v><\/c>)/g;

const parseCellElements = (rowXml: string): XmlElement[] => findChildren(parseXml(rowXml), 'c');

const hasChildElement = (xml: string): boolean => xml.indexOf('<', 1) !== xml.lastIndexOf('</');

/**
 * The `c` elements of a row, in document order unless each has a reference. Plain cells bypass the
 * parser, which without a JIT would take most of the time of scrolling to new rows.
 */
export const listCellElements = (rowXml: string): XmlElement[] => {
  const plainCells: XmlElement[] = [];
  const takePlainCell = (
    _: string,
    reference: string,
    styleIndex = '0',
    type = 'n',
    value?: string,
  ): string => {
    const children = value === undefined ? [] : [{ name: 'v', attributes: {}, children: [value] }];
    plainCells.push({ name: 'c', attributes: { r: reference, s: styleIndex, t: type }, children });
    return '';
  };
  const remainingXml = removeSpecialMarkup(rowXml).replace(PLAIN_CELL_PATTERN, takePlainCell);
  const otherCells = hasChildElement(remainingXml) ? parseCellElements(remainingXml) : [];
  const needsOrder = plainCells.length > 0 && otherCells.some(({ attributes }) => !attributes.r);
  return needsOrder ? parseCellElements(rowXml) : [...plainCells, ...otherCells];
};
