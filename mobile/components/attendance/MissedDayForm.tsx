import type { Site } from '@lanyard/core/api/attendance';
import { earliestMissedDay } from '@lanyard/core/rules/corrections';
import type { ReactElement } from 'react';
import { Split } from '@/components/common/Layout';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { SwitchField } from '@/components/form/SwitchField';
import { useMissedDayForm } from '@/hooks/corrections';
import { useToday } from '@/hooks/home';
import { CorrectionReason } from './CorrectionReason';

export function MissedDayForm({ sites }: { sites: Site[] }): ReactElement {
  const today = useToday();
  const { form, submit } = useMissedDayForm(sites.length === 1 ? sites[0]?.id : undefined);
  const { control } = form;
  return (
    <FormPage form={form} submit={submit} label="Send to my manager">
      <FormSection title="When you worked">
        <MomentField
          control={control}
          name="date"
          mode="date"
          label="Date"
          earliest={earliestMissedDay(today)}
          latest={today}
        />
        <Split gap={8}>
          <MomentField control={control} name="startTime" mode="time" label="Start time" />
          <MomentField control={control} name="endTime" mode="time" label="End time" />
        </Split>
        <SwitchField control={control} name="endsNextDay" label="Ends next day" />
      </FormSection>
      <FormSection title="Where and why">
        <ChoiceField
          control={control}
          name="siteId"
          label="Site"
          hint={
            sites.length === 0 ? 'You are not assigned to a site yet. Ask your administrator.' : undefined
          }
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <CorrectionReason control={control} name="reason" placeholder="Why there was no clock-in" />
      </FormSection>
    </FormPage>
  );
}
