import { type ReactElement, type ReactNode } from 'react';
import { type FieldValues } from 'react-hook-form';
import { Page } from '@/components/common/Page';
import type { Form } from '@/hooks/form';
import type { Task } from '@/hooks/task';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './SubmitButton';

interface Props<Values extends FieldValues, Parsed> {
  form: Form<Values, Parsed>;
  /** From `useSubmit`. Its work leaves the screen when it has succeeded. */
  submit: Task;
  label: string;
  children: ReactNode;
}

/** A screen that is one form. It asks before what was typed is left behind. */
export function FormPage<Values extends FieldValues, Parsed>({
  form,
  submit,
  label,
  children,
}: Props<Values, Parsed>): ReactElement {
  return (
    <>
      <Page footer={<SubmitButton control={form.control} task={submit} label={label} />}>{children}</Page>
      <DiscardGuard form={form} isSubmitting={submit.isBusy} />
    </>
  );
}
