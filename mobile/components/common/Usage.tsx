import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed, usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import type { Hue } from '@/theme/palette';
import { Figure } from './Figure';
import { Inline } from './Layout';

export interface Part {
  label: string;
  value: string;
  size: number;
}

interface Props {
  hue?: Hue;
  used: Part;
  pending: Part;
  whole: Part;
}

/** A bar of how much of an allowance is used, pending and left, over the figures that are its legend. */
export function Usage({ hue = 'accent', used, pending, whole }: Props): ReactElement {
  const styles = useStyles();
  const solid = { backgroundColor: usePalette().hues[hue] };
  const parts = [
    { ...used, look: solid },
    { ...pending, look: [solid, styles.faint] },
    { ...whole, size: whole.size - used.size - pending.size, look: styles.rest },
  ];
  const total = Math.max(whole.size, used.size + pending.size);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(
          ({ label, size, look }) =>
            size > 0 && <View key={label} style={[look, { flexGrow: size / total }]} />,
        )}
      </View>
      <Inline wrap gap={8}>
        {parts.map(({ label, value, look }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={[styles.swatch, look]} />
            <Figure label={label} value={value} />
          </View>
        ))}
      </Inline>
    </>
  );
}

const useStyles = themed(({ border }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADIUS / 2, overflow: 'hidden' },
  faint: { opacity: 0.45 },
  rest: { backgroundColor: border },
  entry: { flexGrow: 1, flexDirection: 'row', gap: 6, minWidth: '30%' },
  swatch: { width: 3, borderRadius: RADIUS / 2 },
}));
