import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '@/theme';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { Tappable } from './Tappable';

export interface CardProps extends AccessibilityProps {
  onPress?: () => void;
  /** Draws the border in the accent. */
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ onPress, highlighted, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, highlighted && styles.highlighted, style];
  if (!onPress) return <View style={look} {...props} />;
  return (
    <Tappable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = themed(({ card, border, field, accent }) => ({
  card: {
    padding: GUTTER,
    gap: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: card,
  },
  highlighted: { borderColor: accent },
  pressed: { backgroundColor: field },
}));
