import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import type { WriteState } from '@/store/useWrite';
import { DiscardChoice } from './DiscardChoice';
import { Sheet, type SheetProps } from './Sheet';
import { WriteButton } from './WriteButton';

interface Props<Values extends FieldValues> extends Omit<SheetProps, 'footer'> {
  form: { control: Control<Values, unknown, Values>; write: WriteState; submit(): void };
  confirm?: string;
  danger?: boolean;
}

/** A sheet with a form, which asks before it throws away what was typed. */
export function FormSheet<Values extends FieldValues>({
  form,
  confirm = 'Save',
  danger,
  onClose,
  ...sheet
}: Props<Values>) {
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  const footer = asking ? (
    <DiscardChoice onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    <WriteButton look={danger ? 'danger' : 'main'} label={confirm} write={form.write} onPress={form.submit} />
  );
  return <Sheet {...sheet} footer={footer} onClose={() => (isDirty && !asking ? setAsking(true) : onClose())} />;
}
