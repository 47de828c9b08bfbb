import { toDate } from '@lanyard/core/rules/calendar';
import { isWeekend } from 'date-fns';
import type { Stage } from './stage';

/** Four weeks of working days, from about 08:00 to about 17:30. */
export async function attendance({ people, sites, as, day }: Stage): Promise<void> {
  for (let offset = -28; offset < 0; offset++) {
    if (isWeekend(toDate(day(offset)))) continue;
    for (const [index, person] of [
      people.staff,
      people.electrician,
      people.surveyor,
      people.welder,
    ].entries()) {
      const { id, lat, lng } = (offset + index) % 5 === 0 ? sites.depot : sites.bridge;
      const fix = { lat: lat + 0.0003, lng, accuracyM: 12 };
      const minute = (index * 5 - offset * 7) % 19;
      await as(person, offset, `07:${41 + minute}`)('clockIn', { body: { ...fix, siteId: id } });
      await as(person, offset, `17:${40 - minute}`)('clockOut', { body: fix });
    }
  }
}
