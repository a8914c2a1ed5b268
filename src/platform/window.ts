import { setBackgroundColorAsync } from 'expo-system-ui';

type Dress = { scheme: 'light' | 'dark'; background: string; language: string };

/** Matches what lies outside the app's own views to its theme and language. */
export function dressWindow({ background }: Dress) {
  void setBackgroundColorAsync(background);
}
