import { buildCellSource } from '@test/workbooks';

const NOTES_RELATIONSHIP = { id: 'rId1', type: 'comments', target: '../comments.xml' };
const PARTS = {
  'xl/comments.xml':
    '<comments><authors><author>Ana</author></authors><commentList><comment ref="B3" authorId="0">' +
    '<text><r><t>Check </t></r><r><t>seal</t></r></text></comment></commentList></comments>',
  'xl/threads.xml':
    '<ThreadedComments><threadedComment ref="B3" personId="1"><text>Leaking?</text></threadedComment>' +
    '<threadedComment ref="B3" personId="2"><text>Fixed</text></threadedComment></ThreadedComments>',
  'xl/persons.xml':
    '<personList><person id="1" displayName="Ben"/><person id="2" displayName="Cy"/></personList>',
  'xl/notes.vml': '<xml><div>a<br>b</div></xml>',
};

it('reads a note with its author', async () => {
  const { comments } = await buildCellSource(
    { relationships: [NOTES_RELATIONSHIP] },
    { parts: PARTS },
  );
  expect(comments).toEqual([{ row: 2, column: 1, author: 'Ana', text: 'Check seal' }]);
});

it('reads a note whose VML part is malformed', async () => {
  const relationships = [
    NOTES_RELATIONSHIP,
    { id: 'rId2', type: 'vmlDrawing', target: '../notes.vml' },
  ];
  const { comments } = await buildCellSource(
    { relationships, afterDataXml: '<legacyDrawing r:id="rId2"/>' },
    { parts: PARTS },
  );
  expect(comments).toHaveLength(1);
});

it('shows a thread with its replies instead of the note on the same cell', async () => {
  const { comments } = await buildCellSource(
    {
      relationships: [
        NOTES_RELATIONSHIP,
        { id: 'rId2', type: 'threadedComment', target: '../threads.xml' },
      ],
    },
    { parts: PARTS, relationships: [{ id: 'rId9', type: 'person', target: 'persons.xml' }] },
  );
  expect(comments).toEqual([{ row: 2, column: 1, author: 'Ben', text: 'Leaking?\nCy: Fixed' }]);
});
