import { limits } from '@chalkhour/contract';
import type { ComponentChildren, InputHTMLAttributes } from 'preact';
import { useContext, useId } from 'preact/hooks';
import { RefusedContext } from './Form';

interface Labelled {
  name: string;
  label: string;
  hint?: string;
}

/** What a refused form had in a field, its error, and the attributes that tie those to its control. */
function useField({ name, hint }: Omit<Labelled, 'label'>) {
  const [id, refused] = [useId(), useContext(RefusedContext)];
  const error = Object.entries(refused?.refusal.fields ?? {}).find(([path]) => path.split('.')[0] === name)?.[1];
  const described = (error ?? hint) ? `${id}-note` : undefined;
  return {
    typed: refused && [refused.typed[name]].flat().filter((value) => typeof value === 'string'),
    described,
    control: {
      id,
      name,
      className: 'control',
      'aria-describedby': described,
      ...(error && { 'aria-invalid': true, autoFocus: true }),
    },
    note: described && (
      <div id={described}>
        {error && <p className="error">{error}</p>}
        {hint && <small>{hint}</small>}
      </div>
    ),
  };
}

const labelled = (label: string, { control, note }: ReturnType<typeof useField>, input: ComponentChildren) => (
  <div className="field">
    <label htmlFor={control.id}>{label}</label>
    {input}
    {note}
  </div>
);

interface FieldProps
  extends Labelled, Pick<InputHTMLAttributes, 'autoComplete' | 'inputMode' | 'maxLength' | 'accept'> {
  type?: 'text' | 'email' | 'password' | 'date' | 'file';
  value?: string | number;
  optional?: boolean;
}

export function Field({ name, label, hint, value, optional, type = 'text', ...input }: FieldProps) {
  const field = useField({ name, hint });
  const shown = type === 'password' || type === 'file' ? undefined : (field.typed?.[0] ?? value);
  const attributes = { autoComplete: 'off', ...input, ...field.control, type, value: shown, required: !optional };
  return labelled(label, field, <input {...attributes} />);
}

type TextAreaProps = Labelled & { value?: string; rows: number; maxLength?: number; optional?: boolean };

export function TextArea({ name, label, hint, value, optional, ...area }: TextAreaProps) {
  const field = useField({ name, hint });
  return labelled(
    label,
    field,
    <textarea {...area} {...field.control} value={field.typed?.[0] ?? value} required={!optional} />,
  );
}

/** `readers` is who is shown the reason, besides the audit log. */
export const Reason = ({ readers }: { readers?: string }) => (
  <TextArea
    name="reason"
    label="Reason"
    rows={2}
    maxLength={limits.reason}
    hint={readers ? `Shown to ${readers}, and kept in the audit log.` : 'Kept in the audit log.'}
  />
);

export const CreditFields = ({ baseCredits, bonusCredits }: { baseCredits?: number; bonusCredits?: number }) => (
  <div className="pair">
    <Field name="baseCredits" label="Credits" inputMode="numeric" value={baseCredits} />
    <Field name="bonusCredits" label="Bonus credits" inputMode="numeric" value={bonusCredits ?? 0} optional />
  </div>
);

export interface Option {
  value: string;
  label: string;
  about?: ComponentChildren;
}

export function Select({ label, options, value, ...rest }: Labelled & { options: Option[]; value?: string }) {
  const field = useField(rest);
  const chosen = field.typed?.[0] ?? value;
  return labelled(
    label,
    field,
    <select {...field.control}>
      {options.map((option) => (
        <option key={option.value} value={option.value} selected={option.value === chosen}>
          {option.label}
        </option>
      ))}
    </select>,
  );
}

type ChoicesProps = Labelled & { options: Option[]; chosen?: (string | undefined)[]; several?: boolean };

export function Choices({ name, label, hint, options, chosen = [], several }: ChoicesProps) {
  const { typed, described, note } = useField({ name, hint });
  return (
    <fieldset className="field" aria-describedby={described}>
      <legend>{label}</legend>
      {options.map(({ value, label: words, about }) => {
        const input = { name, value, checked: (typed ?? chosen).includes(value) };
        return (
          <label key={value} className="choice">
            {several ? <input type="checkbox" {...input} /> : <input type="radio" required {...input} />}
            <span>
              {words}
              {about && <small>{about}</small>}
            </span>
          </label>
        );
      })}
      {note}
    </fieldset>
  );
}
