import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Stack } from '@/components/common/Layout';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themed } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A square switch, whose whole row takes the tap. */
export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Parsed>): ReactElement {
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const isOn = Boolean(value);
  return (
    <FieldFrame error={error?.message}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Stack grow gap={0}>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="caption" ink="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Tappable>
    </FieldFrame>
  );
}

const useStyles = themed(({ outline, accent, page }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
  track: { width: 48, padding: 3, borderRadius: RADIUS, backgroundColor: outline },
  on: { alignItems: 'flex-end', backgroundColor: accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS - 1, backgroundColor: page },
}));
