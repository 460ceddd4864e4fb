import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { FocusPoint } from '@/services/camera';

const RADIUS = 36;
const VISIBLE_DURATION_MS = 1200;

/** Marks the tapped point for a moment after it mounts. */
export const FocusRing = ({ x, y }: FocusPoint): ReactNode => {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <View
        role="img"
        aria-label="Focus point"
        className="absolute rounded-full border-2 border-text"
        style={{ left: x - RADIUS, top: y - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS }}
      />
    )
  );
};
