import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Option } from '@/components/common/Chips';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Parsed> & { options: readonly Option<unknown>[] }): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
