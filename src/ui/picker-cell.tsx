import { GRID_TEXT_SCALE } from './month-grid';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, themedStyles, useColors } from './theme';

type Props = {
  text: string;
  label: string;
  chosen: boolean;
  /** Lies between the two ends of a range. */
  between?: boolean;
  /** Outlined, as today is. */
  ringed?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A day, month, hour or minute in a picker's grid. */
export function PickerCell({ text, label, chosen, between, ringed, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      {...{ 'aria-pressed': chosen }}
      accessibilityState={{ selected: chosen, disabled: props.disabled }}
      {...props}
      style={[
        styles.cell,
        ringed && styles.ringed,
        between && styles.between,
        chosen && styles.chosen,
        props.disabled && styles.disabled,
      ]}
    >
      <Text
        variant={chosen ? 'label' : 'body'}
        color={chosen ? colors.onPrimary : colors.text}
        maxFontSizeMultiplier={GRID_TEXT_SCALE}
      >
        {text}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { alignItems: 'center', borderRadius: RADIUS.control },
  ringed: { borderWidth: 1, borderColor: colors.primary },
  between: { backgroundColor: colors.selected, borderRadius: 0 },
  chosen: { backgroundColor: colors.primary, borderRadius: RADIUS.control },
  disabled: { opacity: 0.3 },
}));
