import { getLocalName } from './query';
import { scanSections, type XmlContainer, type XmlSpan } from './scanner';
import { parseXml, parseXmlDocument, type XmlElement } from './tree';

/** A large part whose sections (the children of its root) are located, and parsed on demand. */
export interface SectionedPart {
  xml: string;
  root: XmlContainer<XmlContainer>;
}

export const scanPart = async (xml: string, signal?: AbortSignal): Promise<SectionedPart> => ({
  xml,
  root: await scanSections(xml, signal),
});

export const findSection = ({ root }: SectionedPart, localName: string): XmlContainer | undefined =>
  root.children.find((section) => getLocalName(section) === localName);

export const parseSpan = (xml: string, { start, end }: XmlSpan): XmlElement =>
  parseXml(xml.slice(start, end));

/** Returns a new tree for the first section named `localName`. */
export const parseSection = (part: SectionedPart, localName: string): XmlElement | undefined => {
  const section = findSection(part, localName);
  return section && parseSpan(part.xml, section);
};

/** Parses every section that has one of `localNames`, yielding to the UI inside long ones. */
export const readSections = async (
  { xml, root }: SectionedPart,
  localNames: readonly string[],
): Promise<XmlElement[]> => {
  const elements: XmlElement[] = [];
  for (const section of root.children) {
    if (!localNames.includes(getLocalName(section))) continue;
    elements.push(await parseXmlDocument(xml.slice(section.start, section.end)));
  }
  return elements;
};
