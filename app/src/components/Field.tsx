import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { Input, type InputProps } from './Input';

interface Bound<Values extends FieldValues, Name, Checked> {
  control: Control<Values, unknown, Checked>;
  name: Name;
}

/** A text input of a form. `read` turns what is typed into the field's value. */
export function Field<Values extends FieldValues, Checked>({
  control,
  name,
  read,
  ...input
}: Bound<Values, Path<Values>, Checked> & InputProps & { read?(typed: string): unknown }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(read ? read(typed) : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

/** Anything but digits stays as typed, for the schema to refuse: "12.5" must not become 125. */
export const readWholeNumber = (typed: string) => (/^\d{1,9}$/.test(typed.trim()) ? Number(typed) : typed || null);

export interface ControlProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/** Ties any other control to a form. */
export function Controlled<Values extends FieldValues, Name extends Path<Values>, Checked>({
  children,
  ...bound
}: Bound<Values, Name, Checked> & { children(props: ControlProps<PathValue<Values, Name>>): ReactElement }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController(bound);
  return children({ value, onChange, error: fieldState.error?.message });
}
