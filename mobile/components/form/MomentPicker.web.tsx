import { day } from '@lanyard/core/api/fields';
import { sayDay } from '@lanyard/core/rules/wording';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme';
import { FieldBox, useFieldStyles } from './FieldFrame';
import { MOMENT_ICONS, type MomentProps } from './moment';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingTop: 0,
  paddingBottom: 0,
  paddingRight: 4,
  border: 0,
  background: 'none',
};

/** A browser formats its input by its own locale, so the input is visible only while it has the focus. */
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
  const [isFocused, setFocused] = useState(false);
  const { scheme, muted } = usePalette();
  const styles = useFieldStyles();
  const formattedValue = day.safeParse(value).success ? sayDay(value) : value;
  return (
    <FieldBox icon={MOMENT_ICONS[mode]} isFocused={isFocused} isWrong={isWrong}>
      <Text aria-hidden style={[styles.value, !value && { color: muted }]}>
        {isFocused ? '' : formattedValue || 'Choose'}
      </Text>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isWrong}
        value={value}
        min={earliest}
        max={latest}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={{
          ...(styles.value as CSSProperties),
          ...INPUT_STYLE,
          colorScheme: scheme,
          opacity: isFocused ? 1 : 0,
        }}
      />
    </FieldBox>
  );
}
