import type { ComponentProps } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Field, useBoxStyles, type FieldProps } from './field';
import { useColors } from './theme';

export type TextFieldProps = FieldProps & ComponentProps<typeof TextInput> & { large?: boolean };

export function TextField({ label, error, hint, large, ...input }: TextFieldProps) {
  const boxes = useBoxStyles();
  const colors = useColors();
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        {...{ 'aria-invalid': error !== undefined }}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={large ? 1.5 : undefined}
        {...input}
        style={[
          boxes.box,
          error !== undefined && boxes.invalid,
          large ? styles.large : styles.normal,
          input.multiline && styles.multiline,
          {
            color: colors.text,
            outlineColor: error === undefined ? colors.primary : colors.danger,
          },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  normal: { fontSize: 16 },
  large: { fontSize: 24, fontWeight: '700' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
