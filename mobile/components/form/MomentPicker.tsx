import { toDate, toDay } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme';
import { FieldBox, useFieldStyles } from './FieldFrame';
import { MOMENT_ICONS, type MomentProps } from './moment';

// A time is picked on a day when no clocks change, so that every time of day exists.
const MODES = {
  date: { read: toDate, write: toDay, say: sayDay },
  time: {
    read: (time: string) => toDate(`2001-01-15T${time}`),
    write: (date: Date) => date.toTimeString().slice(0, 5),
    say: String,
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
  const { read, write, say } = MODES[mode];
  const { scheme, accent } = usePalette();
  const styles = useFieldStyles();
  const [shown, setShown] = useState<Date | null>(null);
  const words = value ? say(value) : 'Choose';

  function open(): void {
    Keyboard.dismiss();
    setShown(value ? read(value) : new Date());
  }

  function close(chosen?: Date): void {
    setShown(null);
    if (chosen) onChange(write(chosen));
    onBlur();
  }

  const limits = {
    minimumDate: earliest ? toDate(earliest) : undefined,
    maximumDate: latest ? toDate(latest) : undefined,
  };
  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={words} onPress={open}>
        <FieldBox icon={MOMENT_ICONS[mode]} isFocused={!!shown} isWrong={isWrong}>
          <Text style={styles.value}>{words}</Text>
        </FieldBox>
      </Pressable>
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={shown}
          is24Hour
          {...limits}
          onValueChange={(_, date) => close(date)}
          onDismiss={() => close()}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <Dialog
          title={label}
          onClose={() => close()}
          footer={<Button label="Done" onPress={() => close(shown)} />}
        >
          <DateTimePicker
            mode={mode}
            value={shown}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={accent}
            {...limits}
            onValueChange={(_, date) => setShown(date)}
          />
        </Dialog>
      )}
    </>
  );
}
