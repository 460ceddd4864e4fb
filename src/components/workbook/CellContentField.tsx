import type { ReactNode } from 'react';

import { beginCellInput } from '@/actions/editing/cellInput';
import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';
import { useSession } from '@/stores/workbook.store';
import { getCell } from '@/workbook/sheetCells';
import type { Sheet } from '@/workbook/workbook';

import { useServices } from '../ServicesContext';
import { useIsLandscape } from '../useIsLandscape';
import { CellBarInput } from './CellBarInput';
import { getCellBarPlaceholder, getCellBarText } from './describeSelection';
import { useInputFocus } from './useInputFocus';
import { useSelectedCell } from './useSelectedCell';

interface CellContentFieldProps {
  sheet: Sheet;
}

/** Shows the selected cell's content, and edits it. The return key types a line break. */
export const CellContentField = ({ sheet }: CellContentFieldProps): ReactNode => {
  const services = useServices();
  const workbook = useSession((session) => session.workbook);
  const position = useSelectedCell(sheet);
  const hasSelection = useSelectionStore(({ ranges }) => ranges.length > 0);
  const placeholder = useSelectionStore(({ ranges }) => getCellBarPlaceholder(sheet, ranges));
  const cellInput = useEditorStore((state) => state.cellInput);
  const setInputText = useEditorStore((state) => state.setInputText);
  const inputRef = useInputFocus(cellInput);
  const typingLineCount = useIsLandscape() ? 2 : 4;
  // A number or a date is usually replaced, and text is usually continued.
  const isNumeric = position !== null && typeof getCell(sheet, position).content.value === 'number';

  const getStoredText = (): string =>
    position ? getCellBarText(workbook, sheet, position, services.locale.getLocale()) : '';
  const handleFocus = async (): Promise<void> => {
    if (!(await beginCellInput(services))) inputRef.current?.blur();
  };
  return (
    <CellBarInput
      ref={inputRef}
      aria-label="Cell content"
      multiline
      editable={hasSelection}
      maxLineCount={cellInput ? typingLineCount : 1}
      placeholder={placeholder}
      selectTextOnFocus={isNumeric}
      value={cellInput?.text ?? getStoredText()}
      onFocus={() => void handleFocus()}
      onChangeText={setInputText}
    />
  );
};
