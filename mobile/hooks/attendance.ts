import type { Attendance, Site } from '@lanyard/core/api/attendance';
import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import type { Home } from '@lanyard/core/api/home';
import type { Page } from '@lanyard/core/api/paging';
import { dayOf, timeOf } from '@lanyard/core/rules/calendar';
import { checkGeofence, likeliestSite } from '@lanyard/core/rules/geofence';
import { enforce, found, refuse, Refused } from '@lanyard/core/rules/refusal';
import { sayDuration } from '@lanyard/core/rules/wording';
import { useState } from 'react';
import { isOutcomeUnknown } from '@/services/api';
import { queryClient } from '@/services/cache';
import { showToast } from '@/stores/toast';
import { useLoadedHome } from './home';
import type { Whereabouts } from './location';
import { useAnswer, usePages, useWrite, type Loadable, type Paged } from './server';
import { useTask, type Task } from './task';

const LOCATION_NEEDED = refuse('location_needed', 'Location needed to clock in');

export function useMySites(): Loadable<Page<Site>> {
  return useAnswer('listMySites', { query: { all: 'true' } });
}

export function useAttendanceHistory(): Paged<Attendance> {
  return usePages('listAttendance', {});
}

export function useRecord(id: string): Loadable<AttendanceDetail> {
  return useAnswer('getAttendance', { params: { id } });
}

/** The one action of the clock: out when a record is open, and otherwise in, at `chosen` or where I am. */
export function useClock(whereabouts: Whereabouts, sites: Site[], chosen?: Site): Task {
  const { data: home, loadedAt } = useLoadedHome();
  const writeIn = useWrite('clockIn');
  const writeOut = useWrite('clockOut');
  // The fix differs between retries, so the state that a tap starts from identifies the operation.
  const operationId = `${dayOf(home.now)} ${home.attendance?.id} ${home.attendance?.status}`;
  const [attemptedOperationId, setAttemptedOperationId] = useState(operationId);

  async function clockIn(): Promise<Attendance> {
    const { fix } = await whereabouts.locate();
    if (!fix) throw new Refused(LOCATION_NEEDED);
    const site = chosen ?? found(likeliestSite(sites, fix));
    enforce(checkGeofence(fix, site));
    return writeIn({ body: { ...fix, siteId: site.id } }, operationId);
  }

  const task = useTask(async () => {
    setAttemptedOperationId(operationId);
    const attendance = await (home.attendance?.status === 'open'
      ? writeOut({ body: whereabouts.recentFix() }, operationId)
      : clockIn());
    // The button turns at once, and does not wait for Home to load again on a weak signal.
    queryClient.setQueryData<Home>(['getHome', {}], { ...home, attendance }, { updatedAt: loadedAt });
    const { minutes, clockInAt } = attendance;
    showToast(
      minutes === null ? `Clocked in at ${timeOf(clockInAt)}` : `Clocked out after ${sayDuration(minutes)}`,
    );
  });

  // Once Home shows that the write was applied, a retry would be the opposite action.
  const wasApplied = task.refusal && isOutcomeUnknown(task.refusal) && attemptedOperationId !== operationId;
  return wasApplied ? { ...task, refusal: null } : task;
}
