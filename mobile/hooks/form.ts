import { zodResolver } from '@hookform/resolvers/zod';
import { refuse, Refused, type Refusal } from '@lanyard/core/rules/refusal';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useTask, type Task } from './task';

export type Form<Typed extends FieldValues, Parsed = Typed> = UseFormReturn<Typed, unknown, Parsed>;

export const FIELDS_WRONG = refuse('fields_wrong', 'Check the marked fields');

/** A form holds photos where a request holds their ids. */
export function formFieldOf(requestField: string): string {
  return requestField === 'photoIds' ? 'photos' : requestField;
}

/**
 * A form that a schema from core checks, on blur and then as it is corrected. `rules` asks the rules in
 * core once the fields are sound, and each refusal shows under the field that it names.
 */
export function useCheckedForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  rules?: (values: NoInfer<Parsed>) => Refusal[] | Refusal | null,
): Form<Typed, Parsed> {
  const ruled = schema.superRefine((values, context) => {
    const faults = [rules?.(values)].flat().flatMap((refusal) => Object.entries(refusal?.fields ?? {}));
    for (const [field, message] of faults)
      context.addIssue({ code: 'custom', message, path: [formFieldOf(field)] });
  });
  return useForm({ resolver: zodResolver(ruled), defaultValues, mode: 'onTouched' });
}

const pendingUpdatesByControl = new WeakMap<object, Promise<void>>();

/** Makes a submission of the form that owns `control` wait for `update`, and fail if `update` fails. */
export function deferSubmitUntil(control: object, update: Promise<void>): Promise<void> {
  pendingUpdatesByControl.set(control, update);
  return update.finally(() => pendingUpdatesByControl.delete(control));
}

/** Validates `form` and calls `onValid` with the parsed values. An invalid form fails the task with `FIELDS_WRONG`. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: Form<Typed, Parsed>,
  onValid: (values: Parsed) => unknown,
): Task {
  return useTask(async () => {
    await pendingUpdatesByControl.get(form.control);
    // `handleSubmit` publishes the field errors only after its `onInvalid` callback returns, so that must not throw.
    let isValid = false;
    await form.handleSubmit((values) => {
      isValid = true;
      return onValid(values);
    })();
    if (!isValid) throw new Refused(FIELDS_WRONG);
  });
}
