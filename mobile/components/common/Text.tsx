import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { themed } from '@/theme';
import { MAX_FONT_SCALE, MAX_FONT_SCALES, TYPE, type TypeVariant } from '@/theme/type';

export type Ink = 'text' | 'muted' | 'accent' | 'good' | 'bad' | 'pending';

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  ink = 'text',
  centred,
  style,
  children,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TYPE[variant], styles.wraps, styles[ink], centred && styles.centred, style]}
      {...props}
    >
      {children}
    </PaperText>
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
