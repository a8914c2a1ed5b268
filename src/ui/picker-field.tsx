import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Field, useBoxStyles, type FieldProps } from './field';
import { Icon, type IconShape } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { SPACE, useColors } from './theme';

type Props = FieldProps & {
  text: string | null;
  icon: IconShape;
  renderSheet: (close: () => void) => ReactNode;
};

/** A field whose value is picked in a sheet. */
export function PickerField({ text, icon, renderSheet, ...field }: Props) {
  const { t } = useWords();
  const boxes = useBoxStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = text ?? t('common.notSet');
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[boxes.box, styles.row, field.error !== undefined && boxes.invalid]}
      >
        <Text tone={text === null ? 'muted' : 'normal'} style={layout.grow}>
          {shown}
        </Text>
        <Icon shape={icon} size={20} color={colors.muted} />
      </Tappable>
      {open && renderSheet(() => setOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
