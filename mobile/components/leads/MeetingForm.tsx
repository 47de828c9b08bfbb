import type { Lead, Meeting } from '@lanyard/core/api/leads';
import { sayDuration } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useHome } from '@/hooks/home';
import { useDeleteMeeting, useSaveMeeting } from '@/hooks/meetings';
import { device } from '@/services/device';
import { checkTimeExists, meetingForm, meetingValues } from '@/utils/meetings';

const USUAL_DURATIONS = [15, 30, 45, 60, 90, 120, 180, 240];

/** Schedules a meeting with the lead, or edits the one that it is given. */
export function MeetingForm({ lead, meeting }: { lead: Lead; meeting?: Meeting }): ReactElement {
  const goBack = useGoBack();
  const save = useSaveMeeting(lead, meeting);
  const deleteMeeting = useDeleteMeeting(goBack);
  const [isDeleting, setDeleting] = useState(false);
  const values = meetingValues(meeting, useHome().now);
  const form = useCheckedForm(meetingForm, values, checkTimeExists);
  const submit = useSubmit(form, (typed) => save(typed).then(goBack));
  const { control } = form;
  const durations = [...new Set([...USUAL_DURATIONS, values.durationMin])].map((value) => ({
    value,
    label: sayDuration(value),
  }));

  return (
    <FormPage form={form} submit={submit} label="Save meeting">
      <FormSection title={`With ${lead.company}`}>
        <TextField control={control} name="title" label="Title" icon="chatbubbles-outline" />
        <TextField control={control} name="location" label="Location (optional)" icon="location-outline" />
      </FormSection>
      <FormSection title="When">
        <MomentField control={control} name="day" label="Date" mode="date" />
        <MomentField
          control={control}
          name="time"
          label="Start"
          mode="time"
          hint="In this device’s time zone"
        />
        <ChoiceField control={control} name="durationMin" label="Duration" options={durations} />
        {device().calendar ? (
          <SwitchField
            control={control}
            name="inCalendar"
            label="Add to device calendar"
            hint="The event follows the changes that you make on this phone"
          />
        ) : (
          <Notice
            tone="neutral"
            message={
              values.inCalendar
                ? 'A browser cannot reach your calendar. Its event changes when you next save this meeting on your phone.'
                : 'A browser cannot reach your calendar, so this is saved without a calendar event.'
            }
          />
        )}
      </FormSection>
      {meeting && (
        <Button look="danger" icon="trash-outline" label="Delete meeting" onPress={() => setDeleting(true)} />
      )}
      {meeting && isDeleting && (
        <Confirm
          title={`Delete “${meeting.title}”?`}
          message={`This meeting with ${lead.company} will be deleted. This cannot be undone.`}
          confirm="Delete"
          danger
          onConfirm={() => {
            // Edits to what is being deleted need no second question.
            form.reset(form.getValues());
            return deleteMeeting(meeting);
          }}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}
