import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MS = 500;
/** How far each can drift between the two halves of a double tap. */
const DRIFT = { finger: 20, mouse: 2 };

type Press = { pageX?: number; pageY?: number; pointerType?: string };

// There is one finger for the whole app, and its second tap may land in another window.
let last: { control: unknown; x: number; y: number; time: number } | undefined;

/**
 * Notes a tap, and says whether it is the second half of a double tap that landed on another
 * control. A first tap opens or closes something, and so can put Undo or a status under the finger.
 */
export function isStrayTap(event: Partial<GestureResponderEvent> = {}) {
  const { currentTarget: control, timeStamp: time = 0 } = event;
  const { pageX: x = 0, pageY: y = 0, pointerType }: Press = event.nativeEvent ?? {};
  // A key or a screen reader presses from nowhere.
  if (x === 0 && y === 0) return false;
  const isStray =
    last !== undefined &&
    last.control !== control &&
    time - last.time < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < (pointerType === 'mouse' ? DRIFT.mouse : DRIFT.finger);
  if (!isStray) last = { control, x, y, time };
  return isStray;
}
