import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import { dayOf, shiftDay } from '@lanyard/core/rules/calendar';
import { sayInstant } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { Facts } from '@/components/requests/Facts';
import { useRealEndForm } from '@/hooks/corrections';
import { CorrectionReason } from './CorrectionReason';

export function RealEndForm({ record }: { record: AttendanceDetail }): ReactElement {
  const { form, submit } = useRealEndForm(record);
  const { control } = form;
  const startDate = dayOf(record.clockInAt);
  const dates = [
    { value: startDate, label: 'Same day' },
    { value: shiftDay(startDate, 1), label: 'Next day' },
  ];
  return (
    <FormPage form={form} submit={submit} label="Send to my manager">
      <Facts
        facts={[
          { topic: 'place', label: 'Site', value: record.siteName },
          { topic: 'time', label: 'Started', value: sayInstant(record.clockInAt) },
        ]}
      />
      <FormSection title="When did you finish?">
        <ChoiceField control={control} name="date" label="Day" options={dates} />
        <MomentField control={control} name="endTime" mode="time" label="End time" />
        <CorrectionReason control={control} name="reason" placeholder="Why there was no clock-out" />
      </FormSection>
    </FormPage>
  );
}
