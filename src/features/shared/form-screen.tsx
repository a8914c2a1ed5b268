import { usePreventRemove } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { useOverlays } from '@/ui/overlays';
import { goBack, Screen, type ScreenProps } from '@/ui/screen';
import { useConfirmDiscard } from './use-confirm-discard';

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
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const { toast } = useOverlays();
  // An earlier Undo, sitting just above Save, would be taken for part of this form.
  useEffect(() => toast(null), [toast]);
  const busy = useRef(false);
  const [leaving, setLeaving] = useState(false);
  const allowLeaving = usePreventRemove(isDirty && !leaving, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setLeaving(true);
    repeat();
  });

  async function closeAfter(action: () => Promise<unknown>) {
    if (busy.current) return;
    busy.current = true;
    if (await action()) {
      setLeaving(true);
      allowLeaving();
      goBack();
    } else {
      busy.current = false;
    }
  }
  const save = () => void form.handleSubmit((values) => closeAfter(() => onSave(values)))();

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
      {children}
      {onDelete && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => void closeAfter(onDelete)}
        />
      )}
    </Screen>
  );
}
