import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Tappable } from './tappable';
import { Pinned, Text } from './text';
import { RADIUS, SPACE, TARGET, themedStyles, useColors } from './theme';

export type ToastContent = {
  message: string;
  action?: { label: string; onPress: () => void };
  failure?: boolean;
};

export function Toast({
  content,
  onDismiss,
}: {
  content: ToastContent | null;
  onDismiss: () => void;
}) {
  const { t } = useWords();
  const styles = useStyles();
  const colors = useColors();
  useEffect(() => {
    // iOS has no live regions.
    if (content && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(content.message);
  }, [content]);

  const { red } = colors.tints;
  const actionLabel = content?.action?.label ?? (content?.failure ? t('common.close') : undefined);
  // The region stays in place when empty, since a screen reader reports only changes inside one.
  return (
    <View aria-live="polite" style={styles.region}>
      {content && (
        <Pinned>
          <View testID="toast" style={[styles.toast, content.failure && styles.failure]}>
            <Text color={content.failure ? red.ink : colors.onInverse} style={styles.message}>
              {content.message}
            </Text>
            {actionLabel !== undefined && (
              <Tappable
                style={styles.action}
                onPress={() => {
                  onDismiss();
                  content.action?.onPress();
                }}
              >
                <Text variant="label" color={content.failure ? red.ink : colors.inverseAction}>
                  {actionLabel}
                </Text>
              </Tappable>
            )}
          </View>
        </Pinned>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  region: { alignSelf: 'stretch' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverse,
  },
  failure: {
    backgroundColor: colors.tints.red.fill,
    borderWidth: 1,
    borderColor: colors.tints.red.ink,
  },
  message: { flex: 1, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  action: { paddingHorizontal: SPACE.md, maxWidth: '45%' },
}));
