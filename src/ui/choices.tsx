import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { layout, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, themedStyles } from './theme';

type Option<Value> = {
  value: Value;
  label: string;
  spokenLabel?: string;
  /** Drawn before the label. */
  mark?: ReactNode;
};

type ChipProps = Omit<Option<unknown>, 'value'> & {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

export function Chip({ label, spokenLabel, mark, role, checked, onPress }: ChipProps) {
  const styles = useChipStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, styles.outline, checked && styles.checked]}
    >
      {mark}
      <Text variant={checked ? 'label' : 'body'} style={[layout.shrink, layout.centredText]}>
        {label}
      </Text>
    </Tappable>
  );
}

export type ChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** One of a few options. */
export function Choice<Value>({ options, value, onChange, ...field }: ChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="radio"
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

type MultiChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value[];
  onChange: (value: Value[]) => void;
};

export const toggled = <Value,>(values: Value[], one: Value) =>
  values.includes(one) ? values.filter((other) => other !== one) : [...values, one];

/** Any of a few options. */
export function MultiChoice<Value>({
  options,
  value,
  onChange,
  ...field
}: MultiChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            checked={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Row>
    </Field>
  );
}

export const useChipStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  checked: {
    backgroundColor: colors.selected,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
