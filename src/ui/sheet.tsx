import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './button';
import { Column, layout, Row } from './layout';
import { ModalWindow } from './modal-window';
import { OverlayHost } from './overlays';
import { Heading, Pinned, Text } from './text';
import { COLUMN_WIDTH, SPACE, themedStyles } from './theme';

type Props = {
  title: string;
  subtitle?: string;
  /** Called for the close button, a tap outside, Android's back button and Escape. */
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, subtitle, onClose, footer, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow
      title={title}
      onClose={onClose}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SPACE.lg }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column style={layout.grow}>
              <Pinned>
                <Heading>{title}</Heading>
                {subtitle !== undefined && (
                  <Text variant="caption" tone="muted">
                    {subtitle}
                  </Text>
                )}
              </Pinned>
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <OverlayHost failuresOnly />
          {footer && (
            <View style={styles.content}>
              <Pinned>{footer}</Pinned>
            </View>
          )}
        </View>
      </View>
    </ModalWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingTop: SPACE.md },
  content: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    gap: SPACE.md,
  },
}));
