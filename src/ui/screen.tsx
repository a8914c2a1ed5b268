import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './button';
import { Column, layout, Row } from './layout';
import { OverlayHost } from './overlays';
import { Pinned, Text } from './text';
import { COLUMN_WIDTH, SPACE, themedStyles } from './theme';

/** A screen opened by a reload or a notification has nothing behind it, and leaves to Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** `close` is for a task that is finished or abandoned, and `none` is for Home. */
  leave?: 'back' | 'close' | 'none';
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** The screen's main button. Stays in view above the keyboard. */
  footer?: ReactNode;
  tabBar?: ReactNode;
  floating?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children?: ReactNode;
};

export function Screen({ leave = 'back', scrolls = true, ...props }: ScreenProps) {
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    // The keyboard covers the home bar, so the room kept for that bar counts toward its height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        role="main"
        style={[
          styles.column,
          { paddingTop: insets.top, paddingBottom: props.tabBar ? 0 : insets.bottom },
        ]}
      >
        <Pinned>
          <Row gap="xs" style={[styles.header, leave === 'none' && styles.headerWithoutBack]}>
            {leave !== 'none' && (
              <IconButton
                icon={leave === 'close' ? X : ArrowLeft}
                label={t(`common.${leave}`)}
                repeatable={leave === 'back'}
                onPress={goBack}
              />
            )}
            <Column style={[layout.grow, !props.actions && styles.titlesAlone]}>
              <Text variant="title" role="heading" numberOfLines={2}>
                {props.title}
              </Text>
              {props.subtitle !== undefined && (
                <Text variant="caption" tone="muted" numberOfLines={3}>
                  {props.subtitle}
                </Text>
              )}
            </Column>
            {props.actions}
          </Row>
          {props.toolbar}
        </Pinned>
        <View style={layout.fill}>
          {scrolls ? <ScreenScroll>{props.children}</ScreenScroll> : props.children}
          <View style={styles.overlay}>
            {props.floating && <View style={styles.floating}>{props.floating}</View>}
            {focused && <OverlayHost />}
          </View>
        </View>
        {props.footer && (
          <View style={styles.footer}>
            <Pinned>{props.footer}</Pinned>
          </View>
        )}
        {props.tabBar}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScreenScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // iOS's number pads have no Done key.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      contentContainerStyle={useStyles().content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  header: { minHeight: 56, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  titlesAlone: { paddingRight: SPACE.sm },
  headerWithoutBack: { paddingLeft: SPACE.lg, paddingTop: SPACE.sm },
  // The room at the end lets the last row scroll clear of a toast or a floating button.
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: 80, gap: SPACE.md },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  floating: { alignSelf: 'flex-end', marginRight: SPACE.lg, marginBottom: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    gap: SPACE.xs,
  },
}));
