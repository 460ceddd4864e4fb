import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, Pressable, Text, View } from 'react-native';

import { foldText } from '@/helpers/foldText';
import { colors } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Page } from '../Page';
import { ScreenHeader } from '../ScreenHeader';
import { TextField } from '../TextField';
import { useKeyboardHeight } from '../useKeyboardHeight';

interface ListRowProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

const ListRow = ({ text, isSelected, onPress }: ListRowProps): ReactNode => (
  <Pressable
    role="radio"
    aria-label={text}
    aria-checked={isSelected}
    onPress={() => onPress()}
    className={`min-h-[52px] flex-row items-center gap-3 rounded-control border px-4 py-2 active:opacity-70 ${
      isSelected ? 'border-accentOutline bg-accentContainer' : 'border-surface bg-surface'
    }`}
  >
    <Text className={`flex-1 font-medium text-label ${isSelected ? 'text-accent' : 'text-text'}`}>
      {text}
    </Text>
    {isSelected && <Icon name="check" size={20} color={colors.accent} />}
  </Pressable>
);

interface ListPickerProps<Value> {
  title: string;
  /** Each `text` must be unique. */
  items: readonly { text: string; value: Value }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A page that picks one of many items, with a search that ignores case and accents. */
export const ListPicker = <Value,>({
  title,
  items,
  selectedValue,
  onSelect,
}: ListPickerProps<Value>): ReactNode => {
  const keyboardHeight = useKeyboardHeight();
  const [query, setQuery] = useState('');
  const foldedTexts = useMemo(() => items.map(({ text }) => foldText(text)), [items]);
  const foldedQuery = foldText(query.trim());

  return (
    <Page>
      <ScreenHeader title={title} />
      <View className="mx-5 mb-3 rounded-control border border-outline">
        <TextField
          label="Search"
          placeholder="Search"
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={items.filter((_item, index) => foldedTexts[index]?.includes(foldedQuery))}
        keyExtractor={({ text }) => text}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 6,
          paddingHorizontal: 20,
          paddingBottom: keyboardHeight + 20,
        }}
        ListEmptyComponent={
          foldedQuery === '' ? null : (
            <Text className="py-6 text-center font-regular text-body text-textSecondary">
              {`Nothing in the list contains “${query.trim()}”.`}
            </Text>
          )
        }
        renderItem={({ item: { text, value } }) => (
          <ListRow
            text={text}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </Page>
  );
};
