import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { layout, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

type Step = { label: string; disabled?: boolean; onPress: () => void };
type Props = { label: string; previous: Step; next: Step; onPressLabel?: () => void };

/** `‹ June 2026 ›` */
export function Stepper({ label, previous, next, onPressLabel }: Props) {
  const text = (
    <Text variant="label" aria-live="polite" style={layout.centredText}>
      {label}
    </Text>
  );
  return (
    <Row style={styles.row}>
      <IconButton icon={ChevronLeft} {...previous} />
      {onPressLabel ? (
        <Tappable onPress={onPressLabel} style={styles.label}>
          {text}
        </Tappable>
      ) : (
        <Row style={styles.label}>{text}</Row>
      )}
      <IconButton icon={ChevronRight} {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0, flexShrink: 1, justifyContent: 'space-between' },
  label: { minWidth: 116, flexShrink: 1, justifyContent: 'center' },
});
