import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: ProgressBarProps): ReactNode => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surfaceVariant"
    >
      <View className="h-full rounded-full bg-accentOutline" style={{ width: `${percent}%` }} />
    </View>
  );
};
