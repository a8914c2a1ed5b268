import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TARGET } from './theme';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of every control: large enough for a thumb, and visibly pressed. */
export const Tappable = ({ style, role = 'button', ...props }: Props) => (
  <Pressable
    role={role}
    {...props}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
