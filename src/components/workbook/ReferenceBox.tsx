import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openFind, submitFindQuery } from '@/actions/editing/find';
import { useEditorStore } from '@/stores/editor.store';
import { useSelectionStore } from '@/stores/selection.store';
import { colors, fonts } from '@/theme/tokens';
import type { Sheet } from '@/workbook/workbook';

import { Icon } from '../Icon';
import { useServices } from '../ServicesContext';
import { CellBarInput, useCellBarFontScale } from './CellBarInput';
import { formatSelectionReference } from './describeSelection';
import { useInputFocus } from './useInputFocus';

const CHARACTER_WIDTH = 9;
const HORIZONTAL_PADDING = 20;
const MIN_WIDTH = 66;
const MAX_WIDTH = 140;

const getBoxWidth = (reference: string): number =>
  clamp(reference.length * CHARACTER_WIDTH + HORIZONTAL_PADDING, MIN_WIDTH, MAX_WIDTH);

interface ReferenceBoxProps {
  /** Null while the active sheet shows no grid. */
  sheet: Sheet | null;
}

/** Shows the selection's reference, and widens into the Find field when it takes the focus. */
export const ReferenceBox = ({ sheet }: ReferenceBoxProps): ReactNode => {
  const services = useServices();
  const fontScale = useCellBarFontScale();
  const findQuery = useEditorStore((state) => state.findQuery);
  const reference = useSelectionStore(({ ranges }) =>
    sheet ? formatSelectionReference(sheet, ranges) : '',
  );
  const inputRef = useInputFocus(findQuery);
  const isFinding = findQuery !== null;

  const handleFocus = (): void => {
    if (!isFinding && !(sheet && openFind(services))) inputRef.current?.blur();
  };
  return (
    <View
      className="flex-row items-center rounded-control bg-inputBackground"
      style={isFinding ? styles.findBox : { width: getBoxWidth(reference) * fontScale }}
    >
      {isFinding && <Icon name="magnify" size={20} color={colors.accent} />}
      <CellBarInput
        ref={inputRef}
        aria-label="Cell reference"
        autoCapitalize="none"
        editable={sheet !== null}
        placeholder={isFinding ? 'Text, or a cell like B4' : 'Find'}
        returnKeyType="go"
        submitBehavior="submit"
        value={findQuery ?? reference}
        onFocus={handleFocus}
        onChangeText={(query) => openFind(services, query)}
        onSubmitEditing={() => void submitFindQuery()}
        style={isFinding ? styles.query : styles.reference}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  findBox: { flex: 1, paddingStart: 12 },
  query: { paddingHorizontal: 8, textAlign: 'left' },
  reference: {
    paddingHorizontal: 4,
    color: colors.accent,
    fontFamily: fonts.semibold,
    fontSize: 14,
    textAlign: 'center',
  },
});
