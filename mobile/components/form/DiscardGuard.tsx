import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useScreens } from '@/app/navigation/screens';
import { Confirm } from '@/components/common/Dialog';
import type { Form } from '@/hooks/form';

interface Props<Values extends FieldValues, Parsed> {
  form: Form<Values, Parsed>;
  /** Disables the guard, so that a successful submission can leave the screen. */
  isSubmitting: boolean;
}

/** Asks for confirmation before the screen is removed while `form` is dirty. */
export function DiscardGuard<Values extends FieldValues, Parsed>({
  form,
  isSubmitting,
}: Props<Values, Parsed>): ReactElement | null {
  const screens = useScreens();
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setLeaving(data.action));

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
