import { timeOf } from '@lanyard/core/rules/calendar';
import { sayDay, sayWeekday } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useCompanyTime, useToday } from '@/hooks/home';

/** The time that a record would be stamped with, whatever this phone's clock says. */
export function Clock(): ReactElement {
  const today = useToday();
  return (
    <Stack gap={0}>
      <Text variant="clock" centred>
        {useCompanyTime(timeOf)}
      </Text>
      <Text ink="muted" centred>{`${sayWeekday(today)}, ${sayDay(today)}`}</Text>
    </Stack>
  );
}
