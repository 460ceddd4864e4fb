import { buildCellSource } from '@test/workbooks';

const readShapes = async (objectType: string, style = '') => {
  const vml = `<xml><v:shape style='position:absolute;${style}'>
    <v:textbox><div><font>Guard<br>
      fitted</font></div></v:textbox>
    <x:ClientData ObjectType="${objectType}">
      <x:Anchor> 1, 36, 2, 14, 3, 15, 4, 16</x:Anchor><x:Checked>1</x:Checked>
    </x:ClientData>
  </v:shape></xml>`;
  const { shapes } = await buildCellSource(
    {
      afterDataXml: '<legacyDrawing r:id="rId1"/>',
      relationships: [{ id: 'rId1', type: 'vmlDrawing', target: '../controls.vml' }],
    },
    { parts: { 'xl/controls.vml': vml } },
  );
  return shapes;
};

it('reads the anchor of a control', async () => {
  expect((await readShapes('Button'))[0]?.anchor).toMatchObject({
    from: { column: 1, columnOffset: 36, row: 2, rowOffset: 14 },
    to: { column: 3, columnOffset: 15, row: 4, rowOffset: 16 },
  });
});

it('shows the state and caption of a check box, despite an unclosed br', async () => {
  expect(await readShapes('Checkbox')).toMatchObject([{ text: '☒ Guard fitted' }]);
});

it('does not show the box of a comment', async () => {
  expect(await readShapes('Note')).toEqual([]);
});

it('does not show a hidden control', async () => {
  expect(await readShapes('Checkbox', 'visibility:hidden')).toEqual([]);
});
