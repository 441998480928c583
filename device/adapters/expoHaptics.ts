import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../Haptics';

/** These two effects exist at every API level, and they need no VIBRATE permission. */
const androidHaptics: Haptics = {
  playSuccess: () => void performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
};

const iosHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => void selectionAsync(),
};

export const expoHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
