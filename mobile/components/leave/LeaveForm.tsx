import { day } from '@lanyard/core/api/fields';
import { leaveForm, type Holiday, type LeaveBalance } from '@lanyard/core/api/leave';
import { checkWorkingDays, nextWorkingDay } from '@lanyard/core/rules/leave';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { useGoBack } from '@/app/navigation/screens';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useToday } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { DayCount } from './DayCount';

/** Opens on one day of the first type, on the next working day. */
export function LeaveForm({
  balances,
  holidays,
}: {
  balances: LeaveBalance[];
  holidays: Holiday[];
}): ReactElement {
  const goBack = useGoBack();
  const request = useWrite('requestLeave');
  const firstDay = nextWorkingDay(useToday(), holidays);
  const [isEndChosen, setEndChosen] = useState(false);
  const form = useCheckedForm(
    leaveForm,
    {
      leaveTypeId: balances[0]?.leaveTypeId,
      startDate: firstDay,
      endDate: firstDay,
      halfDay: false,
      reason: '',
    },
    (dates) => checkWorkingDays(dates, holidays),
  );
  const submit = useSubmit(form, async (body) => {
    const { days } = await request({ body });
    showToast(`${sayCount(days, 'day')} of leave requested`);
    goBack();
  });

  function bringEndAlong(startDate: string): void {
    const shouldFollow = !isEndChosen || form.getValues('endDate') < startDate;
    if (shouldFollow && day.safeParse(startDate).success) form.setValue('endDate', startDate);
  }

  const { control } = form;
  const types = balances.map(({ leaveTypeId, name }) => ({ value: leaveTypeId, label: name }));
  return (
    <FormPage form={form} submit={submit} label="Submit">
      <FormSection title="Leave">
        <ChoiceField control={control} name="leaveTypeId" label="Type" options={types} />
        <MomentField
          control={control}
          name="startDate"
          label="Start date"
          mode="date"
          onChosen={bringEndAlong}
        />
        <MomentField
          control={control}
          name="endDate"
          label="End date"
          mode="date"
          onChosen={() => setEndChosen(true)}
        />
        <SwitchField control={control} name="halfDay" label="Half day" />
        <Divider />
        <DayCount form={form} />
        <Divider />
        <TextField
          control={control}
          name="reason"
          label="Reason (optional)"
          icon="document-text-outline"
          multiline
        />
      </FormSection>
    </FormPage>
  );
}
