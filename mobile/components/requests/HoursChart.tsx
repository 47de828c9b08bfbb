import type { Hours, Span } from '@lanyard/core/api/requests';
import { timeOf } from '@lanyard/core/rules/calendar';
import { placeAmong } from '@lanyard/core/rules/spans';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { themed } from '@/theme';
import { RADIUS } from '@/theme/metrics';

function saySpan({ startAt, endAt, endIsKnown = true }: Span & { endIsKnown?: boolean }): string {
  return endIsKnown ? `${timeOf(startAt)} – ${timeOf(endAt)}` : `${timeOf(startAt)}, no clock-out`;
}

/** The hours asked for, drawn over the hours clocked, on one line of time. */
export function HoursChart({ hours: { asked, clocked } }: { hours: Hours }): ReactElement {
  const styles = useStyles();
  const clockedInWords = clocked.map(saySpan).join(' and ') || 'Nothing';
  const placed = (span: Span): ViewStyle => {
    const { from, length } = placeAmong([asked, ...clocked], span);
    return { left: `${from}%`, width: `${length}%` };
  };

  return (
    <Card
      accessible
      role="img"
      aria-label={`Asked for: ${saySpan(asked)}. Clocked: ${clockedInWords}`}
      style={styles.chart}
    >
      <Caption label="Asked for" times={saySpan(asked)} />
      <View style={styles.track}>
        <View style={[styles.bar, styles.asked, placed(asked)]} />
      </View>
      <View style={styles.track}>
        {clocked.map((span, index) => (
          <View
            key={index}
            style={[styles.bar, span.endIsKnown ? styles.clocked : styles.unsure, placed(span)]}
          />
        ))}
      </View>
      <Caption label="Clocked" times={clockedInWords} />
    </Card>
  );
}

function Caption({ label, times }: { label: string; times: string }): ReactElement {
  return (
    <Inline wrap gap={8} style={useStyles().caption}>
      <Text variant="capitals" ink="muted">
        {label}
      </Text>
      <Text variant="strong">{times}</Text>
    </Inline>
  );
}

const useStyles = themed(({ field, outline, hues }) => ({
  chart: { gap: 4, paddingVertical: 12 },
  caption: { justifyContent: 'space-between', paddingVertical: 2 },
  track: { height: 20, borderRadius: RADIUS, backgroundColor: field, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: RADIUS },
  asked: { backgroundColor: hues.violet },
  clocked: { backgroundColor: hues.teal },
  unsure: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: outline },
}));
