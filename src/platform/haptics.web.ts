import type * as Native from './haptics';

/** Browsers have a buzz at best, and no tick. */
export const tick: typeof Native.tick = () => {};
