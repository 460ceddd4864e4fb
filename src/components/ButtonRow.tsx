import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** The share of a row that is not gaps. */
const BUTTONS_WIDTH_PERCENT = 92;

/** Shows buttons side by side, and stacks them when their labels do not fit. */
export const ButtonRow = ({ children }: PropsWithChildren): ReactNode => {
  const buttons = Children.toArray(children);
  const minWidth = `${BUTTONS_WIDTH_PERCENT / buttons.length}%` as const;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(buttons, (button) => (
        <View className="max-w-full grow" style={{ minWidth }}>
          {button}
        </View>
      ))}
    </View>
  );
};
