import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

import { Icon } from './Icon';

const VARIANT_CLASS_NAMES = {
  plain: 'border-transparent bg-transparent',
  primary: 'border-primary bg-primary',
  secondary: 'border-surfaceVariant bg-surfaceVariant',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  /** When defined, the button is a switch, which is green while true. */
  isActive?: boolean;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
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
        isActive ? 'border-accentOutline bg-accentContainer' : VARIANT_CLASS_NAMES[variant]
      }`}
    >
      <Icon name={icon} color={disabled ? colors.textDisabled : enabledColor} />
    </Pressable>
  );
};
