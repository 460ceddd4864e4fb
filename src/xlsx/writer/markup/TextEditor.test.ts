import { TextEditor } from './TextEditor';

it('puts an insertion before a replacement at the same offset', () => {
  const editor = new TextEditor('<a/><c/>');
  editor.editSpan({ start: 4, end: 8 }, () => '<d/>');
  editor.insertXml(4, '<b/>');
  expect([...editor.generateSlices()]).toEqual([
    { text: '<a/><b/><d/>', originalText: '<a/><c/>' },
  ]);
});

it('slices a long text without splitting a surrogate pair', () => {
  const xml = `<t>${'📷'.repeat(1000)}</t>`.repeat(100);
  const slices = Array.from(new TextEditor(xml).generateSlices(), ({ text }) => Buffer.from(text));
  expect(slices.length).toBeGreaterThan(2);
  expect(Buffer.concat(slices).toString()).toBe(xml);
});
