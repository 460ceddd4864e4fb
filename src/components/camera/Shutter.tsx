import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const SIZE = 80;
const CENTER = SIZE / 2;
const RING_WIDTH = 4;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const BUTTON_RADIUS = 31;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

interface ShutterProps {
  /** The share of the targets that have a photo, from 0 to 1. */
  fraction: number;
  disabled: boolean;
  onPress: () => void;
}

export const Shutter = ({ fraction, disabled, onPress }: ShutterProps): ReactNode => (
  <Pressable
    role="button"
    aria-label="Take photo"
    disabled={disabled}
    onPress={() => onPress()}
    className="rounded-full active:opacity-70"
  >
    <Svg width={SIZE} height={SIZE}>
      <Circle {...RING_PROPS} stroke={colors.outline} />
      {fraction > 0 && (
        <Circle
          {...RING_PROPS}
          stroke={colors.accentOutline}
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={BUTTON_RADIUS}
        fill={disabled ? colors.outline : colors.text}
      />
    </Svg>
  </Pressable>
);
