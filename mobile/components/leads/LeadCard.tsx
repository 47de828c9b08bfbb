import type { Lead } from '@lanyard/core/api/leads';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useSayMoney } from '@/hooks/home';
import { themed, usePalette } from '@/theme';
import { GUTTER, TOUCH } from '@/theme/metrics';
import { sayStart } from '@/utils/meetings';
import { ReachButton } from './ReachButton';
import { StageChoice } from './StageChoice';

/** A lead in the pipeline. In a column its value stands under its name. */
export function LeadCard({ lead, inColumn }: { lead: Lead; inColumn?: boolean }): ReactElement {
  const { id, company, contactName, estValue, nextMeeting } = lead;
  const styles = useStyles();
  const { accent } = usePalette();
  const screens = useScreens();
  const sayMoney = useSayMoney();
  const [isMoving, setMoving] = useState(false);

  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={() => screens.navigate('Lead', { id })}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={!inColumn && styles.headline}>
          <Text variant="card" numberOfLines={3}>
            {company}
          </Text>
          {estValue !== null && <Text variant={inColumn ? 'body' : 'figure'}>{sayMoney(estValue)}</Text>}
        </View>
        <Text variant="caption" ink="muted" numberOfLines={2}>
          {contactName}
        </Text>
        {nextMeeting && (
          <Inline gap={6} style={styles.meeting}>
            <Icon name="calendar-outline" size={15} color={accent} />
            <Text variant="caption" numberOfLines={2}>
              {`${sayStart(nextMeeting)} · ${nextMeeting.title}`}
            </Text>
          </Inline>
        )}
      </Pressable>
      <Inline gap={0} style={styles.actions}>
        <Pressable
          role="button"
          aria-label={`Move ${company}`}
          onPress={() => setMoving(true)}
          style={({ pressed }) => [styles.move, pressed && styles.pressed]}
        >
          <Icon name="swap-horizontal" size={18} />
          <Text variant="strong" ink="muted">
            Move
          </Text>
        </Pressable>
        <ReachButton lead={lead} by="phone" />
        <ReachButton lead={lead} by="email" />
      </Inline>
      {isMoving && (
        <Dialog title={`Move ${company}`} onClose={() => setMoving(false)}>
          <StageChoice lead={lead} onMoved={() => setMoving(false)} />
        </Dialog>
      )}
    </Card>
  );
}

const useStyles = themed(({ border, field }) => ({
  card: { padding: 0, gap: 0 },
  summary: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  meeting: { alignItems: 'flex-start', marginTop: 6 },
  actions: { borderTopWidth: 1, borderColor: border },
  move: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH,
    paddingLeft: GUTTER,
  },
  pressed: { backgroundColor: field },
}));
