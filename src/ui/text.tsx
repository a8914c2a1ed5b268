import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themedStyles } from './theme';

// Devanagari has marks above and below the line, and clips under a tighter line height.
const variants = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 23, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 20 },
});

/** Text that is large already grows less with the phone's setting, so a sum stays on one line. */
const MOST_SCALE: Partial<Record<keyof typeof variants, number>> = { display: 1.2, title: 1.5 };

export const MostScaleContext = createContext<number | undefined>(undefined);

/** Round what doesn't scroll. Text in it grows less, or it would leave no room for what does. */
export const Pinned = ({ children }: { children: ReactNode }) => (
  <MostScaleContext value={1.4}>{children}</MostScaleContext>
);

const useTones = themedStyles((colors) => ({
  normal: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  danger: { color: colors.danger },
}));

/** Props that tell the screen reader which voice to use. React Native has none for Android. */
export const spokenIn = (language: string) =>
  Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };

type Props = TextProps & {
  variant?: keyof typeof variants;
  tone?: keyof ReturnType<typeof useTones>;
  /** For text on a tint, in place of a tone. */
  color?: string;
  /** The language of the text, for the screen reader, where it isn't the app's. */
  language?: string;
};

export function Text({
  variant = 'body',
  tone = 'normal',
  color,
  language,
  style,
  ...props
}: Props) {
  const tones = useTones();
  const mostScale = use(MostScaleContext) ?? MOST_SCALE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      {...(language && spokenIn(language))}
      {...props}
      style={[variants[variant], tones[tone], color !== undefined && { color }, style]}
    />
  );
}

/** A heading inside a screen, under its title. */
export const Heading = (props: Props) => (
  <Text variant="heading" role="heading" {...{ 'aria-level': 2 }} {...props} />
);
