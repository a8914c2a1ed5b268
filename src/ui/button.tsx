import type { ViewProps } from 'react-native';
import { Icon, type IconShape } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, themedStyles, useColors } from './theme';

type Props = Pick<ViewProps, 'style' | 'testID' | 'aria-label'> & {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button at most. */
  kind?: 'primary' | 'outline' | 'text' | 'danger';
  icon?: IconShape;
  disabled?: boolean;
};

export function Button({ label, kind = 'primary', icon, style, ...props }: Props) {
  const styles = useStyles();
  const { onPrimary, primary, danger } = useColors();
  const color = { primary: onPrimary, outline: primary, text: primary, danger }[kind];
  return (
    <Tappable
      {...props}
      style={[styles.button, styles[kind], props.disabled && styles.disabled, style]}
    >
      {icon && <Icon shape={icon} size={20} color={color} />}
      <Text variant="label" color={color} style={[layout.shrink, layout.centredText]}>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'disabled' | 'testID'> & {
  icon: IconShape;
  repeatable?: boolean;
};

export function IconButton({ icon, label, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.round, props.disabled && styles.disabled]}
    >
      <Icon shape={icon} />
    </Tappable>
  );
}

export function FloatingButton({ icon, label, ...props }: IconButtonProps) {
  const styles = useStyles();
  const { onPrimary } = useColors();
  return (
    <Tappable aria-label={label} {...props} style={styles.floating}>
      <Icon shape={icon} size={26} color={onPrimary} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TARGET,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  primary: { backgroundColor: colors.primary, paddingHorizontal: 20 },
  outline: { borderWidth: 1, borderColor: colors.outline, paddingHorizontal: SPACE.lg },
  text: {},
  danger: {},
  round: { width: TARGET, alignItems: 'center', borderRadius: RADIUS.pill },
  floating: {
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
  disabled: { opacity: 0.4 },
}));
