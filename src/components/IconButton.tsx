import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** When defined, the button is a switch, which is green while true. */
  isActive?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  isActive,
  disabled = false,
}: IconButtonProps): ReactNode => {
  const enabledColor = isActive ? colors.accent : colors.text;
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-control border active:bg-outline ${
        isActive ? 'border-accentOutline bg-accentContainer' : 'border-transparent bg-transparent'
      }`}
    >
      <Icon name={icon} color={disabled ? colors.textDisabled : enabledColor} />
    </Pressable>
  );
};
