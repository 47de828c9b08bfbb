import type { Site } from '@lanyard/core/api/attendance';
import { overtimeForm, type OvertimeAsked } from '@lanyard/core/api/overtime';
import { checkOvertimeHours, overtimeMinutes } from '@lanyard/core/rules/overtime';
import { sayHours } from '@lanyard/core/rules/wording';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import type { z } from 'zod';
import { useGoBack } from '@/app/navigation/screens';
import { Figure } from '@/components/common/Figure';
import { Split, Stack } from '@/components/common/Layout';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit, type Form } from '@/hooks/form';
import { useHome, useToday } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

const AN_EVENING = { startTime: '18:00', endTime: '20:00', endsNextDay: false };

/** Opens on this evening, at the site where I have clocked in today. */
export function OvertimeForm({ sites }: { sites: Site[] }): ReactElement {
  const goBack = useGoBack();
  const request = useWrite('requestOvertime');
  const { attendance } = useHome();
  const siteId = sites.find(({ id }) => id === attendance?.siteId)?.id ?? '';
  const form = useCheckedForm(
    overtimeForm,
    { date: useToday(), ...AN_EVENING, siteId, reason: '' },
    checkOvertimeHours,
  );
  const submit = useSubmit(form, async (body) => {
    const { minutes } = await request({ body });
    showToast(`${sayHours(minutes)} of overtime requested`);
    goBack();
  });

  const { control } = form;
  const places = [
    { value: '', label: 'No site' },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormPage form={form} submit={submit} label="Submit">
      <FormSection title="When">
        <MomentField control={control} name="date" label="Date" mode="date" />
        <Split gap={8}>
          <MomentField control={control} name="startTime" label="Start time" mode="time" />
          <MomentField control={control} name="endTime" label="End time" mode="time" />
        </Split>
        <SwitchField
          control={control}
          name="endsNextDay"
          label="Ends next day"
          hint="For work that runs past midnight"
        />
        <Divider />
        <LiveHours form={form} />
      </FormSection>
      <FormSection title="Work">
        <TextField
          control={control}
          name="reason"
          label="Reason"
          icon="document-text-outline"
          placeholder="What needed the extra time?"
          multiline
        />
        {sites.length > 0 && <ChoiceField control={control} name="siteId" label="Site" options={places} />}
      </FormSection>
    </FormPage>
  );
}

const typedHours = overtimeForm.pick({ startTime: true, endTime: true, endsNextDay: true });

function LiveHours({
  form: { control, trigger },
}: {
  form: Form<z.input<typeof overtimeForm>, OvertimeAsked>;
}): ReactElement {
  const [startTime, endTime, endsNextDay] = useWatch({
    control,
    name: ['startTime', 'endTime', 'endsNextDay'],
  });
  // The start and the switch can cause or cure a fault of the end time.
  useEffect(() => void trigger('endTime'), [trigger, startTime, endTime, endsNextDay]);

  const hours = typedHours.safeParse({ startTime, endTime, endsNextDay }).data;
  const said = hours && !checkOvertimeHours(hours) ? sayHours(overtimeMinutes(hours)) : null;
  return (
    <Stack aria-live="polite">
      <Figure large label="Overtime" value={said ?? '–'} ink={said ? 'text' : 'muted'} />
    </Stack>
  );
}
