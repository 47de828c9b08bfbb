import type { Lead, Meeting } from '@lanyard/core/api/leads';
import { useState } from 'react';
import { refreshEverything } from '@/services/cache';
import { device } from '@/services/device';
import {
  hideFromCalendar,
  removeEvents,
  showInCalendar,
  type CalendarProblem,
} from '@/services/meeting-events';
import { hideToast, showToast } from '@/stores/toast';
import { hasEnded, toInstant, type MeetingValues } from '@/utils/meetings';
import { useHome } from './home';
import { usePages, useWrite, type Paged } from './server';

/** Those to come, soonest first, and then those that are over, latest first. */
export function useMeetings(leadId: string): Paged<Meeting> {
  const { now } = useHome();
  const meetings = usePages('listMeetings', { params: { id: leadId } });
  const toCome = meetings.items.filter((meeting) => !hasEnded(meeting, now)).reverse();
  return { ...meetings, items: [...toCome, ...meetings.items.filter((meeting) => hasEnded(meeting, now))] };
}

const CAUSES: Record<CalendarProblem, string> = {
  denied: 'calendar access is off',
  'no-calendar': 'this phone has no calendar to write to',
  failed: 'something went wrong',
};

function tell(done: string, shortfall: string, problem: CalendarProblem | null): void {
  if (!problem) return showToast(done);
  showToast(
    `${done}${shortfall}: ${CAUSES[problem]}`,
    problem === 'denied'
      ? { label: 'Settings', onPress: () => void device().calendar?.openSettings() }
      : { label: 'OK', onPress: hideToast },
  );
}

const NO_EVENT = ' without a calendar event';
const EVENT_UNCHANGED = ', but your calendar was not changed';

export function useSaveMeeting(lead: Lead, meeting?: Meeting): (values: MeetingValues) => Promise<void> {
  const [before] = useState(meeting);
  const schedule = useWrite('scheduleMeeting');
  const edit = useWrite('editMeeting');
  return async ({ day, time, inCalendar, ...fields }) => {
    const body = { ...fields, startAt: toInstant({ day, time }) };
    const saved = await (before
      ? edit({ params: { id: before.id }, body })
      : schedule({ params: { id: lead.id }, body }));
    const problem = await (inCalendar
      ? showInCalendar(saved, lead.company, before)
      : hideFromCalendar(saved, before));

    const hadEvent = saved.deviceEventId !== null;
    if (inCalendar !== hadEvent) void refreshEverything();
    tell('Meeting saved', hadEvent ? EVENT_UNCHANGED : NO_EVENT, problem);
  };
}

/** `leave` runs as soon as the record is gone, before the calendar is seen to. */
export function useDeleteMeeting(leave: () => void): (meeting: Meeting) => Promise<void> {
  const send = useWrite('deleteMeeting');
  return async (meeting) => {
    await send({ params: { id: meeting.id } });
    leave();
    tell('Meeting deleted', EVENT_UNCHANGED, await removeEvents([meeting]));
  };
}

export function useDeleteLead(leave: () => void): (lead: Lead) => Promise<void> {
  const send = useWrite('deleteLead');
  return async ({ id }) => {
    const { meetings } = await send({ params: { id } });
    leave();
    tell('Lead deleted', EVENT_UNCHANGED, await removeEvents(meetings));
  };
}
