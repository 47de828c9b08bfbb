import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsCramped } from '@/hooks/layout';
import { STACK_GAP } from '@/theme/metrics';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left. */
  grow?: boolean;
}

/** One under another. */
export function Stack({ gap = STACK_GAP, grow, style, ...props }: Props): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

/** Side by side. */
export function Inline({ gap = 12, grow, wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return (
    <View style={[styles.inline, { gap }, grow && styles.grow, wrap && styles.wrap, style]} {...props} />
  );
}

/** Side by side in equal parts, or one under another where there is no room. */
export function Split({ gap = 12, children }: { gap?: number; children: ReactNode }): ReactElement {
  if (useIsCramped()) return <Stack gap={gap}>{children}</Stack>;
  return (
    <View style={[styles.split, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.grow}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  split: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
