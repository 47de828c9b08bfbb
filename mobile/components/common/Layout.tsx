import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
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

const MIN_BUTTON_WIDTH = 122;

/** Buttons of equal width, which wrap when the container is too narrow for them. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.buttons}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.button, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

/** Two children at opposite ends of a row. The second wraps under the first when both do not fit. */
export function SpacedRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.inline, styles.wrap, styles.spaced]}>{children}</View>;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  split: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spaced: { justifyContent: 'space-between', columnGap: 8, rowGap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1 },
});
