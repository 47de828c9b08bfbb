import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/layout';
import { Card, type CardProps } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends CardProps {
  /** A well, a date block or an avatar. */
  leading?: ReactNode;
  title: string;
  /** Muted lines under the title. Empty ones are left out. */
  lines?: (string | null | undefined | false)[];
  figure?: string;
  /** A pill or an icon, under the figure. */
  trailing?: ReactNode;
}

/** The one row of every list. Its children go under its lines. */
export function Row({
  leading,
  title,
  lines = [],
  figure,
  trailing,
  children,
  style,
  ...card
}: Props): ReactElement {
  const isCramped = useIsCramped();
  const end = Boolean(figure || trailing) && (
    <View style={isCramped ? styles.below : styles.end}>
      {figure ? <Text variant="figure">{figure}</Text> : null}
      {trailing}
    </View>
  );
  return (
    <Card style={[styles.row, style]} {...card}>
      {leading}
      <View style={styles.words}>
        <Text variant="card">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="caption" ink="muted" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {children}
        {isCramped && end}
      </View>
      {!isCramped && end}
      {!end && card.onPress && !card.role ? <Icon name="chevron-forward" /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  words: { flex: 1, gap: 2, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end', gap: 4, maxWidth: '50%' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    maxWidth: '100%',
  },
});
