import type { ComponentProps, ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { TaskButton } from '@/components/common/TaskButton';
import { FIELDS_WRONG } from '@/hooks/form';

/** A form's button. Its note that fields are marked goes away with the last mark. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  control,
  task,
  ...button
}: ComponentProps<typeof TaskButton> & { control: Control<Values, unknown, Parsed> }): ReactElement {
  // The form changes its errors in place, which the compiler's memo would not see.
  'use no memo';
  const { errors } = useFormState({ control });
  const isPutRight = task.refusal === FIELDS_WRONG && Object.keys(errors).length === 0;
  return <TaskButton {...button} task={isPutRight ? { ...task, refusal: null } : task} />;
}
