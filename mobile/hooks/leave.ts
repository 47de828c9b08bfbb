import { year as soundYear } from '@lanyard/core/api/fields';
import type { Holiday, LeaveBalance } from '@lanyard/core/api/leave';
import type { LeaveType } from '@lanyard/core/api/leave-admin';
import { yearOf } from '@lanyard/core/rules/calendar';
import type { LeaveDates, LeaveState } from '@lanyard/core/rules/leave';
import type { Option } from '@/components/common/Chips';
import { useToday } from './home';
import { usePages, type Paged, type ReadOptions } from './server';

export function useThisYear(): number {
  return yearOf(useToday());
}

export function useLeaveBalances(year: number, options?: ReadOptions): Paged<LeaveBalance> {
  return usePages('listLeaveBalances', { query: { year, all: 'true' } }, options);
}

export function useHolidays(year: number, options?: ReadOptions): Paged<Holiday> {
  return usePages('listHolidays', { query: { year } }, options);
}

/**
 * The balances and holidays of the one or two years that the dates touch; null until all have loaded.
 * A date may be half typed.
 */
export function useLeaveYears({ startDate, endDate }: LeaveDates): Omit<LeaveState, 'booked'> | null {
  const thisYear = useThisYear();
  const first = soundYear.safeParse(yearOf(startDate)).data ?? thisYear;
  const last = soundYear.safeParse(yearOf(endDate)).data ?? first;
  // `NewLeaveScreen` loads this year's data before it mounts the form.
  const options = { refetchOnMount: last !== thisYear };
  const balances = [useLeaveBalances(first, options), useLeaveBalances(last, options)];
  const holidays = [useHolidays(first, options), useHolidays(last, options)];
  if ([...balances, ...holidays].some(({ data }) => !data)) return null;

  const years = first === last ? 1 : 2;
  return {
    balances: balances.slice(0, years).flatMap(({ items }) => items),
    holidays: holidays.slice(0, years).flatMap(({ items }) => items),
  };
}

export function useLeaveTypes(): Paged<LeaveType> & { options: Option<string>[] } {
  const types = usePages('listLeaveTypes', { query: { all: 'true' } });
  return { ...types, options: types.items.map(({ id, name }) => ({ value: id, label: name })) };
}
