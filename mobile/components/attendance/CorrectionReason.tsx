import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';

export function CorrectionReason<Values extends FieldValues, Parsed>(
  field: Pick<FieldProps<Values, Parsed>, 'control' | 'name'> & { placeholder: string },
): ReactElement {
  return (
    <TextField
      {...field}
      multiline
      label="Reason"
      icon="document-text-outline"
      hint="Corrected hours are marked not GPS-verified."
    />
  );
}
