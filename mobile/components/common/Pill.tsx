import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  const { text, fill } = usePalette().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="capitals" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
});
