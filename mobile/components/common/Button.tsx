import { useState, type ReactElement } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useHasLargeText } from '@/hooks/layout';
import { usePalette } from '@/theme';
import { FIELD_HEIGHT, RADIUS } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Look = 'main' | 'plain' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button without changing its colours, for the moment in which a double tap would hit it. */
  ignoresPresses?: boolean;
}

function coloursOf(
  look: Look,
  disabled: boolean,
  palette: Palette,
): { text: string; fill?: string; edge?: string } {
  if (look === 'link') return { text: disabled ? palette.muted : palette.accent };
  if (disabled) return palette.tones.neutral;
  if (look === 'plain') return { text: palette.text, edge: palette.outline };
  return look === 'danger' ? palette.tones.bad : { text: palette.onAccent, fill: palette.accent };
}

export function Button({
  label,
  onPress,
  look = 'main',
  icon,
  busy = false,
  disabled = false,
  ignoresPresses = false,
}: ButtonProps): ReactElement {
  const { text, fill, edge = 'transparent' } = coloursOf(look, disabled, usePalette());
  const [scale] = useState(() => new Animated.Value(1));
  const hasLargeText = useHasLargeText();
  const isStill = useReducedMotion();
  const springTo = (toValue: number) => () =>
    isStill
      ? scale.setValue(toValue)
      : Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || ignoresPresses}
      onPress={() => !busy && onPress()}
      onPressIn={springTo(0.96)}
      onPressOut={springTo(1)}
    >
      <Animated.View
        style={[styles.button, { backgroundColor: fill, borderColor: edge, transform: [{ scale }] }]}
      >
        {busy ? (
          <ActivityIndicator size={18} color={text} aria-label="Working" />
        ) : (
          icon && !hasLargeText && <Icon name={icon} color={text} />
        )}
        <Text variant="card" centred style={{ color: text }}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
