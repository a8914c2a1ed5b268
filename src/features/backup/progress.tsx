import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="xs">
      <Text aria-live="polite">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.selected },
  done: { height: 8, backgroundColor: colors.primary },
}));
