import { ctx as routes } from 'expo-router/_ctx';
import type * as Native from './preload-screens';

const AFTER_START_MS = 200;

// A route that is already loaded is drawn at once. Any other waits out React's Suspense delay.
async function preload() {
  const isTab = (key: string) => Number(key.includes('[tab]'));
  const keys: string[] = routes.keys();
  for (const key of keys.sort((a, b) => isTab(b) - isTab(a))) {
    // One that fails to load is tried again, and reported, when it is opened.
    await Promise.allSettled([routes(key)]);
  }
}

export const preloadScreens: typeof Native.preloadScreens = () =>
  void setTimeout(() => void preload(), AFTER_START_MS);
