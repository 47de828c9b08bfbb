import type { Attendance } from '@lanyard/core/api/attendance';
import { timeOf } from '@lanyard/core/rules/calendar';
import type { ReactElement } from 'react';
import { FactRow } from '@/components/common/FactRow';

export function ClockState({ record }: { record: Attendance | null }): ReactElement {
  if (!record) return <FactRow icon="time" hue="slate" label="Today" value="Not clocked in" />;
  const { siteName, clockInAt, clockOutAt, autoClosed, correctionId } = record;
  if (!clockOutAt)
    return (
      <FactRow
        icon="location"
        hue="green"
        label="Clocked in"
        value={`${siteName}, since ${timeOf(clockInAt)}`}
      />
    );
  return (
    <FactRow
      icon="checkmark-done"
      hue="slate"
      label={autoClosed && !correctionId ? 'Auto-closed' : 'Clocked out'}
      value={`${siteName}, at ${timeOf(clockOutAt)}`}
    />
  );
}
