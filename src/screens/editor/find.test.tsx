import { buildForm } from '@test/editorWorkbooks';
import { renderWorkbook } from '@test/renderApp';
import { chooseOverflowItem, pressAndSettle, settleActions } from '@test/workbookScreen';
import { fireEvent, screen } from 'expo-router/testing-library';

const findText = async (query: string): Promise<void> => {
  await renderWorkbook(await buildForm({ cells: { A2: 'PC1234', B2: 'Laptop', C2: 'Office' } }));
  await chooseOverflowItem('Find');
  fireEvent.changeText(screen.getByLabelText('Cell reference'), query);
  await settleActions();
};

describe('Find', () => {
  it("lists a match with its row's text", async () => {
    await findText('laptop');
    expect(screen.getByRole('button', { name: 'Laptop in B2' })).toHaveTextContent(
      /PC1234 · Office/,
    );
  });

  it('lists "Go to" above the matches when the query is also a reference', async () => {
    await findText('pc1234');
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /PC1234/ });
    expect(firstRow).toHaveAccessibleName('Go to PC1234');
    expect(secondRow).toHaveAccessibleName('PC1234 in A2');
  });

  it('selects the chosen match', async () => {
    await findText('laptop');
    await pressAndSettle('Laptop in B2');
    expect(screen.getByLabelText('Cell reference')).toHaveDisplayValue('B2');
  });

  it('says when nothing matches', async () => {
    await findText('crane');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});
