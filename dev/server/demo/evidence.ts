import { toDate } from '@lanyard/core/rules/calendar';
import { found } from '@lanyard/core/rules/refusal';
import { getISODay, isWeekend } from 'date-fns';
import { fileClaim } from './claims';
import { drawReceipt } from './receipt';
import { verdictOn, type Stage } from './stage';

async function doubtfulClaims(stage: Stage): Promise<void> {
  const { manager, electrician, welder } = stage.people;
  const receipt = await drawReceipt('City Cabs', '31.20');
  const fare = ['travel', '31.20', 'Shared taxi to West Depot', { receipt }] as const;
  await stage.as(manager, -5)('approveRequest', verdictOn(await fileClaim(stage, electrician, -6, ...fare)));
  await fileClaim(stage, welder, -6, ...fare);

  const fuses = ['materials', '47.00', 'Fuses'] as const;
  await stage.as(manager, -2)('approveRequest', verdictOn(await fileClaim(stage, electrician, -3, ...fuses)));
  await fileClaim(stage, electrician, -3, ...fuses, { mocked: true });
}

/** The surveyor clocked out at about 17:30. */
async function unclockedOvertime({ as, day, people }: Stage): Promise<void> {
  const offset = found([-1, -2, -3].find((days) => !isWeekend(toDate(day(days)))));
  const body = { date: day(offset), startTime: '17:00', endTime: '20:00', reason: 'Setting out pier 3' };
  await as(people.surveyor, offset, '20:30')('requestOvertime', { body });
}

async function clashingLeave({ as, day, people }: Stage): Promise<void> {
  const { items } = await as(people.welder, 0)('listLeaveBalances', {});
  const { leaveTypeId } = found(items[0]);
  const monday = 71 - getISODay(toDate(day(0)));
  const week = await as(people.welder, -6)('requestLeave', {
    body: { leaveTypeId, startDate: day(monday), endDate: day(monday + 4), reason: 'Family visit' },
  });
  await as(people.manager, -5)('approveRequest', verdictOn(week));
  await as(people.surveyor, -2)('requestLeave', {
    body: { leaveTypeId, startDate: day(monday + 2), endDate: day(monday + 4), reason: 'Graduation' },
  });
}

async function withdrawalToNewAccount(stage: Stage): Promise<void> {
  const { as, people } = stage;
  const tripod = await fileClaim(stage, people.surveyor, -12, 'materials', '145.00', 'Tripod');
  await as(people.manager, -11)('approveRequest', verdictOn(tripod));
  await as(people.admin, -3)('updateUser', {
    params: { id: people.surveyor.id },
    body: { bankLast4: '3058' },
  });
  await as(people.surveyor, -1)('requestWithdrawal', { body: { amount: '145' } });
}

/** A waiting request for each thing that evidence can bring up. */
export async function evidence(stage: Stage): Promise<void> {
  for (const scene of [doubtfulClaims, unclockedOvertime, clashingLeave, withdrawalToNewAccount]) {
    await scene(stage);
  }
}
