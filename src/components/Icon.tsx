import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/theme/iconName';
import { colors } from '@/theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains it carries the accessible name. */
export const Icon = ({ name, size = 24, color = colors.text }: IconProps): ReactNode => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
);
