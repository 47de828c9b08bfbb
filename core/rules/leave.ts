import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import type { Holiday, LeaveBalance } from '../api/leave';
import { shiftDay, toDate, toDay, yearOf, type Day } from './calendar';
import { refuse, type Refusal } from './refusal';
import type { Status } from './statuses';
import { sayCount, sayRange } from './wording';

/** No request this long can touch more than two years. */
const LONGEST_DAYS = 366;

const UNKNOWN_TYPE = refuse('unknown_leave_type', 'Choose a leave type from the list', 'leaveTypeId');

export interface LeaveDates {
  startDate: Day;
  endDate: Day;
  halfDay: boolean;
}

export interface LeaveDay {
  date: Day;
  days: number;
}

/** What a request is checked against. */
export interface LeaveState {
  /** Of the type asked for, in each year that the dates touch. */
  balances: readonly LeaveBalance[];
  holidays: readonly Holiday[];
  /** Pending and approved leave of any type. */
  booked: readonly { startDate: Day; endDate: Day; status: Status }[];
}

/** Annual leave, without doubling a "leave" that the name already has. */
export function sayLeaveType(name: string): string {
  return /\bleave\b/i.test(name) ? name : `${name} leave`;
}

/** Empty when no days were carried into or out of the year. */
export function sayCarried({ year, carriedInDays, carriedOutDays }: LeaveBalance): string {
  return [
    carriedInDays > 0 && `${sayCount(carriedInDays, 'day')} carried from ${year - 1}`,
    carriedOutDays > 0 && `${sayCount(carriedOutDays, 'day')} carried into ${year + 1}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function daysLeft(balance: Pick<LeaveBalance, 'entitledDays' | 'usedDays' | 'pendingDays'>): number {
  return balance.entitledDays - balance.usedDays - balance.pendingDays;
}

/** The working days of dates that have passed `checkLeaveDates`. */
export function leaveDaysOf(
  { startDate, endDate, halfDay }: LeaveDates,
  holidays: readonly Holiday[],
): LeaveDay[] {
  const daysOff = new Set(holidays.map(({ date }) => date));
  return eachDayOfInterval({ start: toDate(startDate), end: toDate(endDate) })
    .filter((date) => !isWeekend(date))
    .map((date) => ({ date: toDay(date), days: halfDay ? 0.5 : 1 }))
    .filter(({ date }) => !daysOff.has(date));
}

/** All of them, or those that one year is charged. */
export function countDays(leaveDays: readonly LeaveDay[], year?: number): number {
  return leaveDays
    .filter(({ date }) => year === undefined || yearOf(date) === year)
    .reduce((sum, { days }) => sum + days, 0);
}

/** The holidays that would otherwise have been counted. */
export function holidaysLeftOut({ startDate, endDate }: LeaveDates, holidays: readonly Holiday[]): Holiday[] {
  return holidays.filter(({ date }) => date >= startDate && date <= endDate && !isWeekend(toDate(date)));
}

export function nextWorkingDay(after: Day, holidays: readonly Holiday[]): Day {
  const day = shiftDay(after, 1);
  const isOff = isWeekend(toDate(day)) || holidays.some(({ date }) => date === day);
  return isOff ? nextWorkingDay(day, holidays) : day;
}

export function checkLeaveDates({ startDate, endDate, halfDay }: LeaveDates): Refusal | null {
  if (endDate < startDate)
    return refuse('end_before_start', 'The end date cannot be before the start date', 'endDate');
  if (halfDay && endDate !== startDate)
    return refuse('half_day_range', 'A half day needs the same start and end date', 'halfDay');
  if (endDate < shiftDay(startDate, LONGEST_DAYS)) return null;
  return refuse('too_long', `One request can span at most ${LONGEST_DAYS} days`, 'endDate');
}

export function checkWorkingDays(dates: LeaveDates, holidays: readonly Holiday[]): Refusal | null {
  const refusal = checkLeaveDates(dates);
  if (refusal || leaveDaysOf(dates, holidays).length > 0) return refusal;
  return refuse(
    'no_working_days',
    'These dates hold no working days. Weekends and company holidays need no leave',
    'endDate',
  );
}

export function checkLeave(dates: LeaveDates, { balances, holidays, booked }: LeaveState): Refusal | null {
  return (
    checkWorkingDays(dates, holidays) ??
    checkOverlap(dates, booked) ??
    checkBalances(leaveDaysOf(dates, holidays), balances)
  );
}

function checkOverlap({ startDate, endDate }: LeaveDates, booked: LeaveState['booked']): Refusal | null {
  const clash = booked.find((other) => other.startDate <= endDate && other.endDate >= startDate);
  if (!clash) return null;
  return refuse(
    'overlap',
    `This overlaps your ${clash.status} leave of ${sayRange(clash.startDate, clash.endDate)}`,
  );
}

function checkBalances(leaveDays: readonly LeaveDay[], balances: readonly LeaveBalance[]): Refusal | null {
  if (balances.length === 0) return UNKNOWN_TYPE;
  const short = balances.find((balance) => countDays(leaveDays, balance.year) > daysLeft(balance));
  if (!short) return null;
  const { name, year } = short;
  const reason = isEntitlementUnset(short)
    ? `your administrator has yet to set your ${sayLeaveType(name)} for ${year}`
    : `you have ${sayCount(daysLeft(short), 'day')} of ${sayLeaveType(name)} left in ${year}, and this needs ${countDays(leaveDays, year)}`;
  return refuse('insufficient_balance', `Insufficient balance: ${reason}`);
}

export function isEntitlementUnset({ grantedDays, entitledDays }: LeaveBalance): boolean {
  return grantedDays === null && entitledDays === 0;
}
