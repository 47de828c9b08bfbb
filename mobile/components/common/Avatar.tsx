import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { tint } from '@/theme/palette';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  const initials = name
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  const isLarge = size > TOUCH;
  return (
    <View aria-hidden style={[styles.square, isLarge && styles.solid, { width: size, height: size }]}>
      <Text variant={isLarge ? 'title' : 'card'} allowFontScaling={false} style={isLarge && styles.onSolid}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = themed(({ accent, onAccent }) => ({
  square: {
    borderRadius: RADIUS,
    backgroundColor: tint(accent),
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: { backgroundColor: accent },
  onSolid: { color: onAccent },
}));
