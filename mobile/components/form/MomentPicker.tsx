import { toDate, toDay } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme';
import { FieldBox, useFieldStyles } from './FieldFrame';
import { MOMENT_ICONS, type MomentProps } from './moment';

// A time is picked on a day with no daylight saving transition, so that every time of day exists.
const MODES = {
  date: { parse: toDate, serialize: toDay, format: sayDay },
  time: {
    parse: (time: string) => toDate(`2001-01-15T${time}`),
    serialize: (date: Date) => date.toTimeString().slice(0, 5),
    format: String,
  },
};

export function MomentPicker({
  mode,
  label,
  value,
  onChange,
  onBlur,
  isWrong,
  earliest,
  latest,
}: MomentProps): ReactElement {
  const { parse, serialize, format } = MODES[mode];
  const { scheme, accent } = usePalette();
  const fieldStyles = useFieldStyles();
  const [iosSelection, setIosSelection] = useState<Date | null>(null);
  const valueText = value ? format(value) : 'Choose';
  const limits = {
    minimumDate: earliest ? toDate(earliest) : undefined,
    maximumDate: latest ? toDate(latest) : undefined,
  };

  function closePicker(selection?: Date): void {
    setIosSelection(null);
    if (selection) onChange(serialize(selection));
    onBlur();
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value ? parse(value) : new Date();
    if (Platform.OS === 'ios') return setIosSelection(initialDate);
    // On Android, the `DateTimePicker` component resets the dialog's selection whenever a callback changes.
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      ...limits,
      onValueChange: (_, date) => closePicker(date),
      onDismiss: () => closePicker(),
    });
  }

  // The iOS picker has a fixed width that can exceed the dialog's scroll view, so it goes in the footer.
  const iosFooter = iosSelection && (
    <>
      <DateTimePicker
        mode={mode}
        value={iosSelection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={accent}
        {...limits}
        onValueChange={(_, date) => setIosSelection(date)}
        style={styles.iosPicker}
      />
      <Button label="Done" onPress={() => closePicker(iosSelection)} />
    </>
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <FieldBox icon={MOMENT_ICONS[mode]} isWrong={isWrong}>
          <Text style={fieldStyles.value}>{valueText}</Text>
        </FieldBox>
      </Pressable>
      {iosFooter && <Dialog title={label} onClose={() => closePicker()} footer={iosFooter} />}
    </>
  );
}

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' }, pressed: { opacity: 0.7 } });
