import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Screen, type ScreenProps } from '@/ui/screen';
import { SubmitContext } from './form-fields';
import { useFinish } from './use-finish';

type Props<Typed extends FieldValues, Parsed> = Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions'
> & {
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** Resolves to something truthy once saved, as `useCommand` does. The screen then closes. */
  onSave: (values: Parsed) => Promise<unknown>;
  saveLabel?: string;
  /** Stays in view above the Save button. */
  summary?: ReactNode;
  /** Adds a Delete button at the end. The screen closes after it, as it does after `onSave`. */
  onDelete?: () => Promise<unknown>;
  children: ReactNode;
};

/** A form that saves once however often Save is tapped, and asks before losing what was typed. */
export function FormScreen<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>) {
  const { form, onSave, onDelete, saveLabel, summary, children, ...screen } = props;
  const { t } = useWords();
  const { isDirty } = useFormState({ control: form.control });
  const finish = useFinish({ unsaved: isDirty });
  const save = () => void form.handleSubmit((values) => finish(() => onSave(values)))();

  return (
    <Screen
      {...screen}
      leave="close"
      footer={
        <>
          {summary}
          <Button label={saveLabel ?? t('common.save')} onPress={save} />
        </>
      }
    >
      {/* A phone's Return key is how its keyboard is put away, so it doesn't save. */}
      <SubmitContext value={Platform.OS === 'web' ? save : null}>{children}</SubmitContext>
      {onDelete && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => void finish(onDelete)}
        />
      )}
    </Screen>
  );
}
