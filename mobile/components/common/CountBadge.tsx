import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import { Text } from './Text';

/** The accessible name of a control that holds a `CountBadge`. */
export function formatBadgeLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} waiting` : label;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tile" centred maxFontSizeMultiplier={1.4} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themed(({ accent, onAccent }) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: RADIUS,
    backgroundColor: accent,
  },
  count: { color: onAccent },
}));
