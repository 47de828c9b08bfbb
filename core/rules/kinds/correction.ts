import { correction, type Correction } from '../../api/corrections';
import { dayOf } from '../calendar';
import { minutesOf } from '../corrections';
import { checkPending } from '../statuses';
import { sayDay, sayDuration, sayInstant } from '../wording';
import type { Kind } from './kind';

export const correctionKind: Kind<Correction> = {
  schema: correction,
  name: 'Correction',
  plural: 'Corrections',
  summary: ({ attendanceId, startAt, endAt }) => ({
    title: attendanceId ? 'Missed clock-out' : 'Missed day',
    when: sayDay(dayOf(startAt)),
    figure: sayDuration(minutesOf({ startAt, endAt })),
  }),
  getNote: ({ reason }) => reason,
  facts: ({ siteName, startAt, endAt, autoClosedAt, reason }) => [
    { topic: 'place', label: 'Site', value: siteName },
    { topic: 'time', label: 'Started', value: sayInstant(startAt) },
    { topic: 'time', label: 'Ended', value: sayInstant(endAt) },
    { topic: 'count', label: 'Auto-closed at', value: autoClosedAt ? sayInstant(autoClosedAt) : '' },
    { topic: 'place', label: 'Position', value: 'Not GPS-verified' },
    { topic: 'note', label: 'Reason', value: reason },
  ],
  decider: 'manager',
  takeBack: { label: 'Cancel correction', to: 'cancelled', check: checkPending },
};
