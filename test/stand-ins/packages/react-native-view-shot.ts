// Draws nothing: every capture is the same one-pixel PNG, in the forms that the native code gives.
import { onWipe } from '../expo-sqlite-native';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

export const viewShotControl = {
  /** The `testID` of each view that was captured. */
  captured: [],
  /** Makes the next capture fail with this message. */
  failure: null,
};
onWipe(() => Object.assign(viewShotControl, { captured: [], failure: null }));

export async function captureRef(view, { format = 'png', result = 'tmpfile' } = {}) {
  const { failure } = viewShotControl;
  viewShotControl.failure = null;
  if (failure) throw new Error(failure);
  // A view that may be flattened away has no native view to draw.
  if (view.props.collapsable !== false) throw new Error('No view found with reactTag');
  if (format !== 'png' || result !== 'data-uri')
    throw new Error('The stand-in gives only PNG data URIs');
  viewShotControl.captured.push(view.props.testID);
  return `data:image/png;base64,${PIXEL}`;
}
