import { sayHours } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { Text } from '@/components/common/Text';
import { OvertimeForm } from '@/components/overtime/OvertimeForm';
import { MyRequestList } from '@/components/requests/MyRequestList';
import { useMySites } from '@/hooks/attendance';
import { useAnswer } from '@/hooks/server';

export function OvertimeScreen(): ReactElement {
  const screens = useScreens();
  const totals = useAnswer('getOvertimeTotals', {}).data;
  return (
    <MyRequestList
      targetType="overtime"
      header={
        <Card>
          <Stack>
            <Figure
              large
              label="Approved this month"
              value={totals ? sayHours(totals.approvedMinutes) : '–'}
            />
            {!!totals?.pendingMinutes && (
              <Text ink="muted">{sayHours(totals.pendingMinutes)} more are pending</Text>
            )}
          </Stack>
        </Card>
      }
      empty={{
        icon: 'timer-outline',
        title: 'No overtime yet',
        hint: 'Send your extra hours to your manager for approval.',
      }}
      create={{ label: 'Request overtime', onPress: () => screens.navigate('NewOvertime') }}
    />
  );
}

export function NewOvertimeScreen(): ReactElement {
  const sites = useMySites();
  return sites.data ? <OvertimeForm sites={sites.data.items} /> : <Page source={sites} />;
}
