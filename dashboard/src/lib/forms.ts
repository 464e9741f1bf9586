import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { adminActions } from '@schemas/actions';
import { reasonOf, RefusalError } from '@/api-client/refusal-error';
import { useAction } from './actions';
import type { ActionName, Input, Output } from './session';

export type SendableForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit: () => Promise<void>;
};

/** Marks a form that stays on the page as saved: with these values, or with its first ones. */
type Reset<Values> = (values?: Values) => void;

/** A form that shows a refusal at the field that it names. An error's message is a reason. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  defaultValues: NoInfer<Values>,
  send: (values: Values, reset: Reset<Values>) => Promise<unknown>,
): SendableForm<Values> {
  const form = useForm<Values>({
    // The server parses the same schema, so it gets the values as they were typed.
    resolver: zodResolver(schema, { error: () => 'invalid' }, { raw: true }),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  const submit = form.handleSubmit(async (values) => {
    try {
      await send(values, form.reset);
    } catch (error) {
      const field = error instanceof RefusalError ? error.field : undefined;
      const place = field && get(values, field) !== undefined ? (field as Path<Values>) : 'root';
      form.setError(place, { type: 'refused', message: reasonOf(error) }, { shouldFocus: true });
    }
  });
  return { ...form, submit };
}

/** A form whose values are the input of a server action. */
export function useActionForm<Name extends ActionName>(
  name: Name,
  defaultValues: Input<Name>,
  onDone: (
    output: Output<Name>,
    values: Input<Name>,
    reset: Reset<Input<Name> & FieldValues>,
  ) => void,
): SendableForm<Input<Name> & FieldValues> {
  type Values = Input<Name> & FieldValues;
  const { mutateAsync } = useAction(name, { onError: undefined });
  const schema = adminActions[name].input as z.ZodType as z.ZodType<unknown, Values>;
  return useSchemaForm<Values>(schema, defaultValues as Values, async (values, reset) =>
    onDone(await mutateAsync(values), values, reset),
  );
}
