import { useState, type CSSProperties, type ReactElement } from 'react';
import { usePalette } from '@/theme';
import { FieldBox, useFieldStyles } from './FieldFrame';
import { MOMENT_ICONS, type MomentProps } from './moment';

const BARE: CSSProperties = {
  boxSizing: 'border-box',
  width: 0,
  paddingTop: 0,
  paddingBottom: 0,
  paddingRight: 8,
  border: 0,
  background: 'none',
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
  const [isFocused, setFocused] = useState(false);
  const style = { ...(useFieldStyles().value as CSSProperties), ...BARE, colorScheme: usePalette().scheme };
  return (
    <FieldBox icon={MOMENT_ICONS[mode]} isFocused={isFocused} isWrong={isWrong}>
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
        style={style}
      />
    </FieldBox>
  );
}
