import type { Holiday } from '@lanyard/core/api/leave';
import { sayWeekday } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import { DateBlock } from '@/components/common/DateBlock';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Row } from '@/components/common/Row';
import { useHolidays } from '@/hooks/leave';
import { YearSwitcher } from './YearSwitcher';

interface Props {
  year: number;
  onYear: (year: number) => void;
  renderAction?: (holiday: Holiday) => ReactNode;
  create?: ButtonProps;
  /** Stands above the year. */
  children?: ReactNode;
}

export function HolidayList({ year, onYear, renderAction, create, children }: Props): ReactElement {
  return (
    <ListPage
      source={useHolidays(year)}
      keyOf={({ date }) => date}
      row={(holiday) => (
        <Row
          leading={<DateBlock day={holiday.date} />}
          title={holiday.name}
          lines={[sayWeekday(holiday.date)]}
          action={renderAction?.(holiday)}
        />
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
