import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconShape } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { SPACE, themedStyles, useColors } from './theme';

type Props<Key> = {
  tabs: { key: Key; label: string; icon: IconShape }[];
  current: Key;
  onChange: (key: Key) => void;
};

export function TabBar<Key extends string>({ tabs, current, onChange }: Props<Key>) {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ key, label, icon }) => {
        const selected = key === current;
        const color = selected ? colors.primary : colors.muted;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(key)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selectedPill]}>
              <Icon shape={icon} size={20} color={color} />
            </View>
            <Text color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    // A longer label takes more of the bar, so that none breaks when text is large.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 6,
    paddingBottom: SPACE.xs,
  },
  pill: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: 14 },
  selectedPill: { backgroundColor: colors.selected },
  label: { fontSize: 12, lineHeight: 19, fontWeight: '600', textAlign: 'center', maxWidth: '100%' },
}));
