import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsService } from './services';

const FEEDBACK_PLAYERS = {
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  capture: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const hapticsService: HapticsService = {
  playFeedback: (event) => void FEEDBACK_PLAYERS[event](),
};
