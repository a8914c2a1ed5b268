import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick. A phone without a vibrator rejects it, which is nothing to tell the user. */
export function tick() {
  void Promise.allSettled([
    // Unlike the others, Android's own effect needs no VIBRATE permission.
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  ]);
}
