import { StyleSheet, View, type ViewStyle } from 'react-native';
import type * as Native from './frozen-grid';

export const FrozenGrid: typeof Native.FrozenGrid = ({ label, header, children }) => (
  <View tabIndex={0} role="region" aria-label={label} style={styles.scroller}>
    <View role="table" aria-label={label} style={styles.table}>
      <View style={styles.header}>{header}</View>
      {children}
    </View>
  </View>
);

export const FrozenCell: typeof Native.FrozenCell = ({ style, ...props }) => (
  <View {...props} style={[style, styles.frozen]} />
);

/** React Native's types lack the values that only CSS has. */
const css = (style: Record<string, string | number>) => style as ViewStyle;

const styles = StyleSheet.create({
  // The padding keeps a cell that takes the focus from under the frozen header and column.
  scroller: css({ flex: 1, overflowX: 'auto', overflowY: 'auto', scrollPadding: '64px' }),
  table: { alignSelf: 'flex-start', paddingBottom: 64 },
  header: css({ position: 'sticky', top: 0, zIndex: 2 }),
  frozen: css({ position: 'sticky', left: 0, zIndex: 1 }),
});
