import { routes, type Input, type Output, type RouteName } from '@chalkhour/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useWrite, type Outcomes } from './useWrite';

export function zodResolver<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked>,
): Resolver<Typed, unknown, Checked> {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };
    // Reversed, so that a field's first problem is the one that stays.
    const problems = result.error.issues.map(({ path, code, message }) => [path[0], { type: code, message }]).reverse();
    return { values: {}, errors: Object.fromEntries(problems) as FieldErrors<Typed> };
  };
}

/** A form can open on cached values. Until it is edited, it follows the fresh ones, so that it never saves old over new. */
function useFreshDefaults<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  defaults: DefaultValues<Values>,
) {
  const edited = useRef(false);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') edited.current = true;
        },
      }),
    [subscribe],
  );

  const fresh = JSON.stringify(defaults);
  const follow = useEffectEvent(() => {
    if (!edited.current && JSON.stringify(form.getValues()) !== fresh) form.reset(defaults, { keepFieldsRef: true });
  });
  useEffect(() => follow(), [fresh]);
}

/** A form for one route: checked by the contract's schema, with the server's own complaints beside their fields too. */
export function useRouteForm<Name extends RouteName>(
  name: Name,
  defaultValues: DefaultValues<Input<Name>>,
  outcomes: Outcomes<Input<Name>, Output<Name>> = {},
) {
  const schema = routes[name].input as z.ZodType as z.ZodType<Input<Name>>;
  const form = useForm<Input<Name>, unknown, Input<Name>>({ defaultValues, resolver: zodResolver(schema) });
  useFreshDefaults(form, defaultValues);
  const ownFields = (fields = {}) =>
    Object.entries<string>(fields).filter(([field]) => field !== 'id' && field in defaultValues);

  const write = useWrite(name, {
    ...outcomes,
    onRefusal(refusal) {
      for (const [field, message] of ownFields(refusal.fields)) {
        form.setError(field as Path<Input<Name>>, { message }, { shouldFocus: true });
      }
      outcomes.onRefusal?.(refusal);
    },
  });

  const shownBesideFields = ownFields(write.failure?.refusal?.fields).length > 0;
  return {
    control: form.control,
    focus: form.setFocus,
    write: shownBesideFields ? { ...write, failure: undefined } : write,
    submit: () => void form.handleSubmit((input) => write.send(input))(),
  };
}
