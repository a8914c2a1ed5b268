import { createContext, use, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

const ScrolledContext = createContext<Animated.Value | 0>(0);

type Props = { label: string; header: ReactNode; children: ReactNode };

/** Scrolls both ways. The header stays at the top, and each `FrozenCell` at the left. */
export function FrozenGrid({ label, header, children }: Props) {
  const [scrolled] = useState(() => new Animated.Value(0));
  return (
    <ScrolledContext value={scrolled}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: true,
        })}
      >
        <View role="table" aria-label={label}>
          {header}
          <ScrollView contentContainerStyle={styles.rows}>{children}</ScrollView>
        </View>
      </Animated.ScrollView>
    </ScrolledContext>
  );
}

/** The native driver moves it with the scroll, so it never lags behind a busy JavaScript thread. */
export function FrozenCell({ style, ...props }: ViewProps) {
  const translateX = use(ScrolledContext);
  return (
    <Animated.View {...props} style={[style, styles.frozen, { transform: [{ translateX }] }]} />
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of a toast.
  rows: { paddingBottom: 64 },
  frozen: { zIndex: 1 },
});
