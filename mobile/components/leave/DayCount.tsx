import { leaveForm, type LeaveAsked } from '@lanyard/core/api/leave';
import {
  checkLeaveDates,
  countDays,
  daysLeft,
  holidaysLeftOut,
  isEntitlementUnset,
  leaveDaysOf,
} from '@lanyard/core/rules/leave';
import { sayCount, sayDay } from '@lanyard/core/rules/wording';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Figure } from '@/components/common/Figure';
import { Split, Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import type { Form } from '@/hooks/form';
import { useLeaveYears } from '@/hooks/leave';

/** What the dates in the form would cost and leave, worked out on the phone. */
export function DayCount({
  form: { control, trigger },
}: {
  form: Form<z.input<typeof leaveForm>, LeaveAsked>;
}): ReactElement {
  const [leaveTypeId, startDate, endDate, halfDay = false] = useWatch({
    control,
    name: ['leaveTypeId', 'startDate', 'endDate', 'halfDay'],
  });
  // One of these fields can cause or cure another's fault.
  useEffect(() => void trigger(['endDate', 'halfDay']), [trigger, startDate, endDate, halfDay]);

  const dates = { startDate, endDate, halfDay };
  const years = useLeaveYears(dates);
  const areSound = leaveForm.safeParse({ ...dates, leaveTypeId }).success && !checkLeaveDates(dates);
  if (!years || !areSound) return <Figure large label="Working days" value="–" ink="muted" />;

  const leaveDays = leaveDaysOf(dates, years.holidays);
  const balances = years.balances.filter((balance) => balance.leaveTypeId === leaveTypeId);
  const leftOut = holidaysLeftOut(dates, years.holidays).map(({ name, date }) => `${name} (${sayDay(date)})`);
  return (
    <Stack gap={12} aria-live="polite">
      <Split>
        <Figure large label="Working days" value={sayCount(countDays(leaveDays), 'day')} />
        <Stack gap={8}>
          {balances.map((balance) => {
            if (isEntitlementUnset(balance)) {
              return (
                <Figure
                  key={balance.year}
                  label={`Days for ${balance.year}`}
                  value="Not set yet"
                  ink="pending"
                />
              );
            }
            const left = daysLeft(balance) - countDays(leaveDays, balance.year);
            return (
              <Figure
                key={balance.year}
                label={`Then left in ${balance.year}`}
                value={left < 0 ? `${sayCount(-left, 'day')} short` : sayCount(left, 'day')}
                ink={left < 0 ? 'bad' : 'text'}
              />
            );
          })}
        </Stack>
      </Split>
      {leftOut.length > 0 && (
        <Notice tone="neutral" icon="sunny-outline" message={`Not counted: ${leftOut.join(', ')}`} />
      )}
    </Stack>
  );
}
