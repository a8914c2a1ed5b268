import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { isStrayTap } from './double-tap';
import { TARGET } from './theme';

type Props = Omit<PressableProps, 'style'> &
  Pick<ViewProps, 'style'> & {
    /** For Back, which people do mean to tap on one screen after another. */
    repeatable?: boolean;
  };

// In a browser Space presses only buttons, though it is the usual key for a choice or a switch.
const pressedBySpace = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) (event.currentTarget as HTMLElement).click();
  },
};

/** The base of every control: large enough for a thumb, and visibly pressed. */
export const Tappable = ({ style, role = 'button', repeatable, onPress, ...props }: Props) => (
  <Pressable
    role={role}
    {...(role !== 'button' && (pressedBySpace as object))}
    {...props}
    onPress={(event) => {
      if (!isStrayTap(event) || repeatable) onPress?.(event);
    }}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
