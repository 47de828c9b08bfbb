import type { Attendance } from '@lanyard/core/api/attendance';
import type { Page } from '@lanyard/core/api/paging';
import type {
  Absence,
  CalendarDay,
  Member,
  MemberHistory,
  RecordToReview,
  TeamToday,
} from '@lanyard/core/api/team';
import { monthStart, type Day } from '@lanyard/core/rules/calendar';
import { useAnswer, usePages, type Loadable, type Paged } from './server';

export function useTeamToday(): Paged<Member, TeamToday> {
  return usePages('listTeam', {});
}

export function useTeamCalendar(date: Day): Loadable<Page<CalendarDay>> {
  return useAnswer('getTeamCalendar', { query: { date: monthStart(date) } });
}

export function useTeamLeave(date: Day): Paged<Absence> {
  return usePages('listTeamLeave', { query: { date } });
}

export function useRecordsToReview(): Paged<RecordToReview> {
  return usePages('listRecordsToReview', {});
}

export function useMemberHistory(id: string): Paged<Attendance, MemberHistory> {
  return usePages('listMemberAttendance', { params: { id } });
}
