import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped, useIsWide } from '@/hooks/layout';
import { TOUCH } from '@/theme/metrics';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** On a phone, a longer `figure` moves under the title, which would otherwise break inside words. */
const MAX_INLINE_FIGURE_LENGTH = 13;

type Line = string | null | undefined | false;

export interface RowProps extends CardProps {
  /** A well, a date block or an avatar. */
  leading?: ReactNode;
  title: string;
  /** Muted lines under the title. Falsy entries are omitted. */
  lines?: Line[];
  /** Values by heading, rendered as table columns in the wide layout only. */
  columns?: Record<string, string>;
  /** Appended to `lines` when `columns` is not rendered. */
  narrowLines?: Line[];
  figure?: string;
  /** A pill or an icon, under `figure`. */
  trailing?: ReactNode;
  /** Marks a pressable row that has neither `figure` nor `trailing`. Defaults to a chevron. */
  endIcon?: IconName;
  /** An `IconButton` at the right edge. It is a sibling of the card, since controls must not nest. */
  action?: ReactNode;
}

/** The row of every list. `children` render under `lines`. */
export function Row({
  leading,
  title,
  lines = [],
  columns,
  narrowLines = [],
  figure,
  trailing,
  endIcon = 'chevron-forward',
  action,
  children,
  style,
  ...card
}: RowProps): ReactElement {
  const isCramped = useIsCramped();
  const isWide = useIsWide();
  const hasColumns = isWide && columns !== undefined;
  const visibleLines = (hasColumns ? lines : [...lines, ...narrowLines]).filter(Boolean);
  const hasValue = Boolean(figure || trailing);
  const hasEndIcon = !hasValue && !!card.onPress && !card.role;
  const isFigureLong = !isWide && !!figure && figure.length > MAX_INLINE_FIGURE_LENGTH;
  const isValueBelow = hasValue && (isCramped || isFigureLong);

  const end = (hasValue || hasEndIcon) && (
    <View style={[isValueBelow ? styles.below : styles.end, hasColumns && styles.endColumn]}>
      {figure ? <Text variant="figure">{figure}</Text> : null}
      {trailing}
      {hasEndIcon && <Icon name={endIcon} />}
    </View>
  );
  const content = (
    <Card style={[styles.row, !!action && styles.beforeAction, style]} {...card}>
      {leading}
      <View style={[styles.text, hasColumns && styles.titleColumn]}>
        <Text variant="card">{title}</Text>
        {visibleLines.map((line, index) => (
          <Text key={index} variant="caption" ink="muted" numberOfLines={isCramped ? 5 : 3}>
            {line}
          </Text>
        ))}
        {children}
        {isValueBelow && end}
      </View>
      {hasColumns && <Columns values={columns} />}
      {!isValueBelow && end}
    </Card>
  );
  if (!action) return content;
  return (
    <View>
      {content}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

function Columns({ values }: { values: Record<string, string> }): ReactElement {
  const entries = Object.entries(values);
  return (
    <View style={[styles.columns, { flex: entries.length }]}>
      {entries.map(([heading, value]) => (
        <View key={heading} style={styles.text}>
          <Text variant="capitals" ink="muted">
            {heading}
          </Text>
          <Text>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  text: { flex: 1, gap: 2, alignItems: 'flex-start' },
  columns: { flexDirection: 'row', gap: 12 },
  titleColumn: { flex: 1.4 },
  end: { alignItems: 'flex-end', gap: 4, maxWidth: '50%' },
  endColumn: { width: 148 },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    maxWidth: '100%',
  },
  beforeAction: { paddingRight: TOUCH },
  action: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
