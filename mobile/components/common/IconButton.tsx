import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '@/theme';
import { TOUCH } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactElement {
  const { text } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, (pressed || disabled) && styles.faded]}
    >
      <Icon name={icon} size={24} color={color ?? text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
});
