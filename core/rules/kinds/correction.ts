import { correction, type Correction } from '../../api/corrections';
import { dayOf } from '../calendar';
import { sayDay, sayDuration, sayInstant } from '../wording';
import type { Kind } from './kind';

export const correctionKind: Kind<Correction> = {
  schema: correction,
  name: 'Correction',
  plural: 'Corrections',
  summary: ({ attendanceId, startAt, endAt }) => ({
    title: attendanceId ? 'Missed clock-out' : 'Missed day',
    when: sayDay(dayOf(startAt)),
    figure: sayDuration(Math.round((Date.parse(endAt) - Date.parse(startAt)) / 60_000)),
  }),
  facts: ({ siteName, startAt, endAt, reason }) => [
    { topic: 'place', label: 'Site', value: siteName },
    { topic: 'time', label: 'Started', value: sayInstant(startAt) },
    { topic: 'time', label: 'Ended', value: sayInstant(endAt) },
    { topic: 'note', label: 'Reason', value: reason },
  ],
  decider: 'manager',
};
