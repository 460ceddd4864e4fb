import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors, maxFontScales } from '@/theme/tokens';

import { Icon } from '../Icon';
import { FloatingCard } from './FloatingCard';

/** Four lines at the default font size. */
const MAX_TEXT_HEIGHT = 96;

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  isWarning?: boolean;
}

/** A short message over the grid. Long text scrolls, and `children` is a trailing button. */
export const Notice = ({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: NoticeProps): ReactNode => {
  const { fontScale } = useWindowDimensions();
  return (
    <FloatingCard>
      <View aria-live="polite" className="flex-row items-center gap-3 pl-3.5 pr-1.5">
        <Icon name={icon} size={20} color={isWarning ? colors.warning : colors.accent} />
        <ScrollView
          className="flex-1"
          style={{ maxHeight: MAX_TEXT_HEIGHT * fontScale }}
          contentContainerClassName="py-2.5 pr-2"
        >
          <Text
            maxFontSizeMultiplier={maxFontScales.title}
            className="font-semibold text-caption text-text"
          >
            {title}
          </Text>
          {!!message && (
            <Text
              maxFontSizeMultiplier={maxFontScales.title}
              className="font-regular text-caption text-textSecondary"
            >
              {message}
            </Text>
          )}
        </ScrollView>
        {children}
      </View>
    </FloatingCard>
  );
};
