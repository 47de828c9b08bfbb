import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Stack } from '@/components/common/Layout';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/hooks/layout';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'leading' | 'title' | 'trailing' | 'onPress' | 'children'
> {
  subtitle: string;
  /** Values by their headings. Where there is room, they stand in place of the children. */
  columns: Record<string, string>;
}

/** A row that spreads into columns at a desk. */
export function ColumnsRow({ subtitle, columns, ...row }: Props): ReactElement {
  if (!useIsWide()) return <Row {...row} lines={[subtitle]} />;
  return (
    <Card style={styles.row} onPress={row.onPress}>
      {row.leading}
      <Stack gap={2} style={styles.first}>
        <Text variant="card">{row.title}</Text>
        <Text variant="caption" ink="muted">
          {subtitle}
        </Text>
      </Stack>
      {Object.entries(columns).map(([heading, value]) => (
        <Stack key={heading} grow gap={2}>
          <Text variant="capitals" ink="muted">
            {heading}
          </Text>
          <Text>{value}</Text>
        </Stack>
      ))}
      {row.onPress && <View style={styles.end}>{row.trailing || <Icon name="chevron-forward" />}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  first: { flex: 1.4 },
  end: { width: 108, alignItems: 'flex-end' },
});
