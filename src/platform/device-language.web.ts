import { useSyncExternalStore } from 'react';
import type * as Native from './device-language';

function watch(onChange: () => void) {
  addEventListener('languagechange', onChange);
  return () => removeEventListener('languagechange', onChange);
}

/** expo-localization also works out each locale's number formats, which would slow the start. */
export const useDeviceLanguages: typeof Native.useDeviceLanguages = () =>
  useSyncExternalStore(watch, () => navigator.languages.join())
    .split(',')
    .map((tag) => tag.replace(/-.*/, ''));
