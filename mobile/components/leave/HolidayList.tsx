import type { Holiday } from '@lanyard/core/api/leave';
import { sayWeekday } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DateBlock } from '@/components/common/DateBlock';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Text } from '@/components/common/Text';
import { useHolidays } from '@/hooks/leave';
import { YearSwitcher } from './YearSwitcher';

interface Props {
  year: number;
  onYear: (year: number) => void;
  trailing?: (holiday: Holiday) => ReactNode;
  create?: ButtonProps;
  /** Stands above the year. */
  children?: ReactNode;
}

export function HolidayList({ year, onYear, trailing, create, children }: Props): ReactElement {
  return (
    <ListPage
      source={useHolidays(year)}
      keyOf={({ date }) => date}
      row={(holiday) => (
        <Card style={styles.row}>
          <DateBlock day={holiday.date} />
          <Stack grow gap={2}>
            <Text variant="card">{holiday.name}</Text>
            <Text variant="caption" ink="muted">
              {sayWeekday(holiday.date)}
            </Text>
          </Stack>
          {trailing?.(holiday)}
        </Card>
      )}
      header={
        <Stack>
          {children}
          <YearSwitcher title="Days off" year={year} onChange={onYear} />
        </Stack>
      }
      empty={{
        icon: 'sunny-outline',
        title: `No holidays in ${year}`,
        hint: 'A company holiday is not a working day, so it costs no leave.',
      }}
      create={create}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
});
