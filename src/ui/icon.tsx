import type { LucideIcon } from 'lucide-react-native';
import { useColors } from './theme';

/** Import each icon by its own path, `lucide-react-native/icons/check`, to leave the rest out. */
export type IconShape = LucideIcon;

type Props = { shape: IconShape; size?: number; color?: string };

export function Icon({ shape: Shape, size = 22, color }: Props) {
  const colors = useColors();
  return <Shape aria-hidden size={size} color={color ?? colors.text} style={{ flexShrink: 0 }} />;
}
