import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from './theme';

type Props = ViewProps & { gap?: keyof typeof SPACE };

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the room left in a row, and wraps its text instead of pushing its neighbours out. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centredText: { textAlign: 'center' },
});

/**
 * The style of text in a wrapping row. It takes the room left, and sends its neighbours to the next
 * line sooner than be narrower than `width`, which grows with the phone's text size.
 */
export function useRoomForText(width: number) {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * Math.max(1, fontScale) };
}

const byGap = <Style,>(styleOf: (gap: number) => Style) =>
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, styleOf(gap)]));

// Made once: in a browser, a style that isn't from a sheet is worked out afresh for each view.
const columnGaps = StyleSheet.create(byGap((gap) => ({ gap })));
const rowGaps = StyleSheet.create(byGap((gap) => ({ columnGap: gap, rowGap: gap })));

export const Column = ({ gap, style, ...props }: Props) => (
  <View {...props} style={[gap && columnGaps[gap], style]} />
);

export const Row = ({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) => (
  <View {...props} style={[layout.row, wrap && layout.wrap, rowGaps[gap], style]} />
);

export function Card({ gap = 'sm', style, ...props }: Props) {
  return <Column gap={gap} {...props} style={[useStyles().card, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.md,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
