import { useEffect, useEffectEvent } from 'react';
import type * as Native from './use-back-gesture';

declare const CloseWatcher:
  (new () => { onclose: (() => void) | null; destroy(): void }) | undefined;

/** In Android's browsers, Back would otherwise leave the page, or the installed app. */
export const useBackGesture: typeof Native.useBackGesture = (onBack) => {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (typeof CloseWatcher === 'undefined') return;
    const watcher = new CloseWatcher();
    watcher.onclose = () => back();
    // The modal window closes on Escape by itself, and a second closing would take the one beneath.
    const spareEscape = (event: KeyboardEvent) => event.key === 'Escape' && event.preventDefault();
    addEventListener('keydown', spareEscape, true);
    return () => {
      watcher.destroy();
      removeEventListener('keydown', spareEscape, true);
    };
  }, []);
};
