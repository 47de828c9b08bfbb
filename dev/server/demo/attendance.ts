import type { User } from '@lanyard/core/api/home';
import { timeOf, toDate } from '@lanyard/core/rules/calendar';
import type { Point } from '@lanyard/core/rules/geofence';
import { isWeekend } from 'date-fns';
import { verdictOn, type Stage } from './stage';

const WORKERS = ['staff', 'electrician', 'surveyor', 'welder'] as const;

type Mishap = 'forgets' | 'asksToCorrect' | 'isCorrected' | 'missesDay' | 'mocks' | 'leavesSite';

/** What goes wrong for whom, and how many working days ago. */
const MISHAPS: Record<(typeof WORKERS)[number], Record<number, Mishap>> = {
  staff: { 3: 'forgets', 6: 'missesDay' },
  electrician: { 5: 'asksToCorrect' },
  surveyor: { 9: 'isCorrected' },
  welder: { 3: 'leavesSite', 4: 'mocks' },
};

function fixAt({ lat, lng }: Point): Point & { accuracyM: number } {
  return { lat: lat + 0.0003, lng, accuracyM: 12 };
}

/** From about 08:00 to about 17:30. A record that is left open is closed by the next clock-in. */
async function workDay(
  { people, sites, as, day }: Stage,
  person: User,
  offset: number,
  minute: number,
  mishap?: Mishap,
): Promise<void> {
  const site = minute % 5 === 0 ? sites.depot : sites.bridge;
  const times = { date: day(offset), startTime: `07:${41 + minute}`, endTime: `17:${40 - minute}` };
  const nextMorning = as(person, offset + 1, '07:15');
  const asManager = as(people.manager, offset + 1);

  if (mishap === 'missesDay') {
    const body = { ...times, siteId: site.id, reason: 'My phone was at the repair shop' };
    await asManager('approveRequest', verdictOn(await nextMorning('proposeMissedDay', { body })));
    return;
  }
  const { id } = await as(
    person,
    offset,
    times.startTime,
  )('clockIn', {
    body: { ...fixAt(site), siteId: site.id, mocked: mishap === 'mocks' },
  });
  if (mishap === 'asksToCorrect' || mishap === 'isCorrected') {
    const body = { ...times, reason: 'My battery ran out in the afternoon' };
    const correction = await nextMorning('proposeRealEnd', { params: { id }, body });
    if (mishap === 'isCorrected') await asManager('approveRequest', verdictOn(correction));
  } else if (mishap !== 'forgets') {
    await as(
      person,
      offset,
      times.endTime,
    )('clockOut', { body: fixAt(mishap === 'leavesSite' ? sites.office : site) });
  }
}

/** Four weeks of working days, and two people on site now. */
export async function attendance(stage: Stage): Promise<void> {
  const { call, people, sites, as, day } = stage;
  const offsets = Array.from({ length: 28 }, (_, index) => index - 28);
  const workdays = offsets.filter((offset) => !isWeekend(toDate(day(offset))));
  for (const [nth, offset] of workdays.entries()) {
    for (const [index, worker] of WORKERS.entries()) {
      const minute = (index * 5 - offset * 7) % 19;
      await workDay(stage, people[worker], offset, minute, MISHAPS[worker][workdays.length - nth]);
    }
  }

  // In the evening they are on a late shift, since a morning's record would soon be auto-closed.
  const hour = timeOf(call.now) < '19:00' ? '07' : '18';
  for (const [person, site, minute] of [
    [people.electrician, sites.bridge, 46],
    [people.welder, sites.depot, 58],
  ] as const) {
    await as(person, 0, `${hour}:${minute}`)('clockIn', { body: { ...fixAt(site), siteId: site.id } });
  }
}
