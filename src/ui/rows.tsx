import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Icon, type IconShape } from './icon';
import { Column, layout, Row, useRoomForText } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { SPACE, useColors } from './theme';

type FigureProps = {
  label: string;
  value: string;
  notes?: string[];
  strong?: boolean;
  testID?: string;
};

/** One line of a sum. `testID` goes on the value. */
export function FigureRow({ label, value, notes = [], strong, testID }: FigureProps) {
  const variant = strong ? 'label' : 'body';
  return (
    <Column>
      <Row wrap style={styles.figure}>
        <Text variant={variant} style={layout.shrink}>
          {label}
        </Text>
        <Text variant={variant} testID={testID} style={styles.value}>
          {value}
        </Text>
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Column>
  );
}

type LinkProps = {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconShape;
  onPress: () => void;
  testID?: string;
};

/** A row of a list that leads somewhere. */
export function LinkRow({ label, detail, value, icon, ...props }: LinkProps) {
  const colors = useColors();
  const room = useRoomForText(100);
  return (
    <Tappable {...props} style={styles.link}>
      {icon && <Icon shape={icon} size={20} color={colors.primary} />}
      <Row wrap gap="md" style={[layout.grow, styles.words]}>
        <Column style={room}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
        {value !== undefined && (
          <Text variant="label" style={layout.shrink}>
            {value}
          </Text>
        )}
      </Row>
      <Icon shape={ChevronRight} size={18} color={colors.muted} />
    </Tappable>
  );
}

type DisclosureProps = { label: string; forceOpen?: boolean; children: ReactNode };

/** Details that wait behind "More". `forceOpen` shows them when one of them has an error. */
export function Disclosure({ label, forceOpen, children }: DisclosureProps) {
  const [opened, setOpened] = useState(false);
  if (forceOpen && !opened) setOpened(true);
  return (
    <>
      <Button
        kind="text"
        label={label}
        icon={opened ? ChevronUp : ChevronDown}
        {...{ 'aria-expanded': opened }}
        onPress={() => setOpened(!opened)}
        style={styles.disclosure}
      />
      {opened && children}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-start', rowGap: 0 },
  value: { marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  words: { rowGap: 0 },
  disclosure: { alignSelf: 'flex-start', marginLeft: -SPACE.sm },
});
