import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { themed } from '@/theme';
import { TYPE, type TypeVariant } from '@/theme/type';

export type Ink = 'text' | 'muted' | 'accent' | 'good' | 'bad' | 'pending';

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({ variant = 'body', ink = 'text', centred, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPE[variant], styles.wraps, styles[ink], centred && styles.centred, style]}
      {...props}
    />
  );
}

const useStyles = themed(({ text, muted, accent, tones }) => ({
  text: { color: text },
  muted: { color: muted },
  accent: { color: accent },
  good: { color: tones.good.text },
  bad: { color: tones.bad.text },
  pending: { color: tones.pending.text },
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
}));
