import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of the whole of a view, as a data URI. The view needs `collapsable={false}`. */
export const imageOf = async (view: ComponentRef<typeof View>) =>
  // iOS's default way of drawing fails on a view much taller than the screen.
  captureRef(view, { format: 'png', result: 'data-uri', useRenderInContext: true });
