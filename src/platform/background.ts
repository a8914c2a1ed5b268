import { AppState } from 'react-native';

export function watchBackground(onBackground: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') onBackground();
  });
  return () => subscription.remove();
}
