// The shared controls, bound to a react-hook-form field and showing its error in words.
import { createContext, use } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { fieldText } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { Choice, type ChoiceProps } from '@/ui/choices';
import { DateField, type DateFieldProps } from '@/ui/date-picker';
import { TextField, type TextFieldProps } from '@/ui/text-field';

/** What Enter does in a form's text fields. */
export const SubmitContext = createContext<(() => void) | null>(null);

type Bound<Typed extends FieldValues, Parsed> = {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
};

/** `value`, `onChange` and `error` for any control. */
export function useField<Typed extends FieldValues, Parsed, Name extends FieldPath<Typed>>(
  control: Control<Typed, unknown, Parsed>,
  name: Name,
) {
  const words = useWords();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange as (value: typeof field.value) => void,
    error: code === undefined ? undefined : fieldText(words, code),
  };
}

export function FormText<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Typed, Parsed> & TextFieldProps) {
  const { value, onChange, error } = useField(control, name);
  const submit = use(SubmitContext);
  // With the ref, a failed save moves the focus to this field, and so scrolls it into view.
  const { ref } = useController({ control, name }).field;
  return (
    <TextField
      {...props}
      ref={ref}
      {...(submit && { onSubmitEditing: submit, blurOnSubmit: false })}
      value={value}
      onChangeText={onChange as (text: string) => void}
      error={error ?? props.error}
    />
  );
}

/** For a field whose schema is `typedAmount`. */
export function FormAmount<Typed extends FieldValues, Parsed>(
  props: Bound<Typed, Parsed> & TextFieldProps,
) {
  return <FormText inputMode="decimal" placeholder="₹" {...props} />;
}

export function FormChoice<Typed extends FieldValues, Parsed, Value>({
  control,
  name,
  ...props
}: Bound<Typed, Parsed> & Omit<ChoiceProps<Value>, 'value' | 'onChange'>) {
  const { value, onChange, error } = useField(control, name);
  return (
    <Choice<Value>
      {...props}
      value={value}
      onChange={onChange as (value: Value) => void}
      error={error}
    />
  );
}

export function FormDate<Typed extends FieldValues, Parsed>({
  control,
  name,
  optional,
  ...props
}: Bound<Typed, Parsed> & Omit<DateFieldProps, 'value' | 'onChange'> & { optional?: boolean }) {
  const { value, error, ...field } = useField(control, name);
  const onChange = field.onChange as (date: string | null) => void;
  return (
    <DateField
      {...props}
      value={value}
      onChange={onChange}
      onClear={optional ? () => onChange(null) : undefined}
      error={error}
    />
  );
}
