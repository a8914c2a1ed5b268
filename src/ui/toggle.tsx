import { View } from 'react-native';
import { Column, layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { SPACE, themedStyles } from './theme';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

/** A switch whose whole row is the target, which the platform's own is too small for. */
export function Toggle({ label, hint, value, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
      {...props}
    >
      <Column style={layout.grow}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn, props.disabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary, borderColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
