import { createElement } from './edit';
import { getAttribute, getText } from './query';
import { buildXml, parseXml, parseXmlDocument } from './tree';

it.each([
  ['leading zeros', '<v id="007">007</v>'],
  ['surrounding spaces', '<t xml:space="preserve"> a </t>'],
  ['the order of siblings', '<p><a/><b/><a/></p>'],
  ['entities', '<t name="a&#10;&amp;">&lt;&amp;amp;</t>'],
  ['the attribute value true', '<b val="true"/>'],
  ['comments and CDATA', '<t><!-- note --><![CDATA[<&>]]></t>'],
])('writes back %s unchanged', (_, xml) => {
  expect(buildXml(parseXml(xml))).toBe(xml);
});

it('loses nothing between the batches of a large document', async () => {
  const items = Array.from(
    { length: 2000 },
    (_, index) => `\n<item id="${index}"/><!--${index}-->`,
  ).join('');
  const xml = `<root a="1"><first/> <list>${items}</list>${items}</root>`;
  expect(buildXml(await parseXmlDocument(xml))).toBe(xml);
});

it('unescapes text but not CDATA', () => {
  expect(getText(parseXml('<t>&lt;&#x1F4F7;<!-- a --><![CDATA[&amp;]]></t>'))).toBe('<📷&amp;');
});

it('reads an attribute in single quotes', () => {
  expect(getAttribute(parseXml(`<c name = 'a "b" &amp; c'/>`), 'name')).toBe('a "b" & c');
});

it('escapes the attributes of a new element', () => {
  const element = createElement('pic', { descr: 'a "b"\n<c>', id: 2, title: undefined });
  expect(buildXml(element)).toBe('<pic descr="a &quot;b&quot;&#10;&lt;c&gt;" id="2"/>');
});
