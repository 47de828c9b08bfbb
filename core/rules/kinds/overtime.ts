import { overtimeRequest, type OvertimeRequest } from '../../api/overtime';
import { sayDay, sayHours } from '../wording';
import type { Kind } from './kind';

export const overtimeKind: Kind<OvertimeRequest> = {
  schema: overtimeRequest,
  name: 'Overtime',
  plural: 'Overtime',
  summary: ({ date, minutes }) => ({ title: 'Overtime', when: sayDay(date), figure: sayHours(minutes) }),
  getNote: ({ reason }) => reason,
  facts: ({ date, startTime, endTime, endsNextDay, minutes, siteName, reason }) => [
    { topic: 'date', label: 'Date', value: sayDay(date) },
    { topic: 'time', label: 'Time', value: `${startTime} – ${endTime}${endsNextDay ? ' next day' : ''}` },
    { topic: 'count', label: 'Hours', value: sayHours(minutes) },
    { topic: 'place', label: 'Site', value: siteName ?? '' },
    { topic: 'note', label: 'Reason', value: reason },
  ],
  decider: 'manager',
};
