import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useScreens } from '@/app/navigation/screens';
import { Confirm } from '@/components/common/Dialog';
import { Page } from '@/components/common/Page';
import type { Form } from '@/hooks/form';
import type { Task } from '@/hooks/task';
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
      <DiscardGuard form={form} submit={submit} />
    </>
  );
}

function DiscardGuard<Values extends FieldValues, Parsed>({
  form,
  submit,
}: Pick<Props<Values, Parsed>, 'form' | 'submit'>): ReactElement | null {
  const screens = useScreens();
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !submit.isBusy, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Confirm
        title="Discard your changes?"
        message="What you have entered here has not been saved."
        confirm="Discard"
        cancel="Keep editing"
        danger
        worksOffline
        onConfirm={() => screens.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
