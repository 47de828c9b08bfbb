import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import { tint, type Hue } from '@/theme/palette';
import { Icon, type IconName } from './Icon';

/** How a feature is drawn wherever it appears. */
export interface Emblem {
  icon: IconName;
  hue?: Hue;
}

export function Well({ icon, hue = 'accent', size = 44 }: Emblem & { size?: number }): ReactElement {
  const color = usePalette().hues[hue];
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: tint(color) }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
