import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { FieldBox, FieldFrame, useFieldStyles, type FieldProps } from '@/components/form/FieldFrame';
import { usePalette } from '@/theme';

export interface Choosing<Value> {
  title: string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

interface Props<Value> {
  icon: IconName;
  placeholder: string;
  /** The value in words, which are empty while nothing is chosen. */
  say: (value: Value) => string;
  dialog: (choosing: Choosing<Value>) => ReactElement;
}

/** A field whose value is chosen in a dialog. */
export function DialogField<Values extends FieldValues, Parsed, Value>({
  control,
  name,
  label,
  hint,
  icon,
  placeholder,
  say,
  dialog,
}: FieldProps<Values, Parsed> & Props<Value>): ReactElement {
  const fieldStyles = useFieldStyles();
  const { muted } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const words = say(value);
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Pressable
        role="button"
        aria-label={`${label}: ${words || placeholder}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <FieldBox icon={icon} isWrong={!!error}>
          <Text style={[fieldStyles.value, !words && { color: muted }]}>{words || placeholder}</Text>
          <View style={styles.arrow}>
            <Icon name="chevron-down" />
          </View>
        </FieldBox>
      </Pressable>
      {isOpen && dialog({ title: label, value, onChange, onClose: () => setOpen(false) })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  arrow: { justifyContent: 'center', paddingRight: 12 },
});
