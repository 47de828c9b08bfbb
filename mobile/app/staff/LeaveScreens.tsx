import { shiftDay, yearOf } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Stack } from '@/components/common/Layout';
import { SectionLoading } from '@/components/common/Loading';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Heading } from '@/components/common/Section';
import { Well } from '@/components/common/Well';
import { HOLIDAY_EMBLEM } from '@/components/leave/emblems';
import { HolidayList } from '@/components/leave/HolidayList';
import { LeaveBalanceCard } from '@/components/leave/LeaveBalanceCard';
import { LeaveForm } from '@/components/leave/LeaveForm';
import { YearSwitcher } from '@/components/leave/YearSwitcher';
import { MyRequestList } from '@/components/requests/MyRequestList';
import { useToday } from '@/hooks/home';
import { useHolidays, useLeaveBalances, useThisYear } from '@/hooks/leave';

export function LeaveScreen(): ReactElement {
  const screens = useScreens();
  return (
    <MyRequestList
      targetType="leave"
      initialRowCount={2}
      header={
        <>
          <Balances />
          <Heading>History</Heading>
        </>
      }
      empty={{
        icon: 'calendar-outline',
        title: 'No leave yet',
        hint: 'Ask for days off, and follow each request here.',
      }}
      create={{ label: 'Request leave', onPress: () => screens.navigate('NewLeave') }}
    />
  );
}

function Balances(): ReactElement {
  const [year, setYear] = useState(useThisYear());
  const balances = useLeaveBalances(year);
  return (
    <Stack>
      <YearSwitcher title="Balances" year={year} onChange={setYear} />
      {!balances.data && <SectionLoading source={balances} subject="Your balances" />}
      {balances.items.map((balance) => (
        <LeaveBalanceCard key={balance.leaveTypeId} balance={balance} />
      ))}
      <HolidaysRow />
    </Stack>
  );
}

function HolidaysRow(): ReactElement {
  const screens = useScreens();
  const today = useToday();
  const next = useHolidays(useThisYear()).items.find(({ date }) => date >= today);
  return (
    <Row
      leading={<Well {...HOLIDAY_EMBLEM} size={40} />}
      title="Company holidays"
      lines={[next && `Next: ${next.name}, ${sayDay(next.date)}`]}
      onPress={() => screens.navigate('Holidays')}
    />
  );
}

export function NewLeaveScreen(): ReactElement {
  const year = useThisYear();
  const balances = useLeaveBalances(year);
  const holidays = useHolidays(year);
  // Late in December, the next working day can be in the next year.
  const upcomingHolidays = useHolidays(yearOf(shiftDay(useToday(), 14)));
  const missing = [balances, holidays, upcomingHolidays].find(({ data }) => !data);
  return missing ? (
    <Page source={missing} />
  ) : (
    <LeaveForm
      balances={balances.items}
      holidays={[...new Set([...holidays.items, ...upcomingHolidays.items])]}
    />
  );
}

export function HolidaysScreen(): ReactElement {
  const [year, setYear] = useState(useThisYear());
  return <HolidayList year={year} onYear={setYear} />;
}
