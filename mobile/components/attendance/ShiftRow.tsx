import type { Attendance } from '@lanyard/core/api/attendance';
import { dayOf, timeOf } from '@lanyard/core/rules/calendar';
import { sayDuration } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { DateBlock } from '@/components/common/DateBlock';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';

export function ShiftRow({
  record: { siteName, clockInAt, clockOutAt, minutes, autoClosed },
}: {
  record: Attendance;
}): ReactElement {
  const nextDay = clockOutAt && dayOf(clockOutAt) !== dayOf(clockInAt) ? ' next day' : '';
  return (
    <Row
      leading={<DateBlock day={dayOf(clockInAt)} />}
      title={siteName}
      lines={[
        clockOutAt ? `${timeOf(clockInAt)} – ${timeOf(clockOutAt)}${nextDay}` : `Since ${timeOf(clockInAt)}`,
      ]}
      figure={minutes === null ? undefined : sayDuration(minutes)}
      trailing={
        clockOutAt ? (
          autoClosed && <Pill tone="pending" icon="flag" label="Auto-closed" />
        ) : (
          <Pill tone="good" icon="radio-button-on" label="Open" />
        )
      }
    />
  );
}
