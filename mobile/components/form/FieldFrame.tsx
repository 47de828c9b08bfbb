import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/announcement';
import { themed } from '@/theme';
import { FIELD_HEIGHT, RADIUS } from '@/theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '@/theme/type';

export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: FrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <Stack gap={6}>
      {label ? (
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" ink="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" ink="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BoxProps {
  icon: IconName;
  isFocused?: boolean;
  isWrong?: boolean;
  children: ReactNode;
}

/** The filled box of a field, with its leading icon. */
export function FieldBox({ icon, isFocused, isWrong, children }: BoxProps): ReactElement {
  const styles = useFieldStyles();
  // Keeps the icon centred on the first line of text at any font scale.
  const iconOffset = ((Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE) - 1) * LINE_HEIGHT) / 2;
  return (
    <View style={[styles.box, isFocused && styles.focused, isWrong && styles.wrong]}>
      <View style={[styles.icon, { top: iconOffset }]}>
        <Icon name={icon} />
      </View>
      {children}
    </View>
  );
}

const ICON_ROOM = 44;
const LINE_HEIGHT = 20;

export const useFieldStyles = themed(({ field, outline, accent, tones, text }) => ({
  box: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: field,
  },
  focused: { borderColor: accent, boxShadow: `inset 0 0 0 1px ${accent}` },
  wrong: { borderColor: tones.bad.text },
  icon: {
    position: 'absolute',
    width: ICON_ROOM,
    height: FIELD_HEIGHT - 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  value: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingLeft: ICON_ROOM,
    paddingRight: 12,
    paddingTop: 14,
    paddingBottom: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 88, textAlignVertical: 'top' },
}));
