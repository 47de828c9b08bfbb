import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { MomentProps } from './moment';
import { MomentPicker } from './MomentPicker';

type Props = Pick<MomentProps, 'mode' | 'earliest' | 'latest'> & { onChosen?: (value: string) => void };

/** A date or a time, from the platform's own picker. */
export function MomentField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  onChosen,
  ...picker
}: FieldProps<Values, Parsed> & Props): ReactElement {
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={picker.label} hint={hint} error={error?.message}>
      <MomentPicker
        {...picker}
        value={value ?? ''}
        isWrong={!!error}
        onBlur={onBlur}
        onChange={(chosen) => {
          onChange(chosen);
          onChosen?.(chosen);
        }}
      />
    </FieldFrame>
  );
}
