import type { LeaveBalance } from '@lanyard/core/api/leave';
import { daysLeft, sayCarried } from '@lanyard/core/rules/leave';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { SpacedRow, Stack } from '@/components/common/Layout';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { Usage } from '@/components/common/Usage';
import { KIND_LOOKS } from '@/components/requests/kinds';

export function LeaveBalanceCard({ balance }: { balance: LeaveBalance }): ReactElement {
  const { name, grantedDays, entitledDays, usedDays, pendingDays } = balance;
  const left = daysLeft(balance);
  const note = sayCarried(balance) || (grantedDays === null && 'Not set by your administrator yet');
  return (
    <Card>
      <SpacedRow>
        <Stack gap={0} style={styles.name}>
          <Text variant="card">{name}</Text>
          {note ? (
            <Text variant="caption" ink="muted">
              {note}
            </Text>
          ) : null}
        </Stack>
        <Pill label={`${sayCount(left, 'day')} left`} tone={left > 0 ? 'good' : 'neutral'} />
      </SpacedRow>
      {entitledDays > 0 && (
        <Usage
          hue={KIND_LOOKS.leave.emblem.hue}
          used={{ label: 'Used', value: String(usedDays), size: usedDays }}
          pending={{ label: 'Pending', value: String(pendingDays), size: pendingDays }}
          whole={{ label: 'Entitled', value: String(entitledDays), size: entitledDays }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
