import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** A short warning inside a list row. */
export function WarningLine({ text }: { text: string }): ReactElement {
  const { pending } = usePalette().tones;
  return (
    <Inline gap={4} style={styles.line}>
      <Icon name="warning" size={14} color={pending.text} />
      <Text variant="tile" ink="pending">
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' } });
