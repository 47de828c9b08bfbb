import type { Meeting } from '@lanyard/core/api/leads';
import { endOf } from '@lanyard/core/rules/leads';
import { api } from './api';
import type { DeviceCalendar, EventDetails, StoredEvent } from './calendar';
import { device } from './device';

// The calendar is touched only after the server has taken a change, so a failed save leaves no event.

export type CalendarProblem = 'denied' | 'no-calendar' | 'failed';

const SEARCHED_AROUND_MS = 14 * 24 * 3_600_000;

/**
 * The id of the meeting's event on this phone. Android numbers events from 1 on every phone, so an id
 * proves nothing: an event is ours only if its notes name the meeting. One that a synced calendar brought
 * from another phone has a different id here, and is looked for by its date.
 */
async function findEvent(calendar: DeviceCalendar, meeting: Meeting): Promise<string | undefined> {
  if (!meeting.deviceEventId) return undefined;
  const isOurs = (event: StoredEvent | null): boolean => !!event?.notes?.includes(meeting.id);
  if (isOurs(await calendar.read(meeting.deviceEventId))) return meeting.deviceEventId;

  const start = Date.parse(meeting.startAt);
  const near = await calendar.within(
    new Date(start - SEARCHED_AROUND_MS),
    new Date(start + SEARCHED_AROUND_MS),
  );
  return near.find(isOurs)?.id;
}

function detailsOf(meeting: Meeting, company: string): EventDetails {
  return {
    title: `${meeting.title} – ${company}`,
    startDate: new Date(meeting.startAt),
    endDate: new Date(endOf(meeting)),
    location: meeting.location ?? '',
  };
}

function noteEventId({ id }: Meeting, deviceEventId: string | null): Promise<Meeting> {
  return api('editMeeting', { params: { id }, body: { deviceEventId } });
}

/** The meeting is saved by now, so whatever the calendar does is told of and never thrown. */
async function inCalendar(
  work: (calendar: DeviceCalendar) => Promise<CalendarProblem | null>,
): Promise<CalendarProblem | null> {
  const { calendar } = device();
  return calendar && work(calendar).catch(() => 'failed' as const);
}

/** Adds the event of a saved meeting, or brings it in step. `before` is the meeting as it was. */
export function showInCalendar(
  meeting: Meeting,
  company: string,
  before = meeting,
): Promise<CalendarProblem | null> {
  return inCalendar(async (calendar) => {
    if (!(await calendar.askToAllow())) return 'denied';
    const details = detailsOf(meeting, company);
    const heldId = await findEvent(calendar, { ...meeting, startAt: before.startAt });
    if (heldId) return calendar.change(heldId, details).then(() => null);

    const notes = `Lanyard keeps this event in step by the line below.\n${meeting.id}`;
    const addedId = await calendar.add({ ...details, notes });
    if (!addedId) return 'no-calendar';
    return noteEventId(meeting, addedId).then(
      () => null,
      () => calendar.remove(addedId).then(() => 'failed' as const),
    );
  });
}

/** Removes this phone's events for these meetings. It never asks for the permission. */
export function removeEvents(meetings: Meeting[]): Promise<CalendarProblem | null> {
  return inCalendar(async (calendar) => {
    if (meetings.some(({ deviceEventId }) => deviceEventId) && !(await calendar.isAllowed())) return 'denied';
    for (const meeting of meetings) {
      const heldId = await findEvent(calendar, meeting);
      if (heldId) await calendar.remove(heldId);
    }
    return null;
  });
}

/** For a meeting that stays, but is no longer wanted in the calendar. */
export function hideFromCalendar(meeting: Meeting, before = meeting): Promise<CalendarProblem | null> {
  return inCalendar(async () => {
    const problem = await removeEvents([{ ...meeting, startAt: before.startAt }]);
    if (!problem && meeting.deviceEventId) await noteEventId(meeting, null);
    return problem;
  });
}
