import { sayMoney } from '@lanyard/core/rules/wording';
import { use, useState, type ReactElement, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { HomeContext } from '@/hooks/home';
import { usePalette } from '@/theme';
import { FieldBox, FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

interface BoxProps extends TextInputProps {
  label: string;
  icon: IconName;
  isWrong?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box that belongs to no form. */
export function TextBox({ label, icon, isWrong, onBlur, style, ...input }: BoxProps): ReactElement {
  const styles = useFieldStyles();
  const { muted, accent, scheme } = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldBox icon={icon} isFocused={isFocused} isWrong={isWrong}>
      <TextInput
        aria-label={label}
        aria-invalid={isWrong}
        placeholderTextColor={muted}
        cursorColor={accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        // iOS scrolls a focused multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.value, input.multiline && styles.lines, style]}
        {...input}
      />
    </FieldBox>
  );
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  onChangeText,
  ...box
}: FieldProps<Values, Parsed> & BoxProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={box.label} hint={hint} error={error?.message}>
      <TextBox
        {...box}
        ref={ref}
        value={value ?? ''}
        isWrong={!!error}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}

export function MoneyField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed> & TextInputProps,
): ReactElement {
  // The draft form on the lock screen has no `HomeContext`.
  const currency = use(HomeContext)?.data.company.currency;
  const placeholder = currency ? sayMoney('0.00', currency) : '0.00';
  return <TextField icon="cash-outline" inputMode="decimal" placeholder={placeholder} {...props} />;
}
