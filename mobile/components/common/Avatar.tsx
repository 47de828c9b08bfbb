import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  const initials = name
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'card'} allowFontScaling={false} style={styles.initials}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = themed(({ accent, onAccent }) => ({
  square: { borderRadius: RADIUS, backgroundColor: accent, alignItems: 'center', justifyContent: 'center' },
  initials: { color: onAccent },
}));
