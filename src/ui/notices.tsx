import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconShape } from './icon';
import { Column, layout, Row, useRoomForText } from './layout';
import { Heading, Text } from './text';
import { RADIUS, SPACE, useColors, type Tint } from './theme';

type BannerProps = {
  title: string;
  detail?: string;
  tint?: Tint;
  action?: { label: string; spokenLabel?: string; onPress: () => void };
  /** Further controls, after the action. */
  children?: ReactNode;
  testID?: string;
};

export function Banner({ title, detail, tint = 'amber', action, children, testID }: BannerProps) {
  const { fill } = useColors().tints[tint];
  const room = useRoomForText(170);
  return (
    <Row wrap gap="xs" testID={testID} style={[styles.banner, { backgroundColor: fill }]}>
      <Column style={room}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Column>
      {action && (
        <Button
          kind="text"
          label={action.label}
          aria-label={action.spokenLabel}
          onPress={action.onPress}
        />
      )}
      {children}
    </Row>
  );
}

export function Badge({
  label,
  icon,
  tint = 'grey',
}: {
  label: string;
  icon?: IconShape;
  tint?: Tint;
}) {
  const { fill, ink } = useColors().tints[tint];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon shape={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

type EmptyProps = { icon: IconShape; title: string; message?: string; children?: ReactNode };

/** Stands in for a list with nothing in it, or a screen that can't be shown. */
export function EmptyState({ icon, title, message, children }: EmptyProps) {
  const colors = useColors();
  return (
    <Column gap="sm" style={styles.empty}>
      <View style={[styles.halo, { backgroundColor: colors.selected }]}>
        <Icon shape={icon} size={32} color={colors.primary} />
      </View>
      <Heading style={layout.centredText}>{title}</Heading>
      {message !== undefined && (
        <Text tone="muted" style={[layout.centredText, styles.message]}>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    justifyContent: 'flex-end',
  },
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: 10, paddingVertical: SPACE.xs },
  empty: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.md },
  message: { marginBottom: SPACE.md },
  halo: { padding: 20, borderRadius: 40, marginBottom: SPACE.sm },
});
