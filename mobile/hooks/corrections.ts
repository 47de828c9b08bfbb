import { missedDayForm, realEndForm, type AttendanceDetail } from '@lanyard/core/api/corrections';
import {
  dayOf,
  shiftDay,
  timeOf,
  type ClockTime,
  type Day,
  type Instant,
} from '@lanyard/core/rules/calendar';
import { checkMissedDate, checkSpan, endDateOf } from '@lanyard/core/rules/corrections';
import { useEffect } from 'react';
import type { Path } from 'react-hook-form';
import type { z } from 'zod';
import { useGoBack } from '@/app/navigation/screens';
import { showToast } from '@/stores/toast';
import { useCheckedForm, useSubmit, type Form } from './form';
import { useCompanyTime } from './home';
import { useWrite } from './server';
import type { Task } from './task';

interface CorrectionForm<Schema extends z.ZodObject> {
  form: Form<z.input<Schema>, z.output<Schema>>;
  submit: Task;
}

/** The form checks times as the company's clocks show them. Only the server knows when those change. */
function onTheClock(date: Day, time: ClockTime): Instant {
  return `${date}T${time}:00Z`;
}

function useNowOnTheClock(): Instant {
  return useCompanyTime((now) => onTheClock(dayOf(now), timeOf(now)));
}

/** The end time's error rests on the other fields too, and a form checks only the field that changed. */
function useEndRechecked<Typed extends { endTime: string }, Parsed>(form: Form<Typed, Parsed>): void {
  useEffect(() => {
    const endTime = 'endTime' as Path<Typed>;
    const callback = (): void => void (form.getFieldState(endTime).invalid && form.trigger(endTime));
    return form.subscribe({ formState: { values: true }, callback });
  }, [form]);
}

function useOnSent(): () => void {
  const goBack = useGoBack();
  return () => {
    showToast('Correction sent');
    goBack();
  };
}

export function useRealEndForm({ id, clockInAt }: AttendanceDetail): CorrectionForm<typeof realEndForm> {
  const now = useNowOnTheClock();
  const propose = useWrite('proposeRealEnd');
  const onSent = useOnSent();
  const startAt = onTheClock(dayOf(clockInAt), timeOf(clockInAt));
  const form = useCheckedForm(
    realEndForm,
    { date: dayOf(clockInAt), endTime: '', reason: '' },
    ({ date, endTime }) => checkSpan({ startAt, endAt: onTheClock(date, endTime) }, now),
  );
  useEndRechecked(form);
  return { form, submit: useSubmit(form, (body) => propose({ params: { id }, body }).then(onSent)) };
}

export function useMissedDayForm(siteId = ''): CorrectionForm<typeof missedDayForm> {
  const now = useNowOnTheClock();
  const propose = useWrite('proposeMissedDay');
  const onSent = useOnSent();
  const form = useCheckedForm(
    missedDayForm,
    { siteId, date: shiftDay(dayOf(now), -1), startTime: '', endTime: '', endsNextDay: false, reason: '' },
    (missed) => {
      const startAt = onTheClock(missed.date, missed.startTime);
      const endAt = onTheClock(endDateOf(missed), missed.endTime);
      return checkMissedDate(missed.date, dayOf(now)) ?? checkSpan({ startAt, endAt }, now);
    },
  );
  useEndRechecked(form);
  return { form, submit: useSubmit(form, (body) => propose({ body }).then(onSent)) };
}
