import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import type { Fact } from '@lanyard/core/api/request-base';
import { isUnreviewed } from '@lanyard/core/rules/attendance';
import { dayOf } from '@lanyard/core/rules/calendar';
import { sayDuration, sayInstant, sayWeekday } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { DateBlock } from '@/components/common/DateBlock';
import { Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Place } from '@/components/map/Place';
import { Facts } from '@/components/requests/Facts';
import { marksOn } from './Marks';

function factsOf(record: AttendanceDetail): Fact[] {
  const { siteName, clockInAt, clockOutAt, originalClockOutAt, reviewedAt, reviewedByName } = record;
  const facts: Fact[] = [
    { topic: 'place', label: 'Site', value: siteName },
    { topic: 'time', label: 'Started', value: sayInstant(clockInAt) },
    { topic: 'time', label: 'Ended', value: clockOutAt ? sayInstant(clockOutAt) : 'Still clocked in' },
    {
      topic: 'count',
      label: 'Auto-closed at',
      value: originalClockOutAt ? sayInstant(originalClockOutAt) : '',
    },
    {
      topic: 'person',
      label: 'Reviewed by',
      value: reviewedAt ? `${reviewedByName}, ${sayInstant(reviewedAt)}` : '',
    },
  ];
  return facts.filter(({ value }) => value !== '');
}

export function RecordFacts({ record }: { record: AttendanceDetail }): ReactElement {
  const { clockInLat: lat, clockInLng: lng, accuracyM, minutes } = record;
  const date = dayOf(record.clockInAt);
  return (
    <>
      <Stack>
        <Row
          leading={<DateBlock day={date} />}
          title={record.displayName}
          lines={[sayWeekday(date)]}
          figure={minutes === null ? undefined : sayDuration(minutes)}
          trailing={isUnreviewed(record) && <Pill tone="pending" icon="time" label="Unreviewed" />}
        />
        {marksOn(record).map(({ label, tone, icon, meaning }) => (
          <Notice key={label} tone={tone} icon={icon} message={meaning} />
        ))}
        <Facts facts={factsOf(record)} />
      </Stack>
      {lat !== null && lng !== null && (
        <Section title="Clocked in from">
          <Place pin={{ lat, lng, accuracyM }} site={record.geofence} />
        </Section>
      )}
    </>
  );
}
