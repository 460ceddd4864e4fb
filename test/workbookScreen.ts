import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

/** Selects `reference`, such as `B2` or `B2:B4`, through the reference box. */
export const selectCells = async (reference: string): Promise<void> => {
  await waitFor(() => expect(screen.getByLabelText('Cell reference')).toBeEnabled());
  fireEvent.changeText(screen.getByLabelText('Cell reference'), reference);
  fireEvent(screen.getByLabelText('Cell reference'), 'submitEditing');
  await screen.findByLabelText('Cell content');
};
